import { xor } from 'es-toolkit';
import pluralize from 'pluralize';
import { useState } from 'react';
import { slotIn } from '@domain/dayLog';
import { dayTitle, shiftDay, type Day } from '@domain/days';
import { Problem } from '@/components/feedback/Problem';
import { ActionButton } from '@/components/forms/ActionButton';
import { Text } from '@/components/layout/Text';
import { TotalsCard } from '@/components/meals/TotalsCard';
import { SheetScreen } from '@/components/modals/SheetScreen';
import { WeekPicker } from '@/components/today/WeekPicker';
import { useDayLog, usePlace, useToday } from '@/hooks/useDayLog';
import { useEntries } from '@/hooks/useEntries';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScreenProps } from '@/navigation/routes';

export function CopyEntriesScreen({ route }: ScreenProps<'CopyEntries'>) {
  const goBack = useGoBack();
  const from = usePlace(route.params);
  const today = useToday();
  const log = useDayLog(from.day);
  const { copy } = useEntries();
  const [days, setDays] = useState<Day[]>([]);
  const [hasTried, setTried] = useState(false);
  if (!log) return null;

  const slot = route.params?.scope === 'day' ? null : slotIn(log, from.slotId);
  const name = slot?.name ?? 'the day';
  const { entries } = slot ?? log;
  const toDays = `to ${pluralize('day', days.length, true)}`;
  const problem =
    entries.length === 0
      ? 'There is nothing here to copy'
      : days.length === 0
        ? 'Pick at least one day'
        : null;

  const submit = async () => {
    setTried(true);
    const copied =
      !problem &&
      (await copy(slot ? [slot] : log.slots, days, `Copied ${name} ${toDays}`));
    if (copied) goBack();
    return copied;
  };

  return (
    <SheetScreen
      title={`Copy ${name}`}
      footer={
        <ActionButton
          label={days.length > 0 ? `Copy ${toDays}` : 'Copy'}
          onPress={submit}
        />
      }>
      <Text variant="small" tone="quiet">
        From {dayTitle(from.day, today)}. Pick the days to copy it to.
      </Text>
      <TotalsCard rows={entries} />
      <WeekPicker
        multiple
        initialDay={from.day < today ? today : shiftDay(from.day, 1)}
        chosen={days}
        onPress={day => setDays(xor(days, [day]))}
      />
      <Problem message={hasTried ? problem : null} />
    </SheetScreen>
  );
}

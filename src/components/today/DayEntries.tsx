import { memo } from 'react';
import { firstFreeDay, FREE_HISTORY_DAYS } from '@domain/caps';
import type { DayLog } from '@domain/dayLog';
import { shiftDay } from '@domain/days';
import { Banner } from '@/components/feedback/Banner';
import { Blank } from '@/components/feedback/Blank';
import { ActionButton } from '@/components/forms/ActionButton';
import { Column } from '@/components/layout/Stacks';
import { SlotInvitation } from '@/components/slots/SlotInvitation';
import { useDayLog, useToday } from '@/hooks/useDayLog';
import { useIsPremium } from '@/hooks/useProfile';
import { useAppNavigation } from '@/navigation/routes';
import { SlotCard } from './SlotCard';

function DayEntriesView({ log: { day, entries, slots } }: { log: DayLog }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const premium = useIsPremium();
  const dayBefore = useDayLog(shiftDay(day, -1));
  const isEmpty = entries.length === 0;
  const hasOnlyOther = slots.length === 1;

  return (
    <Column gap="ms">
      {!premium && day < firstFreeDay(today) && (
        <Banner
          message={`Entries from your other devices that are over ${FREE_HISTORY_DAYS} days old need Premium.`}
          action={{
            label: 'Upgrade',
            onPress: () => navigation.navigate('Paywall', { limit: 'history' }),
          }}
        />
      )}
      {isEmpty && (
        <Blank
          title="Nothing logged yet"
          message="Add a food, name the grams you want from it, and get the serving."
        />
      )}
      {!(isEmpty && hasOnlyOther) &&
        slots.map(slot => (
          <SlotCard
            key={slot.slotId}
            day={day}
            slot={slot}
            dayBefore={dayBefore?.slots.find(
              each => each.slotId === slot.slotId,
            )}
          />
        ))}
      <SlotInvitation />
      {!isEmpty && (
        <ActionButton
          kind="plain"
          icon="copy"
          label="Copy this day"
          onPress={() =>
            navigation.navigate('CopyEntries', { day, scope: 'day' })
          }
        />
      )}
    </Column>
  );
}

export const DayEntries = memo(DayEntriesView);

import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { converts } from '@domain/conversion';
import type { Destination } from '@domain/dayLog';
import type { Helping } from '@domain/entries';
import { askToForm, switchUnit } from '@domain/forms/askForm';
import type { Entry } from '@domain/records';
import { askOf } from '@domain/serving';
import type { UnitLesson } from '@domain/unitLessons';
import { GoneScreen } from '@/components/feedback/GoneScreen';
import { ServingScreen } from '@/components/foods/ServingScreen';
import { IconButton } from '@/components/forms/IconButton';
import { PlaceButton } from '@/components/today/PlaceButton';
import { talliesOn } from '@/hooks/useAddTarget';
import { useDayLog, usePlace } from '@/hooks/useDayLog';
import { useEntries } from '@/hooks/useEntries';
import { useFoods } from '@/hooks/useFoods';
import { useLastKnown } from '@/hooks/useLastKnown';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useShowDay } from '@/hooks/useShowDay';
import type { ScreenProps } from '@/navigation/routes';

const TITLE = 'Edit entry';

/** Works on the entry's snapshot, so later edits to its food never reach it. */
function EntryEditor({ entry }: { entry: Entry }) {
  const { revise, remove } = useEntries();
  const { library, teach } = useFoods();
  const showDay = useShowDay();
  const [opened] = useState({
    form: askToForm(askOf(entry)),
    place: { day: entry.date, slotId: entry.slotId },
  });
  const [food, setFood] = useState(entry.food);
  const [form, setForm] = useState(opened.form);
  const [place, setPlace] = useState<Destination>(opened.place);
  const log = useDayLog(place.day);
  const allowLeaving = useLeaveGuard(!isEqual({ form, place }, opened));

  async function selectUnit(unit: string, definition?: UnitLesson) {
    const updated = switchUnit(food, form, unit, definition);
    setFood(updated.food);
    setForm(updated.form);
    const storedFood = library.preferred(entry.foodId);
    if (definition && storedFood && !converts(storedFood, unit))
      await teach(storedFood, definition);
  }

  function leaveIf(isDone: boolean, day: string) {
    if (isDone) {
      allowLeaving();
      showDay(day);
    }
    return isDone;
  }

  return (
    <ServingScreen
      title={TITLE}
      titleAction={
        <IconButton
          icon="trash-2"
          tone="error"
          label="Delete entry"
          onPress={async () => leaveIf(await remove(entry), entry.date)}
        />
      }
      foodId={entry.foodId}
      food={food}
      source="as logged"
      form={form}
      tallies={talliesOn(log, place.slotId, entry)}
      onChange={setForm}
      onUnit={selectUnit}
      placeButton={<PlaceButton place={place} onChange={setPlace} />}
      verb="Save"
      onSubmit={async (helping: Helping) =>
        leaveIf(await revise(entry, helping, place), place.day)
      }
    />
  );
}

export function EntryEditorScreen({
  route: { params },
}: ScreenProps<'EntryEditor'>) {
  const log = useDayLog(usePlace(params).day);
  const entry = useLastKnown(
    log?.entries.find(({ id }) => id === params.entryId),
  );
  if (entry) return <EntryEditor key={entry.id} entry={entry} />;
  return log && <GoneScreen title={TITLE} thing="entry" />;
}

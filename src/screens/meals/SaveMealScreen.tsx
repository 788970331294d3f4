import { yupResolver } from '@hookform/resolvers/yup';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { slotIn, type SlotLog } from '@domain/dayLog';
import type { Day } from '@domain/days';
import { itemCountProblem, mealNameForm } from '@domain/meals/draft';
import {
  defaultMealName,
  findSameMeal,
  hasChangedSince,
  helpingEaten,
  mealFromHelpings,
  updateFromEntries,
} from '@domain/meals/fromSlot';
import type { Meal } from '@domain/records';
import { briefly } from '@domain/text';
import { Banner } from '@/components/feedback/Banner';
import { Problem } from '@/components/feedback/Problem';
import { ActionButton } from '@/components/forms/ActionButton';
import { ChoiceRow } from '@/components/forms/ChoiceRow';
import { FormField } from '@/components/forms/FormField';
import { Column } from '@/components/layout/Stacks';
import { PortionLine } from '@/components/macros/PortionLine';
import { TotalsCard } from '@/components/meals/TotalsCard';
import { SheetScreen } from '@/components/modals/SheetScreen';
import { useDayLog, usePlace } from '@/hooks/useDayLog';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useAllMeals, useMeals, useOwnFoods } from '@/hooks/useMeals';
import { useServices } from '@/hooks/useServices';
import { useSubmit } from '@/hooks/useSubmit';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';

function SaveSlot({ day, slot }: { day: Day; slot: SlotLog }) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { now } = useServices();
  const { put } = useMeals();
  const meals = useAllMeals();
  const ownFoods = useOwnFoods();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [id] = useState(() => newId());
  const form = useForm({
    resolver: yupResolver(mealNameForm),
    defaultValues: { name: defaultMealName(slot.name, day) },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const rows = slot.entries.map(entry => ({
    entry,
    helping: helpingEaten(entry, ownFoods),
    isTicked: !leftOut.includes(entry.id),
  }));
  const ticked = rows.filter(row => row.isTicked);
  const helpings = ticked.map(row => row.helping);
  const problem = itemCountProblem(ticked.length);
  const twin = findSameMeal(
    helpings,
    meals.filter(meal => meal.id !== id),
    ownFoods,
  );
  const origins = meals.filter(meal =>
    ticked.some(({ entry }) => entry.sourceMealId === meal.id),
  );

  async function store(mealId: string, meal: Meal) {
    if (problem || !(await put(mealId, meal))) return false;
    allowLeaving();
    goBack();
    return true;
  }
  const saveNew = useSubmit(form, ({ name }) =>
    store(
      id,
      mealFromHelpings(helpings, { id, name, goal: slot.target }, now(), newId),
    ),
  );

  return (
    <SheetScreen
      title="Save to My Meals"
      footer={
        <>
          {twin && (
            <Banner
              message={`These foods and amounts are saved already, as “${twin.name}”.`}
              action={{
                label: 'Open',
                onPress: () =>
                  navigation.replace('MealBuilder', { mealId: twin.id }),
              }}
            />
          )}
          <Problem message={problem} />
          <ActionButton
            label={
              twin || origins.length > 0 ? 'Save as a new meal' : 'Save meal'
            }
            onPress={saveNew}
          />
          {origins.map(meal => (
            <ActionButton
              key={meal.id}
              kind="outline"
              label={`Update ${briefly(meal.name)}`}
              onPress={() =>
                store(
                  meal.id,
                  updateFromEntries(
                    meal,
                    ticked.map(row => row.entry),
                    ownFoods,
                    newId,
                  ),
                )
              }
            />
          ))}
        </>
      }>
      <FormProvider {...form}>
        <FormField name="name" label="Name" focusKey={0} onSubmit={saveNew} />
      </FormProvider>
      <Column gap="none">
        {rows.map(({ entry, helping, isTicked }) => (
          <ChoiceRow
            key={entry.id}
            role="checkbox"
            isChosen={isTicked}
            onPress={() => setLeftOut(xor(leftOut, [entry.id]))}>
            <PortionLine
              {...helping}
              unit={entry.unit}
              note={
                hasChangedSince(entry, helping) &&
                'This food has changed since. These are today’s values.'
              }
            />
          </ChoiceRow>
        ))}
      </Column>
      <TotalsCard rows={helpings.map(helping => helping.serving)} />
    </SheetScreen>
  );
}

export function SaveMealScreen({ route }: ScreenProps<'SaveMeal'>) {
  const { day, slotId } = usePlace(route.params);
  const log = useDayLog(day);
  return log && <SaveSlot day={day} slot={slotIn(log, slotId)} />;
}

import { upperFirst } from 'es-toolkit';
import { tallyWith } from '@domain/dayLog';
import { totalOfHelpings } from '@domain/meals/meal';
import { likelySlotId } from '@domain/slots';
import { formatAmount } from '@domain/units';
import { GoneScreen } from '@/components/feedback/GoneScreen';
import { Hint } from '@/components/feedback/Hint';
import { Problem } from '@/components/feedback/Problem';
import { ActionButton } from '@/components/forms/ActionButton';
import { Toggle } from '@/components/forms/Toggle';
import { Row } from '@/components/layout/Stacks';
import { PortionLine } from '@/components/macros/PortionLine';
import { TallyCard } from '@/components/macros/TallyCard';
import { PortionsField } from '@/components/meals/PortionsField';
import { TotalsCard } from '@/components/meals/TotalsCard';
import { SheetScreen } from '@/components/modals/SheetScreen';
import { SlotSelect } from '@/components/today/SlotSelect';
import { WeekPicker } from '@/components/today/WeekPicker';
import { useDayLog, usePlace } from '@/hooks/useDayLog';
import { useGoBack } from '@/hooks/useGoBack';
import { useMealDraft } from '@/hooks/useMealDraft';
import { useMealLogging, type MealToLog } from '@/hooks/useMealLogging';
import { useHelpings } from '@/hooks/useMeals';
import { useServices } from '@/hooks/useServices';
import { useShowDay } from '@/hooks/useShowDay';
import { useSinglePress } from '@/hooks/useSinglePress';
import type { ScreenProps } from '@/navigation/routes';

interface Props {
  meal: MealToLog;
  start: Parameters<typeof useMealLogging>[1];
  onLogged(firstDay: string): void;
}

function LogOptions({ meal, start, onLogged }: Props) {
  const options = useMealLogging(meal, start);
  const { days, place, budget, helpings, isFitted } = options;
  const submit = useSinglePress(async () => {
    const logged = await options.log();
    if (logged) onLogged(place.day);
    return logged;
  });

  return (
    <SheetScreen
      title={`Log ${meal.name}`}
      footer={
        <ActionButton
          label={days.length > 0 ? `Log to ${options.when}` : 'Log'}
          onPress={submit}
        />
      }>
      <WeekPicker
        multiple
        initialDay={start.log.day}
        chosen={days}
        onPress={options.toggleDay}
      />
      <Problem message={days.length === 0 ? 'Pick at least one day' : null} />
      <SlotSelect
        place={place}
        onChange={next => options.setSlotId(next.slotId)}
      />
      {budget && (
        <Toggle
          label={`Fit to what ${budget.name} has left`}
          isOn={options.wantsFit}
          onChange={options.setWantsFit}
        />
      )}
      <Problem message={options.fitProblem} />
      {options.unreached.map(message => (
        <Hint key={message}>{message}</Hint>
      ))}
      {!isFitted && (
        <PortionsField
          usual={['½', '1', '1½', '2']}
          value={options.portions}
          problem={options.portionsProblem}
          onChange={options.setPortions}
          onSubmit={submit}
        />
      )}
      {helpings.map(({ food, serving, ask: { unit } }, index) => {
        const was = meal.items[index]?.serving.amount ?? serving.amount;
        return (
          <Row key={index}>
            <PortionLine
              food={food}
              serving={serving}
              unit={unit}
              note={
                isFitted &&
                was !== serving.amount &&
                `was ${formatAmount(was, unit)}`
              }
            />
          </Row>
        );
      })}
      {budget ? (
        <TallyCard
          title={`${upperFirst(budget.name)} after this`}
          tally={tallyWith(budget, totalOfHelpings(helpings))}
        />
      ) : (
        <TotalsCard rows={helpings.map(helping => helping.serving)} />
      )}
    </SheetScreen>
  );
}

export function LogMealScreen({ route: { params } }: ScreenProps<'LogMeal'>) {
  const goBack = useGoBack();
  const { now } = useServices();
  const place = usePlace(params);
  const log = useDayLog(place.day);
  const showDay = useShowDay();
  const { saved, draft, helpings: drafted } = useMealDraft(params.mealId);
  const stored = useHelpings(saved);
  const fromBuilder = params.from === 'builder';
  const [source, helpings] = fromBuilder ? [draft, drafted] : [saved, stored];
  if (!source || helpings.length === 0)
    return <GoneScreen title="Log a meal" thing="meal" />;
  if (!log) return null;

  const items = helpings.map((helping, index) => ({
    ...helping,
    locked: source.items[index]?.locked ?? false,
  }));
  return (
    <LogOptions
      meal={{
        id: saved?.id ?? null,
        name: source.name.trim() || 'this meal',
        items,
      }}
      start={{
        log,
        slotId: params.day ? place.slotId : likelySlotId(log, now()),
      }}
      // The builder may hold work that is still to be saved.
      onLogged={fromBuilder ? goBack : showDay}
    />
  );
}

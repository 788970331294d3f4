import { xor } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { inPortions } from '@domain/meals/meal';
import { formatAmount } from '@domain/units';
import { GoneScreen } from '@/components/feedback/GoneScreen';
import { ActionButton } from '@/components/forms/ActionButton';
import { ChoiceRow } from '@/components/forms/ChoiceRow';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { PortionsField } from '@/components/meals/PortionsField';
import { useGoBack } from '@/hooks/useGoBack';
import { useMealDraft } from '@/hooks/useMealDraft';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

export function CookScreen({ route }: ScreenProps<'Cook'>) {
  const { keepAwake } = useServices();
  const goBack = useGoBack();
  const meal = useMealDraft(route.params.mealId);
  const [portions, setPortions] = useState('1');
  const [done, setDone] = useState<number[]>([]);
  const { helpings, problem } = inPortions(meal.helpings, portions);
  useEffect(() => keepAwake(), [keepAwake]);
  if (meal.helpings.length === 0)
    return <GoneScreen title="Cook" thing="meal" />;

  return (
    <Screen
      title={`Cook ${meal.draft.name}`.trim()}
      footer={
        <>
          <Text role="status" variant="small" tone="quiet" centred>
            {done.length} of {meal.helpings.length} measured
          </Text>
          <ActionButton label="Done" onPress={goBack} />
        </>
      }>
      <PortionsField
        usual={['1', '2', '3', '4']}
        value={portions}
        problem={problem}
        onChange={setPortions}
      />
      {helpings.map(({ food, ask, serving }, index) => {
        const isDone = done.includes(index);
        const tone = isDone ? 'quiet' : 'text';
        return (
          <ChoiceRow
            key={index}
            role="checkbox"
            isChosen={isDone}
            onPress={() => setDone(xor(done, [index]))}>
            <Column gap="none" fills>
              <Text variant="serving" tone={tone} maxFontSizeMultiplier={1.2}>
                {formatAmount(serving.amount, ask.unit)}
              </Text>
              <Text variant="title" tone={tone}>
                {food.name}
              </Text>
            </Column>
          </ChoiceRow>
        );
      })}
    </Screen>
  );
}

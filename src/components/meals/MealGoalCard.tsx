import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { caloriesOf, hasGoal } from '@domain/macros';
import { helpingsInRows } from '@domain/meals/draft';
import { totalOfHelpings } from '@domain/meals/meal';
import { Hint } from '@/components/feedback/Hint';
import { Problem } from '@/components/feedback/Problem';
import { ActionButton } from '@/components/forms/ActionButton';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { Heading } from '@/components/layout/Heading';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { MacroBars } from '@/components/macros/MacroBars';
import { MacroLine } from '@/components/macros/MacroLine';
import type { useDraftFit } from '@/hooks/useDraftFit';
import { useDraftEditor, useMealDraft } from '@/hooks/useMealDraft';
import { useSlots } from '@/hooks/useSlots';
import { space } from '@/theme';
import { MealGoalSheet } from './MealGoalSheet';

interface Props {
  mealId: string;
  fit: ReturnType<typeof useDraftFit>;
  onCook(): void;
}

export function MealGoalCard({ mealId, fit, onCook }: Props) {
  const { tally } = useMealDraft(mealId);
  const editor = useDraftEditor(mealId);
  const { slots } = useSlots();
  const [isEditing, setEditing] = useState(false);
  const isSet = hasGoal(tally.target);
  const twin = slots.find(slot => isEqual(slot.goal, tally.target));
  const goalLabel = twin ? `Same as ${twin.name}` : 'Edit goal';

  return (
    <Card tinted role="region" aria-label="Meal totals" style={styles.card}>
      <Column gap="none">
        <Row gap="md" spread wraps>
          <Row wraps style={styles.title}>
            <Heading>{isSet ? 'Meal goal' : 'Totals'}</Heading>
            <Text variant="small" tone="quiet">
              {caloriesOf(tally.actual)} kcal
            </Text>
          </Row>
          <ActionButton
            kind="link"
            icon="edit-2"
            label={isSet ? goalLabel : 'Set a goal'}
            onPress={() => setEditing(true)}
          />
        </Row>
        <MacroBars tally={tally} />
      </Column>
      <Columns>
        <ActionButton
          kind="outline"
          icon="target"
          label="Fit to goal"
          onPress={fit.applyFit}
        />
        <ActionButton
          kind="outline"
          icon="play"
          label="Cook"
          onPress={onCook}
        />
      </Columns>
      <Problem message={fit.result?.error} />
      {fit.result?.rowsBeforeFit && (
        <Column role="status" gap="xs">
          <Row gap="md" spread>
            <MacroLine
              before="Before"
              macros={totalOfHelpings(helpingsInRows(fit.result.rowsBeforeFit))}
            />
            <ActionButton
              kind="link"
              icon="rotate-ccw"
              label="Undo"
              aria-label="Undo fit"
              onPress={fit.undoFit}
            />
          </Row>
          {fit.result.hints?.map(message => (
            <Hint key={message}>{message}</Hint>
          ))}
        </Column>
      )}
      {isEditing && (
        <MealGoalSheet
          goal={tally.target}
          onChange={goal => editor.change({ goal })}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  title: { paddingVertical: space.sm, maxWidth: '100%' },
});

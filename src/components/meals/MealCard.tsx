import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Helping } from '@domain/entries';
import { caloriesOf, KCAL_PER_GRAM, MACROS, type Macros } from '@domain/macros';
import { totalOfHelpings } from '@domain/meals/meal';
import type { SavedMeal } from '@domain/records';
import { ActionButton } from '@/components/forms/ActionButton';
import { Touchable } from '@/components/forms/Touchable';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { MacroBars } from '@/components/macros/MacroBars';
import { MacroLine } from '@/components/macros/MacroLine';
import { SegmentBar } from '@/components/macros/SegmentBar';
import { ReadOnlyHint } from '@/components/profile/CapNotes';
import { useLayout } from '@/hooks/useLayout';
import { useHelpings, useIsReadOnlyMeal } from '@/hooks/useMeals';
import { size, space } from '@/theme';

const LOG_WIDTH = 64;

interface Props {
  meal: SavedMeal;
  /** Shows the meal against this goal, in place of its own split. */
  against?: Macros;
  menu?: ReactNode;
  onOpen(): unknown;
  onLog(helpings: Helping[]): unknown;
}

export function MealCard({ meal, against, menu, onOpen, onLog }: Props) {
  const helpings = useHelpings(meal);
  const isReadOnly = useIsReadOnlyMeal(meal.id);
  const { fontScale, isStacked } = useLayout();
  const totals = totalOfHelpings(helpings);
  const titleMargin = isStacked
    ? { marginTop: size.target }
    : {
        marginRight:
          LOG_WIDTH * fontScale + (menu ? size.target - space.sm : 0),
      };

  return (
    <Card flush role="group" aria-label={meal.name} style={styles.card}>
      <Touchable onPress={onOpen} style={styles.body}>
        <Column gap="none" style={titleMargin}>
          <Text variant="strong">{meal.name}</Text>
          <Text variant="small" tone="quiet" numberOfLines={1}>
            {helpings.map(({ food }) => food.name.split(',')[0]).join(', ')}
          </Text>
        </Column>
        {against ? (
          <MacroBars tally={{ target: against, actual: totals }} />
        ) : (
          <>
            <SegmentBar
              segments={MACROS.map(macro => ({
                size: totals[macro] * KCAL_PER_GRAM[macro],
                tone: `${macro}Fill`,
              }))}
            />
            <Row spread wraps>
              <MacroLine macros={totals} />
              <Text variant="small" tone="quiet">
                {caloriesOf(totals)} kcal
              </Text>
            </Row>
            {isReadOnly && <ReadOnlyHint />}
          </>
        )}
      </Touchable>
      {/* Laid over the card, because a button can't hold buttons. */}
      <Row gap="none" style={[styles.actions, !!menu && styles.withMenu]}>
        <ActionButton
          kind="chip"
          label="Log"
          aria-label={`Log ${meal.name}`}
          onPress={() => onLog(helpings)}
        />
        {menu}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
  },
  actions: { position: 'absolute', top: space.sm, right: space.md },
  withMenu: { right: space.xs },
});

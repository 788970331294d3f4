import { compact, isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { roundTo } from '@domain/decimal';
import type { Helping } from '@domain/entries';
import { readAsk, type AskForm } from '@domain/forms/askForm';
import { byMacro, MACRO_STEP } from '@domain/macros';
import { sourceLabel } from '@domain/publishers';
import type { Food } from '@domain/records';
import { formatAmount } from '@domain/units';
import { IconButton } from '@/components/forms/IconButton';
import { Touchable } from '@/components/forms/Touchable';
import { Icon } from '@/components/layout/Icon';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { MacroLine } from '@/components/macros/MacroLine';
import { colors, size, space } from '@/theme';

interface Props {
  food: Food;
  /** The serving that + adds: a typed quantity, or a recent food's last one. */
  quickAddForm: AskForm | null;
  onOpen(food: Food): unknown;
  onAdd(food: Food, portion: Helping): Promise<boolean>;
}

function FoodRowView({ food, quickAddForm, onOpen, onAdd }: Props) {
  const result = quickAddForm && readAsk(food, quickAddForm);
  const portion =
    result && 'serving' in result ? { foodId: food.id, food, ...result } : null;
  const amount = portion
    ? formatAmount(portion.serving.amount, portion.ask.unit)
    : formatAmount(food.refAmount, food.unit);
  const macros =
    portion?.serving ??
    byMacro(macro => food[macro] && roundTo(food[macro], MACRO_STEP));

  return (
    <Row gap="none" style={styles.row}>
      <Touchable onPress={() => onOpen(food)} style={styles.main}>
        <Column gap="none" fills>
          <Text variant="item">{food.name}</Text>
          {result && 'problem' in result ? (
            <Text variant="small" tone="quiet">
              {result.problem}
            </Text>
          ) : (
            <MacroLine
              macros={macros}
              before={
                portion ? <Text variant="smallStrong">{amount}</Text> : amount
              }
              after={compact([food.brand, sourceLabel(food)]).join(' · ')}
            />
          )}
        </Column>
        {!portion && <Icon name="chevron-right" tone="quiet" />}
      </Touchable>
      {portion && (
        <IconButton
          tinted
          icon="plus"
          label={`Add ${amount} of ${food.name}`}
          onPress={() => onAdd(food, portion)}
        />
      )}
    </Row>
  );
}

export const FoodRow = memo(FoodRowView, isEqual);

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.line },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    padding: space.sm,
    marginLeft: -space.sm,
  },
});

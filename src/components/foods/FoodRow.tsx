import { compact } from 'es-toolkit';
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
  quick: AskForm | null;
  onOpen(): unknown;
  onAdd(helping: Helping): Promise<boolean>;
}

export function FoodRow({ food, quick, onOpen, onAdd }: Props) {
  const reading = quick && readAsk(food, quick);
  const helping =
    reading && 'serving' in reading
      ? { foodId: food.id, food, ...reading }
      : null;
  const amount = helping
    ? formatAmount(helping.serving.amount, helping.ask.unit)
    : formatAmount(food.refAmount, food.unit);
  const macros =
    helping?.serving ??
    byMacro(macro => food[macro] && roundTo(food[macro], MACRO_STEP));

  return (
    <Row gap="none" style={styles.row}>
      <Touchable onPress={onOpen} style={styles.main}>
        <Column gap="none" fills>
          <Text variant="item">{food.name}</Text>
          {reading && 'problem' in reading ? (
            <Text variant="small" tone="quiet">
              {reading.problem}
            </Text>
          ) : (
            <MacroLine
              macros={macros}
              before={amount}
              after={compact([food.brand, sourceLabel(food)]).join(' · ')}
            />
          )}
        </Column>
        {!helping && <Icon name="chevron-right" tone="quiet" />}
      </Touchable>
      {helping && (
        <IconButton
          tinted
          icon="plus"
          label={`Add ${amount} of ${food.name}`}
          onPress={() => onAdd(helping)}
        />
      )}
    </Row>
  );
}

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

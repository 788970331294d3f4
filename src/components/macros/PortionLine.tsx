import { StyleSheet } from 'react-native';
import type { Serving } from '@domain/serving';
import { formatAmount } from '@domain/units';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { useLayout } from '@/hooks/useLayout';
import { MacroLine } from './MacroLine';

interface Props {
  food: { name: string; brand: string | null };
  serving: Serving;
  unit: string;
  note?: string | false;
}

/** A food with its macros at the left and its amount at the right. */
export function PortionLine({ food, serving, unit, note }: Props) {
  const { isStacked } = useLayout();
  const amountText = formatAmount(serving.amount, unit);
  return (
    <Row gap="ms" fills>
      <Column gap="none" fills>
        <Text variant="item">{food.name}</Text>
        {isStacked && <Text variant="strong">{amountText}</Text>}
        <MacroLine macros={serving} after={food.brand ?? undefined} />
        {!!note && (
          <Text variant="caption" tone="quiet">
            {note}
          </Text>
        )}
      </Column>
      {!isStacked && (
        <Text variant="item" style={styles.amount}>
          {amountText}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: '40%', textAlign: 'right' },
});

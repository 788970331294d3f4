import { StyleSheet } from 'react-native';
import { caloriesOf } from '@domain/macros';
import { formatNumber } from '@domain/numbers';
import type { Serving } from '@domain/serving';
import { unitAfter } from '@domain/units';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/layout/Text';

export function ServingCard({
  serving,
  unit,
}: {
  serving: Serving | undefined;
  unit: string;
}) {
  return (
    <Card
      tinted
      gap="none"
      role="status"
      aria-live="polite"
      aria-label="Your serving">
      <Text variant="small" tone="quiet" centred>
        Your serving
      </Text>
      <Text
        variant="serving"
        centred
        maxFontSizeMultiplier={1.4}
        style={styles.amount}>
        {serving ? formatNumber(serving.amount) : '–'}
        {serving && (
          <Text
            variant="headline"
            style={styles.unit}>{` ${unitAfter(serving.amount, unit)}`}</Text>
        )}
      </Text>
      <Text variant="small" tone="quiet" centred>
        {serving ? caloriesOf(serving) : 0} kcal
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { letterSpacing: -1 },
  unit: { letterSpacing: 0, lineHeight: 56 },
});

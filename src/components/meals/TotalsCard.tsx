import pluralize from 'pluralize';
import { caloriesOf, totalOf, type Macros } from '@domain/macros';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { MacroLine } from '@/components/macros/MacroLine';

export function TotalsCard({ rows }: { rows: Macros[] }) {
  const totals = totalOf(rows);
  return (
    <Card tinted role="group" aria-label="Totals">
      <Row spread wraps>
        <Text variant="strong">
          {pluralize('food', rows.length, true)} · {caloriesOf(totals)} kcal
        </Text>
        <MacroLine macros={totals} />
      </Row>
    </Card>
  );
}

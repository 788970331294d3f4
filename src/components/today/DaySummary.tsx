import type { Tally } from '@domain/dayLog';
import { caloriesOf } from '@domain/macros';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stacks';
import { CalorieRing } from '@/components/macros/CalorieRing';
import { MacroBars } from '@/components/macros/MacroBars';
import { useLayout } from '@/hooks/useLayout';

export function DaySummary({ tally }: { tally: Tally }) {
  const { isWide, isStacked, fontScale } = useLayout();
  const ring = (
    <CalorieRing
      actual={caloriesOf(tally.actual)}
      target={caloriesOf(tally.target)}
      size={Math.max(isWide ? 168 : 0, 108 * fontScale)}
    />
  );
  const bars = <MacroBars tally={tally} full />;
  return (
    <Card tinted role="region" aria-label="Day totals">
      {isWide || isStacked ? (
        <Column gap="md">
          {ring}
          {bars}
        </Column>
      ) : (
        <Row gap="ms">
          {ring}
          <Column fills>{bars}</Column>
        </Row>
      )}
    </Card>
  );
}

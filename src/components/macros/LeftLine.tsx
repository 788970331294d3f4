import type { Tally } from '@domain/dayLog';
import { MACROS, remainingOf } from '@domain/macros';
import { formatNumber } from '@domain/numbers';
import { Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { overBy } from './MacroBars';
import { initialOf } from './MacroLine';

/** "Left in Dinner  P 50  C 60  F over by 2 g" */
export function LeftLine({ label, tally }: { label: string; tally: Tally }) {
  const remaining = remainingOf(tally.target, tally.actual);
  return (
    <Row role="group" aria-label={label} wraps>
      <Text variant="small" tone="quiet">
        {label}
      </Text>
      {MACROS.map(macro => {
        const grams = remaining[macro];
        return (
          grams !== null && (
            <Text
              key={macro}
              variant="small"
              tone={grams < 0 ? 'error' : 'quiet'}>
              <Text variant="smallStrong" tone={macro}>
                {initialOf(macro)}
              </Text>{' '}
              {grams < 0 ? overBy(grams) : formatNumber(grams)}
            </Text>
          )
        );
      })}
    </Row>
  );
}

import { memo } from 'react';
import type { Tally } from '@domain/dayLog';
import { MACRO_LABELS, MACROS, remainingOf, type Macro } from '@domain/macros';
import { formatNumber } from '@domain/numbers';
import { Columns } from '@/components/layout/Columns';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { useLayout } from '@/hooks/useLayout';
import { initialOf } from './MacroLine';
import { SegmentBar } from './SegmentBar';

export const inGrams = (grams: number) => `${formatNumber(grams)} g`;
export const overBy = (remaining: number) => `over by ${inGrams(-remaining)}`;

/** In a narrow column, wraps "over by 2.8 g" before the number instead of before the unit. */
const joinUnitToNumber = (text: string) => text.replace(/ g$/, '\u00a0g');

interface BarProps {
  macro: Macro;
  target: number | null;
  actual: number;
  remaining: number | null;
  full?: boolean;
}

function getAccessibilityLabel({
  macro,
  target,
  actual,
  remaining,
}: BarProps): string {
  const name = MACRO_LABELS[macro];
  if (target === null || remaining === null)
    return `${name}: actual ${inGrams(actual)}`;
  const remainingText =
    remaining < 0 ? overBy(remaining) : `remaining ${inGrams(remaining)}`;
  return `${name}: target ${inGrams(target)}, actual ${inGrams(actual)}, ${remainingText}`;
}

const MacroBar = memo(function Bar(props: BarProps) {
  const { macro, target, actual, remaining, full } = props;
  const { isNarrow } = useLayout();
  const isRemainingInline = full && !isNarrow;
  const excessGrams = Math.max(0, -(remaining ?? 0));
  const actualText = (
    <Text variant="small" tone="quiet">
      <Text variant="smallStrong" tone={macro}>
        {full ? MACRO_LABELS[macro] : initialOf(macro)}
      </Text>{' '}
      <Text variant="smallStrong">{formatNumber(actual)}</Text>
      {target === null ? ' g' : ` /\u00a0${formatNumber(target)}`}
    </Text>
  );
  const remainingText =
    remaining !== null &&
    (remaining < 0 ? (
      <Text variant="smallStrong" tone="error">
        {full ? overBy(remaining) : joinUnitToNumber(overBy(remaining))}
      </Text>
    ) : (
      <Text variant="small" tone="quiet">
        <Text variant="smallStrong">{inGrams(remaining)}</Text> left
      </Text>
    ));

  return (
    <Column
      accessible
      role="img"
      aria-label={getAccessibilityLabel(props)}
      gap="xs">
      {isRemainingInline ? (
        <Row spread wraps>
          {actualText}
          {remainingText}
        </Row>
      ) : (
        actualText
      )}
      {target !== null && (
        <SegmentBar
          thick={full}
          whole={target}
          segments={[
            { size: actual - excessGrams, tone: `${macro}Fill` },
            { size: excessGrams, tone: 'error' },
          ]}
        />
      )}
      {!isRemainingInline && remainingText}
    </Column>
  );
});

/** Target, actual and remaining: side by side, or `full` width one under another. */
export function MacroBars({
  tally: { target, actual },
  full,
}: {
  tally: Tally;
  full?: boolean;
}) {
  const remaining = remainingOf(target, actual);
  const bars = MACROS.map(macro => (
    <MacroBar
      key={macro}
      macro={macro}
      target={target[macro]}
      actual={actual[macro]}
      remaining={remaining[macro]}
      full={full}
    />
  ));
  return full ? (
    <Column gap="ms">{bars}</Column>
  ) : (
    <Columns least={72}>{bars}</Columns>
  );
}

import { MACRO_LABELS, MACROS, remainingOf, totalOf } from '@domain/macros';
import { formatNumber } from '@domain/numbers';
import { ActionButton } from '@/components/forms/ActionButton';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { inGrams, overBy } from '@/components/macros/MacroBars';
import { SegmentBar } from '@/components/macros/SegmentBar';
import { useSlots } from '@/hooks/useSlots';

export function DayShares() {
  const { slots, dailyGoal, splitEvenly } = useSlots();
  const assigned = totalOf(slots.map(slot => slot.goal));
  const unassigned = remainingOf(dailyGoal, assigned);

  return (
    <Card tinted gap="ms" role="region" aria-label="Your day, shared out">
      <Heading>Your day, shared out</Heading>
      {MACROS.map(macro => {
        const daily = dailyGoal[macro] ?? 0;
        const left = unassigned[macro] ?? 0;
        return (
          <Column key={macro} gap="xs">
            <Row spread wraps>
              <Text variant="small" tone="quiet">
                <Text variant="smallStrong" tone={macro}>
                  {MACRO_LABELS[macro]}
                </Text>{' '}
                <Text variant="smallStrong">
                  {formatNumber(assigned[macro])}
                </Text>{' '}
                of {inGrams(daily)}
              </Text>
              {left < 0 ? (
                <Text variant="smallStrong" tone="error">
                  {overBy(left)}
                </Text>
              ) : (
                <Text variant="small" tone="quiet">
                  {inGrams(left)} unassigned
                </Text>
              )}
            </Row>
            <SegmentBar
              thick
              whole={daily}
              segments={slots.map(slot => ({
                size: slot.goal[macro] ?? 0,
                tone: `${macro}Fill`,
              }))}
            />
          </Column>
        );
      })}
      {slots.length > 0 && (
        <Row>
          <ActionButton
            kind="link"
            icon="divide-circle"
            label="Split my daily goal evenly"
            onPress={splitEvenly}
          />
        </Row>
      )}
    </Card>
  );
}

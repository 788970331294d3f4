import { formatDay, type Day } from '@domain/days';
import { IconButton } from '@/components/forms/IconButton';
import { Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';

interface Props {
  day: Day;
  period: 'week' | 'month';
  onShift(periodOffset: number): void;
}

/** The month of `day`, with buttons for the previous and next `period`. */
export function PeriodHeader({ day, period, onShift }: Props) {
  return (
    <Row gap="none">
      <Text variant="label" fills>
        {formatDay(day, 'MMMM yyyy')}
      </Text>
      <IconButton
        icon="chevron-left"
        label={`Previous ${period}`}
        onPress={() => onShift(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={`Next ${period}`}
        onPress={() => onShift(1)}
      />
    </Row>
  );
}

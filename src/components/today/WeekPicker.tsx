import { useState } from 'react';
import { formatDay, shiftDay, type Day } from '@domain/days';
import { IconButton } from '@/components/forms/IconButton';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { DayStrip, type DayStripProps } from './DayStrip';

export function WeekPicker({
  startsAt,
  ...strip
}: DayStripProps & { startsAt: Day }) {
  const [week, setWeek] = useState(startsAt);
  return (
    <Column gap="none">
      <Row gap="none">
        <Text variant="label" fills>
          {formatDay(week, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          onPress={() => setWeek(day => shiftDay(day, -7))}
        />
        <IconButton
          icon="chevron-right"
          label="Next week"
          onPress={() => setWeek(day => shiftDay(day, 7))}
        />
      </Row>
      <DayStrip week={week} {...strip} />
    </Column>
  );
}

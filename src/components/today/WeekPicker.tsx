import { useState } from 'react';
import { shiftDay, type Day } from '@domain/days';
import { Column } from '@/components/layout/Stacks';
import { DayStrip, type DayStripProps } from './DayStrip';
import { PeriodHeader } from './PeriodHeader';

export function WeekPicker({
  initialDay,
  ...stripProps
}: DayStripProps & { initialDay: Day }) {
  const [dayInWeek, setDayInWeek] = useState(initialDay);
  return (
    <Column gap="none">
      <PeriodHeader
        day={dayInWeek}
        period="week"
        onShift={offset => setDayInWeek(day => shiftDay(day, 7 * offset))}
      />
      <DayStrip week={dayInWeek} {...stripProps} />
    </Column>
  );
}

import { useState } from 'react';
import {
  formatDay,
  getWeekStartsOfMonth,
  shiftMonth,
  type Day,
} from '@domain/days';
import { ActionButton } from '@/components/forms/ActionButton';
import { Column } from '@/components/layout/Stacks';
import { Sheet } from '@/components/modals/Sheet';
import { useToday } from '@/hooks/useDayLog';
import { DayStrip } from './DayStrip';
import { PeriodHeader } from './PeriodHeader';

interface Props {
  selectedDay: Day;
  onSelect(day: Day): void;
  onClose(): void;
}

export function CalendarSheet({ selectedDay, onSelect, onClose }: Props) {
  const today = useToday();
  const [dayInMonth, setDayInMonth] = useState(selectedDay);

  function selectDay(day: Day) {
    onClose();
    onSelect(day);
  }

  return (
    <Sheet
      title="Go to a day"
      onClose={onClose}
      footer={
        <ActionButton
          kind="outline"
          label="Go to today"
          onPress={() => selectDay(today)}
        />
      }>
      <Column gap="xs">
        <PeriodHeader
          day={dayInMonth}
          period="month"
          onShift={offset => setDayInMonth(day => shiftMonth(day, offset))}
        />
        {getWeekStartsOfMonth(dayInMonth).map(weekStart => (
          <DayStrip
            key={weekStart}
            week={weekStart}
            month={formatDay(dayInMonth, 'yyyy-MM')}
            chosen={[selectedDay]}
            onPress={selectDay}
          />
        ))}
      </Column>
    </Sheet>
  );
}

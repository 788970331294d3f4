import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { dayTitle, type Day } from '@domain/days';
import { IconButton } from '@/components/forms/IconButton';
import { Heading } from '@/components/layout/Heading';
import { Row } from '@/components/layout/Stacks';
import { useToday } from '@/hooks/useDayLog';
import { useLayout } from '@/hooks/useLayout';
import { size, space } from '@/theme';
import { CalendarSheet } from './CalendarSheet';

interface Props {
  day: Day;
  onShift(offsetDays: number): void;
  onSelect(day: Day): void;
}

export function DaySwitcher({ day, onShift, onSelect }: Props) {
  const { isWide } = useLayout();
  const today = useToday();
  const [isCalendarOpen, setCalendarOpen] = useState(false);
  const nextButton = (
    <IconButton
      icon="chevron-right"
      label="Next day"
      onPress={() => onShift(1)}
    />
  );

  // On a wide screen the arrows are adjacent, so they stay under the pointer as the title's width changes.
  return (
    <Row
      gap="none"
      spread={!isWide}
      style={isWide ? styles.wide : styles.phone}>
      <IconButton
        icon="chevron-left"
        label="Previous day"
        onPress={() => onShift(-1)}
      />
      {isWide && nextButton}
      <Row gap="none" style={styles.title}>
        <Heading
          level={1}
          variant={isWide ? 'headline' : 'title'}
          maxFontSizeMultiplier={1.4}>
          {dayTitle(day, today)}
        </Heading>
        <IconButton
          icon="calendar"
          tone="quiet"
          label="Go to a day"
          onPress={() => setCalendarOpen(true)}
        />
      </Row>
      {!isWide && nextButton}
      {isCalendarOpen && (
        <CalendarSheet
          selectedDay={day}
          onSelect={onSelect}
          onClose={() => setCalendarOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  phone: { minHeight: size.titleBar, paddingHorizontal: space.xs },
  wide: { flex: 1, marginLeft: -space.ms },
  title: { flexShrink: 1, marginLeft: space.ms },
});

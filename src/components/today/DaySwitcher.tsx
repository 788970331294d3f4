import { StyleSheet } from 'react-native';
import { dayTitle, type Day } from '@domain/days';
import { IconButton } from '@/components/forms/IconButton';
import { Heading } from '@/components/layout/Heading';
import { Row } from '@/components/layout/Stacks';
import { TitleBar } from '@/components/navigation/TitleBar';
import { useToday } from '@/hooks/useDayLog';
import { useLayout } from '@/hooks/useLayout';
import { space } from '@/theme';

export function DaySwitcher({
  day,
  onShift,
}: {
  day: Day;
  onShift(days: number): void;
}) {
  const title = dayTitle(day, useToday());
  const previous = (
    <IconButton
      icon="chevron-left"
      label="Previous day"
      onPress={() => onShift(-1)}
    />
  );
  const next = (
    <IconButton
      icon="chevron-right"
      label="Next day"
      onPress={() => onShift(1)}
    />
  );
  if (!useLayout().isWide)
    return <TitleBar title={title} start={previous} end={next} />;

  // Side by side, so that they stay under the pointer as the title's length changes.
  return (
    <Row gap="none" fills style={styles.wide}>
      {previous}
      {next}
      <Heading level={1} variant="headline" style={styles.title}>
        {title}
      </Heading>
    </Row>
  );
}

const styles = StyleSheet.create({
  wide: { marginLeft: -space.ms },
  title: { marginLeft: space.sm },
});

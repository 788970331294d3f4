import { StyleSheet, View } from 'react-native';
import { formatDay, weekOf, type Day } from '@domain/days';
import { memoizeControl } from '@/components/forms/memoizeControl';
import { Touchable } from '@/components/forms/Touchable';
import { Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { useToday } from '@/hooks/useDayLog';
import { colors, radius, size, space } from '@/theme';

export interface DayStripProps {
  chosen: Day[];
  /** Several days can be chosen. */
  multiple?: boolean;
  onPress(day: Day): void;
}

/** The week that contains the day `week`. With `month` (YYYY-MM), days of other months are blank. */
function DayStripView({
  week,
  month = '',
  chosen,
  multiple,
  onPress,
}: DayStripProps & { week: Day; month?: string }) {
  const today = useToday();
  return (
    <Row
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={multiple ? 'Days' : 'Day'}
      gap="xs">
      {weekOf(week).map((day, weekday) => {
        if (!day.startsWith(month))
          return <View key={weekday} style={styles.blank} />;
        const isChosen = chosen.includes(day);
        const tone = isChosen ? 'onAction' : day === today ? 'action' : 'text';
        return (
          <Touchable
            key={weekday}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            aria-label={formatDay(day, 'EEEE d MMMM')}
            onPress={() => onPress(day)}
            style={[styles.day, isChosen && styles.chosen]}>
            <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
              {formatDay(day, 'EEE')}
            </Text>
            <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.5}>
              {formatDay(day, 'd')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export const DayStrip = memoizeControl(DayStripView, 'onPress');

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.control,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  chosen: { backgroundColor: colors.action },
  blank: { flex: 1, minHeight: size.control },
});

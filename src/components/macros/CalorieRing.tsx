import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/layout/Text';
import { colors } from '@/theme';

const RADIUS = 46;
const AROUND = 2 * Math.PI * RADIUS;
const RING = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 8, fill: 'none' };

export function CalorieRing({
  actual,
  target,
  size,
}: {
  actual: number;
  target: number;
  size: number;
}) {
  const share = Math.min(actual / Math.max(target, 1), 1);
  return (
    <View
      accessible
      role="img"
      aria-label={`Calories: ${actual} of ${target} kcal`}
      style={[styles.ring, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.track} />
        {share > 0 && (
          <Circle
            {...RING}
            stroke={colors.calories}
            strokeLinecap="round"
            strokeDasharray={[share * AROUND, AROUND]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text variant="headline">{actual}</Text>
      <Text variant="caption" tone="quiet">
        of {target} kcal
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/layout/Text';
import { colors, radius, size, space } from '@/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch and its label as one target. A browser's stock switch is 20 px high. */
export function Toggle({ label, isOn, onChange, style, ...rest }: Props) {
  return (
    <Touchable
      {...rest}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        onChange(!isOn);
      }}
      style={[styles.row, style]}>
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
      <Text variant="small">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  track: {
    width: 40,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.fieldLine,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    backgroundColor: colors.onBrand,
  },
});

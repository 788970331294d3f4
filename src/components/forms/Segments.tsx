import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { colors, radius, size, space, type Tone } from '@/theme';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  value: T | null;
  options: { value: T; label: string; tone?: Tone; disabled?: boolean }[];
  onChange(value: T): void;
}

export function Segments<T>({ label, value, options, onChange }: Props<T>) {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      wraps
      style={styles.well}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            disabled={option.disabled}
            onPress={() => {
              onChange(option.value);
            }}
            style={[
              styles.segment,
              isChosen && styles.chosen,
              option.disabled && styles.disabled,
            ]}>
            <Text
              variant="smallStrong"
              tone={isChosen ? (option.tone ?? 'action') : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  well: {
    padding: 2,
    borderRadius: radius.control + 2,
    backgroundColor: colors.well,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.target,
    minWidth: size.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  chosen: {
    backgroundColor: colors.page,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)',
  },
  disabled: { opacity: 0.35 },
});

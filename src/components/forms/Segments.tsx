import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { colors, radius, size, space, type Tone } from '@/theme';
import { memoizeControl } from './memoizeControl';
import { Touchable } from './Touchable';

interface SegmentProps {
  label: string;
  tone?: Tone;
  disabled?: boolean;
}

function SegmentView({
  label,
  tone = 'action',
  disabled,
  isSelected,
  onPress,
}: SegmentProps & { isSelected: boolean; onPress(): void }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.segment,
        isSelected && styles.selected,
        disabled && styles.disabled,
      ]}>
      <Text variant="smallStrong" tone={isSelected ? tone : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const Segment = memoizeControl(SegmentView, 'onPress');

interface Props<T> {
  label: string;
  value: T | null;
  options: (SegmentProps & { value: T })[];
  onChange(value: T): void;
}

export function Segments<T>({ label, value, options, onChange }: Props<T>) {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      wraps
      style={styles.track}>
      {options.map(({ value: optionValue, ...segmentProps }) => (
        <Segment
          key={segmentProps.label}
          {...segmentProps}
          isSelected={optionValue === value}
          onPress={() => {
            onChange(optionValue);
          }}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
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
  selected: {
    backgroundColor: colors.page,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)',
  },
  disabled: { opacity: 0.35 },
});

import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { Icon } from '@/components/layout/Icon';
import { Text } from '@/components/layout/Text';
import { Sheet } from '@/components/modals/Sheet';
import { colors, size, space, type Tone } from '@/theme';
import { ActionButton } from './ActionButton';
import { FieldShell, type FieldProps } from './FieldShell';

interface Props<T extends string> extends FieldProps {
  value: T;
  options: { value: T; label: string }[];
  onChange(value: T): void;
  /** Drawn in place of the chosen option's label. */
  face?: ReactNode;
  /** Without a box. */
  bare?: boolean;
  tone?: Tone;
}

const itemsOf = (options: Props<string>['options']) =>
  options.map(({ value, label }) => (
    <Picker.Item key={value} value={value} label={label} />
  ));

/** iOS draws a picker as a wheel, which needs a sheet of its own. */
function Wheel<T extends string>({
  label,
  value,
  options,
  onChange,
}: Props<T>) {
  const [turnedTo, setTurnedTo] = useState<T | null>(null);
  const close = () => setTurnedTo(null);
  return (
    <>
      <Pressable
        role="combobox"
        aria-label={label}
        aria-valuetext={options.find(option => option.value === value)?.label}
        style={StyleSheet.absoluteFill}
        onPress={() => setTurnedTo(value)}
      />
      {turnedTo !== null && (
        <Sheet
          title={label}
          onClose={close}
          footer={
            <ActionButton
              label="Choose"
              onPress={() => {
                close();
                if (turnedTo !== value) onChange(turnedTo);
              }}
            />
          }>
          <Picker
            selectedValue={turnedTo}
            onValueChange={setTurnedTo}
            itemStyle={styles.wheelItem}>
            {itemsOf(options)}
          </Picker>
        </Sheet>
      )}
    </>
  );
}

/** The platform's picker, as a transparent overlay on a field styled like the others. */
export function Select<T extends string>(props: Props<T>) {
  const { value, options, onChange, face, bare, tone, boxStyle, ...field } =
    props;
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldShell
      {...field}
      isFocused={isFocused}
      boxStyle={[bare && styles.bare, boxStyle]}>
      {face ?? (
        <Text aria-hidden fills numberOfLines={1}>
          {options.find(option => option.value === value)?.label}
        </Text>
      )}
      <Icon name="chevron-down" size={18} tone={tone} />
      {Platform.OS === 'ios' ? (
        <Wheel {...props} />
      ) : (
        <Picker
          accessibilityLabel={field.label}
          prompt={field.label}
          selectedValue={value}
          onValueChange={chosen => onChange(chosen)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.overlay}>
          {itemsOf(options)}
        </Picker>
      )}
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  bare: {
    gap: space.xs,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    marginHorizontal: -space.xs,
    borderColor: 'transparent',
    backgroundColor: 'transparent',
  },
  // Safari zooms in on a control whose text is under 16 px.
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view with an opacity of 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    fontSize: 16,
  },
  wheelItem: { color: colors.text },
});

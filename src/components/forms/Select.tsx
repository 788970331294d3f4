import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/layout/Icon';
import { Text } from '@/components/layout/Text';
import { size, space, type Tone } from '@/theme';
import { FieldShell, type FieldProps } from './FieldShell';
import { PickerOverlay, type PickerProps } from './PickerOverlay';

interface Props<Value extends string> extends FieldProps, PickerProps<Value> {
  /** Rendered instead of the selected option's label. */
  valueElement?: ReactNode;
  borderless?: boolean;
  tone?: Tone;
}

export function Select<Value extends string>({
  value,
  options,
  onChange,
  valueElement,
  borderless,
  tone,
  boxStyle,
  ...fieldProps
}: Props<Value>) {
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldShell
      {...fieldProps}
      isFocused={isFocused}
      boxStyle={[borderless && styles.borderless, boxStyle]}>
      {valueElement ?? (
        <Text aria-hidden fills numberOfLines={1}>
          {options.find(option => option.value === value)?.label}
        </Text>
      )}
      <Icon name="chevron-down" size={18} tone={tone} />
      <PickerOverlay
        label={fieldProps.label}
        value={value}
        options={options}
        onChange={onChange}
        onFocusChange={setFocused}
      />
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  borderless: {
    gap: space.xs,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    marginHorizontal: -space.xs,
    borderColor: 'transparent',
    backgroundColor: 'transparent',
  },
});

import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { Sheet } from '@/components/modals/Sheet';
import { colors } from '@/theme';
import { ActionButton } from './ActionButton';
import { memoizeControl } from './memoizeControl';

export interface PickerProps<Value extends string = string> {
  label: string;
  value: Value;
  options: { value: Value; label: string }[];
  onChange(value: Value): void;
}

type OverlayProps = PickerProps & { onFocusChange(isFocused: boolean): void };

const renderItems = (options: PickerProps['options']) =>
  options.map(({ value, label }) => (
    <Picker.Item key={value} value={value} label={label} />
  ));

/** iOS renders a picker as a wheel, which needs its own sheet. */
function WheelOverlay({ label, value, options, onChange }: OverlayProps) {
  const [pendingValue, setPendingValue] = useState<string | null>(null);
  const closeSheet = () => setPendingValue(null);

  function confirmValue() {
    closeSheet();
    if (pendingValue !== null && pendingValue !== value) onChange(pendingValue);
  }

  return (
    <>
      <Pressable
        role="combobox"
        aria-label={label}
        aria-valuetext={options.find(option => option.value === value)?.label}
        style={StyleSheet.absoluteFill}
        onPress={() => setPendingValue(value)}
      />
      {pendingValue !== null && (
        <Sheet
          title={label}
          onClose={closeSheet}
          footer={<ActionButton label="Choose" onPress={confirmValue} />}>
          <Picker
            selectedValue={pendingValue}
            onValueChange={setPendingValue}
            itemStyle={styles.wheelItem}>
            {renderItems(options)}
          </Picker>
        </Sheet>
      )}
    </>
  );
}

function DropdownOverlay({
  label,
  value,
  options,
  onChange,
  onFocusChange,
}: OverlayProps) {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={selectedValue => onChange(selectedValue)}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={styles.dropdown}>
      {renderItems(options)}
    </Picker>
  );
}

/** The platform's picker, as a transparent layer that fills its parent. */
export const PickerOverlay = memoizeControl(
  Platform.OS === 'ios' ? WheelOverlay : DropdownOverlay,
  'onChange',
);

const styles = StyleSheet.create({
  dropdown: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view with an opacity of 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    // Safari zooms in on a control whose text is under 16 px.
    fontSize: 16,
  },
  wheelItem: { color: colors.text },
});

import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { FoodForm } from '@domain/forms/foodForm';
import { MACRO_LABELS, type Macro } from '@domain/macros';
import { FormField } from '@/components/forms/FormField';
import { DECIMAL_KEYS } from '@/components/forms/keypads';
import { Toggle } from '@/components/forms/Toggle';
import { Columns } from '@/components/layout/Columns';
import { colors, space } from '@/theme';

export function MacroField({
  macro,
  onSubmit,
}: {
  macro: Macro;
  onSubmit(): unknown;
}) {
  const { field } = useController<FoodForm, `${Macro}.notCounted`>({
    name: `${macro}.notCounted`,
    rules: { deps: `${macro}.grams` },
  });
  const label = MACRO_LABELS[macro];
  return (
    <Columns>
      <FormField
        name={`${macro}.grams`}
        label={label}
        suffix="g"
        onSubmit={onSubmit}
        {...DECIMAL_KEYS}
        {...(field.value && {
          value: '',
          placeholder: '–',
          readOnly: true,
          boxStyle: styles.off,
        })}
      />
      <Toggle
        label="Not counted"
        aria-label={`${label} not counted`}
        isOn={field.value}
        onChange={field.onChange}
        style={styles.toggle}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  off: { backgroundColor: colors.well },
  toggle: { marginTop: space.lg },
});

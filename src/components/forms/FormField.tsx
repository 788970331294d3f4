import { useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** A text field of the surrounding form. */
export function FormField({
  name,
  ...props
}: Omit<TextFieldProps, 'value'> & { name: string }) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      problem={fieldState.error?.message}
      {...props}
    />
  );
}

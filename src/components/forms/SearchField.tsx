import { LIMITS } from '@domain/limits';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      labelHidden
      icon="search"
      placeholder={props.label}
      maxLength={LIMITS.query}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}

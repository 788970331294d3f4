import type { TextInput } from 'react-native';

export const selectText = (input: TextInput, length: number) =>
  input.setSelection(0, length);

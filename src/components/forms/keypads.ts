import { Platform, type TextInputProps } from 'react-native';

export const DECIMAL_KEYS = { inputMode: 'decimal' } satisfies TextInputProps;

/** An amount may be a fraction or name its unit, so it needs digits, a slash and letters. */
export const AMOUNT_KEYS = {
  keyboardType: Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'visible-password',
  } as const),
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

import { Platform, type TextStyle } from 'react-native';
import { browserFontScale } from './browserFontScale';

export const fontFamily = Platform.select({
  web: 'Inter, system-ui, sans-serif',
  default: 'Inter',
});

const createTextStyle = (
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '500' | '600',
) =>
  ({
    fontFamily,
    fontSize: fontSize * browserFontScale,
    lineHeight: lineHeight * browserFontScale,
    fontWeight,
  }) satisfies TextStyle;

export const type = {
  caption: createTextStyle(12, 16, '400'),
  captionStrong: createTextStyle(12, 16, '600'),
  small: createTextStyle(14, 20, '400'),
  label: createTextStyle(14, 20, '500'),
  smallStrong: createTextStyle(14, 20, '600'),
  body: createTextStyle(16, 22, '400'),
  item: createTextStyle(16, 22, '500'),
  strong: createTextStyle(16, 22, '600'),
  title: createTextStyle(20, 26, '600'),
  headline: createTextStyle(24, 30, '600'),
  logo: createTextStyle(32, 40, '600'),
  serving: createTextStyle(48, 56, '600'),
};

export type TypeVariant = keyof typeof type;

import { Platform, type TextStyle } from 'react-native';

export const fontFamily = Platform.select({
  web: 'Inter, system-ui, sans-serif',
  default: 'Inter',
});

const face = (
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '500' | '600',
): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight,
});

export const type = {
  caption: face(12, 16, '400'),
  captionStrong: face(12, 16, '600'),
  small: face(14, 20, '400'),
  label: face(14, 20, '500'),
  smallStrong: face(14, 20, '600'),
  body: face(16, 22, '400'),
  item: face(16, 22, '500'),
  strong: face(16, 22, '600'),
  title: face(20, 26, '600'),
  headline: face(24, 30, '600'),
  serving: face(48, 56, '600'),
};

export type TypeVariant = keyof typeof type;

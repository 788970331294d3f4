import { mapValues } from 'es-toolkit';
import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import {
  browserFontScale,
  colors,
  type,
  type Tone,
  type TypeVariant,
} from '@/theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centred?: boolean;
  /** Takes the rest of its row, and wraps there. */
  fills?: boolean;
}

/** react-native-web ignores `maxFontSizeMultiplier`. */
function limitBrowserFontScale(
  variant: TypeVariant,
  maxMultiplier?: number | null,
) {
  if (!maxMultiplier || browserFontScale <= maxMultiplier) return null;
  const { fontSize, lineHeight } = type[variant];
  const ratio = maxMultiplier / browserFontScale;
  return { fontSize: fontSize * ratio, lineHeight: lineHeight * ratio };
}

function TextView({
  variant = 'body',
  tone = 'text',
  centred,
  fills,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        variants[variant],
        limitBrowserFontScale(variant, rest.maxFontSizeMultiplier),
        tones[tone],
        centred && styles.centred,
        fills && styles.fills,
        style,
      ]}
    />
  );
}

export const Text = memo(TextView);

const variants = StyleSheet.create(type);
const tones = StyleSheet.create(mapValues(colors, color => ({ color })));
const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  fills: { flex: 1, minWidth: 0 },
});

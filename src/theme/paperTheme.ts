import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { colors, isDark } from './colors';
import { fontFamily } from './typography';

const base = isDark ? MD3DarkTheme : MD3LightTheme;

export const paperTheme: MD3Theme = {
  ...base,
  fonts: configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
  colors: {
    ...base.colors,
    primary: colors.action,
    onPrimary: colors.onAction,
    background: colors.page,
    surface: colors.page,
    onSurface: colors.text,
    surfaceVariant: colors.track,
    outlineVariant: colors.line,
    error: colors.error,
  },
};

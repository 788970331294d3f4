const DEFAULT_FONT_SIZE_PX = 16;

/** The browser's font size setting, which react-native-web's pixel sizes would ignore. */
export const browserFontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_FONT_SIZE_PX;

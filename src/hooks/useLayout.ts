import { useWindowDimensions } from 'react-native';
import { browserFontScale, size } from '@/theme';

const DESKTOP_MIN_WIDTH = 1_080;
const NARROW_MAX_WIDTH = 360;
const STACKED_MAX_WIDTH = 300;
const SHORT_MAX_HEIGHT = 480;

export function useLayout() {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = systemFontScale * browserFontScale;
  const scaledWidth = width / fontScale;
  const isShort = height < SHORT_MAX_HEIGHT && height < width;
  const isWide = width >= size.wide && !isShort;
  return {
    /** A tablet or computer: side rail, two columns and dialogs. */
    isWide,
    isDesktop: isWide && scaledWidth >= DESKTOP_MIN_WIDTH,
    /** A small phone, or enlarged text. */
    isNarrow: scaledWidth < NARROW_MAX_WIDTH,
    /** Very large text on a phone: side-by-side content must stack. */
    isStacked: scaledWidth < STACKED_MAX_WIDTH,
    /** A phone in landscape. */
    isShort,
    fontScale,
  };
}

import { useWindowDimensions } from 'react-native';
import { size } from '@/theme';

const ROOMY_WIDTH = 1_080;
const CRAMPED_WIDTH = 300;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isWide: width >= size.wide,
    isRoomy: width / fontScale >= ROOMY_WIDTH,
    /** Large text on a phone: what stands side by side must stack. */
    isCramped: width / fontScale < CRAMPED_WIDTH,
    fontScale,
  };
}

import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/lib/theme';

/** The narrowest window, at the default text size, with room for a picture beside text. */
const MIN_UNSCALED_WIDTH = 250;

/** Caps the system text size in a region that cannot scroll, such as a card over the map. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Whether text is so large for the window that a row must drop its decoration. */
export function useIsTextCrowded(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_UNSCALED_WIDTH;
}

import { useWindowDimensions } from 'react-native';

/** Android's threshold, which also separates every iPad from every iPhone. */
const MIN_TABLET_SIZE = 600;

/** Whether the window is a tablet's. A phone in landscape and a narrow split view are not. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIZE;
}

import { useEffect, useRef } from 'react';

import type { LatLng } from '@/lib/geo/geometry';

const LONG_PRESS_DELAY_MS = 500;

/** MapLibre GL JS has no long-press event. */
export function useLongPress(onLongPress?: (position: LatLng) => void) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasFired = useRef(false);
  useEffect(() => () => clearTimeout(timer.current), []);

  const cancel = () => clearTimeout(timer.current);
  const start = ({ lngLat: { lat, lng } }: { lngLat: LatLng }) => {
    cancel();
    hasFired.current = false;
    timer.current = setTimeout(() => {
      hasFired.current = true;
      onLongPress?.({ lat, lng });
    }, LONG_PRESS_DELAY_MS);
  };
  return { start, cancel, hasFired: () => hasFired.current };
}

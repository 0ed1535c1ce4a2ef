import { useLayoutEffect, useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { resolveCameraMove, type ViewportSize } from '@/lib/map/camera';
import type { CameraTarget, MapPadding, MapViewHandle } from '@/lib/services/map';

/** Moves the camera of a map view, and holds the latest move back until the view is ready. */
export function useMapCamera(viewport: ViewportSize, initialPadding?: MapPadding) {
  const isMotionReduced = useReducedMotion();
  const viewRef = useRef<MapViewHandle>(null);
  const state = useRef({
    viewport,
    padding: initialPadding,
    isReady: false,
    pendingTarget: null as CameraTarget | null,
  });
  useLayoutEffect(() => {
    state.current.viewport = viewport;
  }, [viewport]);

  return useMemo(() => {
    function moveCamera(target: CameraTarget) {
      if (!state.current.isReady) {
        state.current.pendingTarget = target;
        return;
      }
      const move = resolveCameraMove(target, state.current.viewport);
      state.current.padding = move.padding;
      viewRef.current?.moveCamera(isMotionReduced ? { ...move, durationMs: 0 } : move);
    }
    return {
      viewRef,
      moveCamera,
      /** Keeps the padding of the previous move, so that the target is not behind a sheet. */
      moveWithinPadding: (target: CameraTarget) =>
        moveCamera({ ...target, padding: state.current.padding }),
      handleReady() {
        const { pendingTarget } = state.current;
        state.current = { ...state.current, isReady: true, pendingTarget: null };
        if (pendingTarget) moveCamera({ ...pendingTarget, durationMs: 0 });
      },
    };
  }, [isMotionReduced]);
}

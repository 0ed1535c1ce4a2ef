import { useEffect, useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { resolveCameraMove, type ViewportSize } from '@/lib/map/camera';
import type { CameraTarget, MapViewHandle } from '@/lib/services/map';

/**
 * Moves the camera of a map view. The latest move is held back until the view is ready, and
 * fitted bounds stay fitted when the viewport changes, until the user moves the map.
 */
export function useMapCamera(viewport: ViewportSize, initialTarget: CameraTarget) {
  const isMotionReduced = useReducedMotion();
  const viewRef = useRef<MapViewHandle>(null);
  const state = useRef({ viewport, target: initialTarget, isReady: false, isMovedByUser: false });

  const camera = useMemo(() => {
    function applyTarget(isAnimated: boolean) {
      const { isReady, target, viewport } = state.current;
      if (!isReady) return;
      const move = resolveCameraMove(target, viewport);
      viewRef.current?.moveCamera(isAnimated ? move : { ...move, durationMs: 0 });
    }
    function moveCamera(target: CameraTarget) {
      state.current = { ...state.current, target, isMovedByUser: false };
      applyTarget(!isMotionReduced);
    }
    return {
      viewRef,
      moveCamera,
      /** Keeps the padding of the previous move, so that the target is not behind a sheet. */
      moveWithinPadding: (target: CameraTarget) =>
        moveCamera({ ...target, padding: state.current.target.padding }),
      /** A phone's map also reports this after each change of style. */
      handleReady() {
        if (state.current.isReady) return;
        state.current.isReady = true;
        applyTarget(false);
      },
      handleUserGesture() {
        state.current.isMovedByUser = true;
      },
      handleResize(newViewport: ViewportSize) {
        state.current.viewport = newViewport;
        if ('bounds' in state.current.target && !state.current.isMovedByUser) applyTarget(false);
      },
    };
  }, [isMotionReduced]);

  const { width, height } = viewport;
  useEffect(() => camera.handleResize({ width, height }), [camera, width, height]);
  return camera;
}

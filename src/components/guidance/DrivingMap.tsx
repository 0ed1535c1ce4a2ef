import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { BaseMap } from '@/components/map/BaseMap';
import { getBoundingBox } from '@/lib/geo/geometry';
import { CAMERA_TRANSITION_S, getFollowCamera } from '@/lib/guidance/followCamera';
import { getVehiclePosition, type GuidanceSession } from '@/lib/guidance/session';
import { findSegmentIndex } from '@/lib/guidance/track';
import type { CameraTarget, MapController, MapPadding } from '@/lib/services/map';

import { DriveOverlays, VehicleLayer } from './DriveOverlays';
import { useGuidance, useSession } from './useGuidance';

export type CameraMode = 'follow' | 'overview' | 'free';

/** The part of the screen that no panel covers. */
export interface MapWindow extends Required<MapPadding> {
  width: number;
  height: number;
}

const FOLLOW_PITCH_DEG = 55;
/** While following, the vehicle stays this far above the window's bottom edge. */
const VEHICLE_BOTTOM_OFFSET = 140;
const OVERVIEW_MARGIN = 48;
/** The map controls, which the route overview stays above where the window has room. */
const CONTROLS_HEIGHT = 190;
const ARROW_SIZE = 72;
const ARROW_COLOR = '#0A7AD6';

/** Padding that puts the camera's centre at the vehicle's position on screen. */
function getFollowPadding({ left, right, bottom, height }: MapWindow): Required<MapPadding> {
  return { left, right, bottom, top: Math.max(0, height - bottom - 2 * VEHICLE_BOTTOM_OFFSET) };
}

function createOverviewTarget(session: GuidanceSession, mapWindow: MapWindow): CameraTarget {
  const { track } = session.context.plan;
  const remaining = track.vertices.slice(findSegmentIndex(track, session.state.progressM));
  const { top, right, bottom, left, height } = mapWindow;
  return {
    bounds: getBoundingBox([...remaining, getVehiclePosition(session) ?? remaining[0]]),
    maxZoom: 16,
    padding: {
      top: top + OVERVIEW_MARGIN,
      right: right + OVERVIEW_MARGIN,
      bottom: bottom + Math.min(CONTROLS_HEIGHT, (height - top - bottom) / 2),
      left: left + OVERVIEW_MARGIN,
    },
  };
}

/** The arrow stands still on screen while the map moves under it, so it is as smooth as the camera. */
function FixedVehicleArrow({ padding }: { padding: Required<MapPadding> }) {
  const isEstimated = useSession(({ state }) => state.signal !== 'good');
  const color = isEstimated ? '#69726C' : ARROW_COLOR;
  return (
    <View style={[styles.arrowWindow, padding]}>
      <Svg width={ARROW_SIZE} height={ARROW_SIZE} viewBox="0 0 72 72" aria-hidden>
        <Ellipse cx={36} cy={39} rx={31} ry={24} fill="#000000" opacity={0.2} />
        <Ellipse cx={36} cy={36} rx={30} ry={23} fill="#FFFFFF" />
        <Path
          d="M36 20L51 47L36 41.5L21 47Z"
          fill={color}
          stroke={color}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface DrivingMapProps {
  cameraMode: CameraMode;
  mapWindow: MapWindow;
  onUserGesture: () => void;
}

/** The map of the driving screen. It moves its camera with each fix, without rendering. */
export const DrivingMap = memo(function DrivingMap({
  cameraMode,
  mapWindow,
  onUserGesture,
}: DrivingMapProps) {
  const { store } = useGuidance();
  const map = useRef<MapController>(null);
  const [initialCamera] = useState(() => getFollowCamera(store.getState().session!));

  useEffect(() => {
    if (cameraMode !== 'follow') return;
    let lastPose: unknown = null;
    function followVehicle({ session }: { session: GuidanceSession | null }): void {
      if (session === null) return;
      const { center, bearing, zoom } = getFollowCamera(session);
      const pose = { ...center, bearing, zoom };
      if (shallow(pose, lastPose)) return;
      lastPose = pose;
      map.current?.moveCamera({
        center,
        bearing,
        zoom,
        pitch: FOLLOW_PITCH_DEG,
        padding: getFollowPadding(mapWindow),
        durationMs: CAMERA_TRANSITION_S * 1000,
        easing: 'linear',
      });
    }
    followVehicle(store.getState());
    return store.subscribe(followVehicle);
  }, [cameraMode, mapWindow, store]);

  useEffect(() => {
    const { session } = store.getState();
    if (cameraMode === 'overview' && session) {
      map.current?.moveCamera(createOverviewTarget(session, mapWindow));
    }
  }, [cameraMode, mapWindow, store]);

  return (
    <>
      <BaseMap
        ref={map}
        initialCamera={initialCamera}
        bottomInset={mapWindow.bottom}
        onUserGesture={onUserGesture}
      >
        <DriveOverlays />
        {cameraMode !== 'follow' && <VehicleLayer />}
      </BaseMap>
      {cameraMode === 'follow' && <FixedVehicleArrow padding={getFollowPadding(mapWindow)} />}
    </>
  );
});

const styles = StyleSheet.create({
  arrowWindow: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

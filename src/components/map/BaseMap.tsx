import {
  createContext,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '@/components/app/runtimeContext';
import { StatusView, useTheme } from '@/components/ui';
import { CONTIGUOUS_US_BOUNDS, resolveCameraMove, type ViewportSize } from '@/lib/map/camera';
import { MAP_PALETTES } from '@/lib/map/palette';
import type { CameraTarget, MapController, MapEventHandlers } from '@/lib/services/map';

import { MapAttribution } from './MapAttribution';
import { useMapCamera } from './useMapCamera';
import { useMapStyle } from './useMapStyle';

export const MoveCameraContext = createContext<MapController['moveCamera'] | null>(null);

interface BaseMapProps extends MapEventHandlers {
  ref?: Ref<MapController>;
  initialCamera?: CameraTarget;
  /** The camera moves whenever this object's identity changes. */
  camera?: CameraTarget | null;
  /** The height of whatever covers the map's bottom edge; the attribution stays above it. */
  bottomInset?: number;
  children?: ReactNode;
}

/** The themed map, drawn from the server's tiles and every downloaded pack. It fills its parent. */
export function BaseMap({
  ref,
  initialCamera,
  camera,
  bottomInset = 0,
  children,
  onUserGesture,
  ...handlers
}: BaseMapProps) {
  const { t } = useTranslation(['map', 'ui']);
  const { MapView } = useServices().map;
  const { scheme } = useTheme();
  const { mapStyle, hasFailed, retry } = useMapStyle();
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState<ViewportSize>(windowSize);
  const firstTarget = initialCamera ?? camera ?? { bounds: CONTIGUOUS_US_BOUNDS };
  const { viewRef, moveCamera, moveWithinPadding, handleReady, handleUserGesture } = useMapCamera(
    viewport,
    firstTarget,
  );

  useImperativeHandle(ref, () => ({ moveCamera }), [moveCamera]);
  useEffect(() => {
    if (camera) moveCamera(camera);
  }, [camera, moveCamera]);

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: MAP_PALETTES[scheme].earth }]}
      // A screen that another one covers can report a size of zero.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewport(layout)}
    >
      {mapStyle && (
        <MapView
          ref={viewRef}
          mapStyle={mapStyle}
          initialCamera={resolveCameraMove(firstTarget, viewport)}
          onReady={handleReady}
          onUserGesture={() => {
            handleUserGesture();
            onUserGesture?.();
          }}
          {...handlers}
        >
          <MoveCameraContext value={moveWithinPadding}>{children}</MoveCameraContext>
        </MapView>
      )}
      {hasFailed && (
        <StatusView
          kind="error"
          title={t('loadFailed.title')}
          message={t('loadFailed.message')}
          action={{ label: t('ui:retry'), onPress: retry }}
        />
      )}
      <MapAttribution bottomInset={bottomInset} />
    </View>
  );
}

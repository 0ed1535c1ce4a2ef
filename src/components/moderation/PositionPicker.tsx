import { useRef } from 'react';
import { View } from 'react-native';

import { BaseMap } from '@/components/map/BaseMap';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import { Banner, createStyles, MaxFontScaleContext } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import type { CameraTarget, MapController } from '@/lib/services/map';
import { floatingShadow, MAX_OVERLAY_FONT_SCALE, spacing } from '@/lib/theme';

export const STREET_ZOOM = 15.5;

interface PositionPickerProps {
  position: LatLng | null;
  onChange(position: LatLng): void;
  hint: string;
  initialCamera?: CameraTarget;
}

/** A map on which a tap places the pin, and zooms in far enough to show whether it is on the road. */
export function PositionPicker({ position, onChange, hint, initialCamera }: PositionPickerProps) {
  const styles = useStyles();
  const mapRef = useRef<MapController>(null);
  const zoomRef = useRef(0);

  function placePin(center: LatLng) {
    onChange(center);
    if (zoomRef.current < STREET_ZOOM) mapRef.current?.moveCamera({ center, zoom: STREET_ZOOM });
  }

  return (
    <View style={styles.map}>
      <BaseMap
        ref={mapRef}
        initialCamera={initialCamera}
        onPress={placePin}
        onRegionChange={({ zoom }) => (zoomRef.current = zoom)}
      >
        {position && <DestinationMarker position={position} />}
      </BaseMap>
      <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
        <Banner icon="hand-left-outline" message={hint} style={styles.hint} />
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { flex: 1 },
  hint: {
    margin: spacing.md,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.surfaceRaised,
    boxShadow: floatingShadow,
  },
}));

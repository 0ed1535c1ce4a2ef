import { View } from 'react-native';

import { BaseMap } from '@/components/map/BaseMap';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import { Banner, createStyles, MaxFontScaleContext } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import type { CameraTarget } from '@/lib/services/map';
import { floatingShadow, MAX_OVERLAY_FONT_SCALE, spacing } from '@/lib/theme';

interface PositionPickerProps {
  position: LatLng | null;
  onChange(position: LatLng): void;
  hint: string;
  initialCamera?: CameraTarget;
}

/** A map on which a tap places the pin. */
export function PositionPicker({ position, onChange, hint, initialCamera }: PositionPickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.map}>
      <BaseMap initialCamera={initialCamera} onPress={onChange}>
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

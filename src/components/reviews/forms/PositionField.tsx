import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBrowseState } from '@/components/campgrounds/useBrowseState';
import { useLocation } from '@/components/location/useLocation';
import { BaseMap } from '@/components/map/BaseMap';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import { Button, createStyles, Field } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import { formatCoordinates } from '@/lib/map/coordinates';
import type { MapController } from '@/lib/services/map';
import { radii } from '@/lib/theme';

const ENTRANCE_ZOOM = 14;

function CurrentPositionButton({ onPress }: { onPress: (position: LatLng) => void }) {
  const { t } = useTranslation('reviews');
  const { fix } = useLocation();
  if (fix === null) return null;
  return (
    <Button
      label={t('suggestion.useMyLocation')}
      icon="locate"
      variant="secondary"
      size="small"
      onPress={() => onPress({ lat: fix.lat, lng: fix.lng })}
    />
  );
}

interface PositionFieldProps {
  value: LatLng | null;
  error?: string;
  onChange: (position: LatLng) => void;
}

export function PositionField({ value, error, onChange }: PositionFieldProps) {
  const { t } = useTranslation('reviews', { keyPrefix: 'suggestion' });
  const styles = useStyles();
  const mapRef = useRef<MapController>(null);
  const region = useBrowseState((state) => state.region);
  const [initialCamera] = useState(
    value
      ? { center: value, zoom: ENTRANCE_ZOOM }
      : region && { center: region.center, zoom: region.zoom },
  );

  function moveToPosition(position: LatLng) {
    onChange(position);
    mapRef.current?.moveCamera({ center: position, zoom: ENTRANCE_ZOOM });
  }

  return (
    <>
      <Field
        label={t('position')}
        hint={value ? formatCoordinates(value) : t('positionHint')}
        error={error}
      >
        <View style={styles.map}>
          <BaseMap ref={mapRef} initialCamera={initialCamera ?? undefined} onPress={onChange}>
            {value && <DestinationMarker position={value} />}
          </BaseMap>
        </View>
      </Field>
      <CurrentPositionButton onPress={moveToPosition} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: {
    height: 240,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    overflow: 'hidden',
  },
}));

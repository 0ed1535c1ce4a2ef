import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BaseMap } from '@/components/map/BaseMap';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import { createStyles, Screen } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';

const NEIGHBORHOOD_ZOOM = 13;

/** Shows where a suggested park or a road limit is. */
export function LocationScreen({ label, position }: { label: string; position: LatLng }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen title={label} isScrollable={false}>
      <View style={useStyles().map}>
        <BaseMap initialCamera={{ center: position, zoom: NEIGHBORHOOD_ZOOM }} bottomInset={bottom}>
          <DestinationMarker position={position} />
        </BaseMap>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(() => ({ map: { flex: 1 } }));

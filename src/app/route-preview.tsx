import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { InvalidDestinationScreen } from '@/components/routes/InvalidDestinationScreen';
import { RoutePreviewScreen } from '@/components/routes/RoutePreviewScreen';
import { parseDestination } from '@/lib/routes/destination';

export default function RoutePreviewRoute() {
  const { lat, lng, label } = useLocalSearchParams<{
    lat?: string;
    lng?: string;
    label?: string;
  }>();
  const destination = useMemo(() => parseDestination({ lat, lng, label }), [lat, lng, label]);
  return destination ? (
    <RoutePreviewScreen destination={destination} />
  ) : (
    <InvalidDestinationScreen />
  );
}

import { router } from 'expo-router';
import { useState } from 'react';

import { PlaceSearch } from '@/components/search/PlaceSearch';
import { useGoBack } from '@/components/ui';
import { getVehiclePosition } from '@/lib/guidance/session';

import { useGuidance } from './useGuidance';

/** Chooses another destination. The drive goes on until the new route is started from its preview. */
export function DestinationSearchScreen() {
  const { store } = useGuidance();
  const goBack = useGoBack();
  const [near] = useState(() => {
    const { session } = store.getState();
    return session && getVehiclePosition(session);
  });
  return (
    <PlaceSearch
      near={near}
      onBack={goBack}
      onSelect={({ lat, lng, label }) =>
        router.replace({ pathname: '/route-preview', params: { lat, lng, label } })
      }
    />
  );
}

import { useApp } from '@/components/app/runtimeContext';
import { useGoBack } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import { getSearchStore } from '@/lib/search/searchStore';

import { PlaceSearch } from './PlaceSearch';

export function SearchScreen({ near }: { near: LatLng | null }) {
  const { setSelection } = getSearchStore(useApp());
  const goBack = useGoBack();
  return (
    <PlaceSearch
      near={near}
      onBack={goBack}
      onSelect={(selection) => {
        setSelection(selection);
        goBack();
      }}
    />
  );
}

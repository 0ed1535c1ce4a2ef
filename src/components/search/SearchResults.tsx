import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/components/app/runtimeContext';
import {
  Banner,
  type IconName,
  ListRow,
  Section,
  SkeletonList,
  StatusView,
  useUnitSystem,
} from '@/components/ui';
import { joinDetails } from '@/lib/campgrounds/describeCampground';
import { getDistanceM, type LatLng } from '@/lib/geo/geometry';
import type { Place } from '@/lib/search/placesApi';
import { convertPlaceToSelection, type SearchSelection } from '@/lib/search/searchStore';
import { formatDistance } from '@/lib/units';

import { useSearchResults } from './useSearchResults';

/** Fewer places are listed above parks, so that both are in view over the keyboard. */
const MAX_PLACE_COUNT_WITH_PARKS = 3;

export const PARK_ICON = 'mci:rv-truck';
const PLACE_ICONS: Record<Place['kind'], IconName> = {
  city: 'business-outline',
  town: 'business-outline',
  village: 'home-outline',
  hamlet: 'home-outline',
  neighborhood: 'home-outline',
  postalCode: 'mail-outline',
  fuel: 'mci:gas-station-outline',
  dumpStation: 'mci:water-pump',
  restArea: 'mci:table-picnic',
  landmark: 'mci:pine-tree',
};

interface SearchResultsProps {
  query: string;
  near: LatLng | null;
  onSelect: (selection: SearchSelection) => void;
}

export function SearchResults({ query, near, onSelect }: SearchResultsProps) {
  const { t } = useTranslation(['search', 'ui']);
  const unitSystem = useUnitSystem();
  const isOnline = useIsOnline();
  const { places, parks, isSearching, hasFailed, retry } = useSearchResults(query, near);
  const placeCount = parks.length > 0 ? MAX_PLACE_COUNT_WITH_PARKS : places.length;
  const describeResult = (position: LatLng, ...facts: string[]) =>
    joinDetails([...facts, near && formatDistance(getDistanceM(near, position), unitSystem)]) ||
    undefined;

  if (places.length === 0 && parks.length === 0 && !hasFailed) {
    return isSearching ? (
      <SkeletonList rowCount={4} />
    ) : (
      <StatusView
        icon="search-outline"
        title={t('noResults.title', { query })}
        message={t(isOnline ? 'noResults.message' : 'noResults.offlineMessage')}
      />
    );
  }
  return (
    <>
      {hasFailed && (
        <Banner
          tone="error"
          message={t('failed')}
          action={{ label: t('ui:retry'), onPress: retry }}
        />
      )}
      {places.length > 0 && (
        <Section title={t('places')}>
          {places.slice(0, placeCount).map((place) => (
            <ListRow
              key={JSON.stringify(place)}
              icon={PLACE_ICONS[place.kind]}
              title={place.name}
              subtitle={describeResult(place, t(`kind.${place.kind}`), place.area)}
              onPress={() => onSelect(convertPlaceToSelection(place))}
            />
          ))}
        </Section>
      )}
      {parks.length > 0 && (
        <Section title={t('parks')}>
          {parks.map(({ id, name, lat, lng, locality }) => (
            <ListRow
              key={id}
              icon={PARK_ICON}
              tone="accent"
              title={name}
              subtitle={describeResult({ lat, lng }, locality)}
              onPress={() =>
                onSelect({ type: 'campground', campgroundId: id, label: name, lat, lng })
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}

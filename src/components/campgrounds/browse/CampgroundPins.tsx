import { memo, useMemo } from 'react';

import { MapOverlay } from '@/components/map/MapOverlay';
import { useTheme } from '@/components/ui';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import { createFilterPredicate } from '@/lib/campgrounds/filters';
import {
  createPinFeatures,
  createPinLayers,
  PIN_CLUSTER_OPTIONS,
  SELECTED_PIN_LAYERS,
} from '@/lib/campgrounds/pins';
import type { Campground } from '@/lib/campgrounds/types';

import { openCampground } from '../navigation';
import { useBrowseState, useSetBrowseState } from '../useBrowseState';
import { useCampgroundIndex } from '../useCampgroundIndex';

/** The map gets every matching park once and clusters them itself, so panning sends it nothing. */
const MatchingPins = memo(function MatchingPins({ selectedId }: { selectedId?: string }) {
  const { scheme } = useTheme();
  const index = useCampgroundIndex();
  const rv = useActiveRv();
  const filters = useBrowseState((state) => state.filters);
  const setBrowseState = useSetBrowseState();
  const layers = useMemo(() => createPinLayers(scheme, selectedId), [scheme, selectedId]);
  const features = useMemo(
    () => createPinFeatures(index.campgrounds.filter(createFilterPredicate(filters, rv))),
    [index, filters, rv],
  );
  return (
    <MapOverlay
      id="campgrounds"
      data={features}
      layers={layers}
      cluster={PIN_CLUSTER_OPTIONS}
      onPress={({ properties }) =>
        setBrowseState({
          selection: { type: 'campground', campgroundId: properties?.id },
          isAwaitingFix: false,
        })
      }
    />
  );
});

function SelectedPin({ campground }: { campground: Campground }) {
  const features = useMemo(() => createPinFeatures([campground]), [campground]);
  return (
    <MapOverlay
      id="selected-campground"
      slot="top"
      data={features}
      layers={SELECTED_PIN_LAYERS}
      onPress={() => openCampground(campground)}
    />
  );
}

export function CampgroundPins({ selectedCampground }: { selectedCampground?: Campground }) {
  return (
    <>
      <MatchingPins selectedId={selectedCampground?.id} />
      {selectedCampground && <SelectedPin campground={selectedCampground} />}
    </>
  );
}

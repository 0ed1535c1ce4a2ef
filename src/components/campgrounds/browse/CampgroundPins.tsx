import type { Feature, Point } from 'geojson';
import { memo, use, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { MoveCameraContext } from '@/components/map/BaseMap';
import { MapOverlay } from '@/components/map/MapOverlay';
import { useTheme } from '@/components/ui';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import { filterCampgrounds } from '@/lib/campgrounds/filters';
import { getPinArea, groupPins } from '@/lib/campgrounds/pinArea';
import {
  AREA_CLUSTER_LAYERS,
  createClusterFeatures,
  createPinFeatures,
  createPinLayers,
  PIN_CLUSTER_OPTIONS,
  SELECTED_PIN_LAYERS,
} from '@/lib/campgrounds/pins';
import type { Campground } from '@/lib/campgrounds/types';
import { convertToPosition } from '@/lib/map/features';

import { openCampground } from '../navigation';
import { useBrowseState, useSetBrowseState } from '../useBrowseState';
import { useCampgroundIndex } from '../useDirectory';

const CLUSTER_ZOOM_STEP = 2;

/** The matching parks around the visible area. They are recomputed only when that area changes. */
function usePinFeatures() {
  const index = useCampgroundIndex();
  const rv = useActiveRv();
  const filters = useBrowseState((state) => state.filters);
  const bbox = useBrowseState(useShallow(({ region }) => region && getPinArea(region).bbox));
  const zoom = useBrowseState(({ region }) => (region ? getPinArea(region).zoom : 0));
  return useMemo(() => {
    const matches = filterCampgrounds(bbox ? index.findInBbox(bbox) : [], filters, rv);
    const { campgrounds, clusters } = groupPins(matches, zoom);
    return {
      pins: createPinFeatures(campgrounds),
      clusters: createClusterFeatures(clusters),
      zoom,
    };
  }, [index, bbox, zoom, filters, rv]);
}

const MatchingPins = memo(function MatchingPins({ selectedId }: { selectedId?: string }) {
  const { scheme } = useTheme();
  const moveCamera = use(MoveCameraContext);
  const setBrowseState = useSetBrowseState();
  const { pins, clusters, zoom } = usePinFeatures();
  const layers = useMemo(() => createPinLayers(scheme, selectedId), [scheme, selectedId]);

  function selectPin({ properties }: Feature) {
    setBrowseState({
      selection: { type: 'campground', campgroundId: properties?.id },
      isAwaitingFix: false,
    });
  }

  function zoomIntoCluster({ geometry }: Feature) {
    const center = convertToPosition((geometry as Point).coordinates);
    moveCamera?.({ center, zoom: zoom + CLUSTER_ZOOM_STEP });
  }

  return (
    <>
      <MapOverlay
        id="campground-areas"
        data={clusters}
        layers={AREA_CLUSTER_LAYERS}
        onPress={zoomIntoCluster}
      />
      <MapOverlay
        id="campgrounds"
        data={pins}
        layers={layers}
        cluster={PIN_CLUSTER_OPTIONS}
        onPress={selectPin}
      />
    </>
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

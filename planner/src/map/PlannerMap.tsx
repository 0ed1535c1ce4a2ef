import 'maplibre-gl/dist/maplibre-gl.css';

import maplibregl, { type GeoJSONSource, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoRemove, IoScanOutline } from 'react-icons/io5';
import { MdRvHookup } from 'react-icons/md';
import { Map, type MapEvent, type MapMouseEvent, type MapRef } from 'react-map-gl/maplibre';

import { EMPTY_FILTERS } from '@/lib/campgrounds/filters';
import { createPinFeatures, createPinLayers, PIN_CLUSTER_OPTIONS } from '@/lib/campgrounds/pins';
import type { BoundingBox } from '@/lib/geo/geometry';
import { ASSET_PROTOCOL, ASSET_PROTOCOL_URL, createAssetProtocol } from '@/lib/map/assetProtocol';
import { CONTIGUOUS_US_BOUNDS } from '@/lib/map/camera';
import { parseCluster } from '@/lib/map/features';
import { createMapStyle, createServerTileSource } from '@/lib/map/style';
import { getCurrentSections, getTripBounds } from '@/lib/trips/tripLegs';

import archiveUrl from '../../../assets/map/generated/map-assets.zip?url';
import { API_BASE_URL } from '../app/browser';
import { useColorScheme } from '../app/theme';
import { Button, IconButton } from '../ui/Button';
import { Badge } from '../ui/Notice';
import { useWorkspace } from '../workspace/workspaceContext';
import { FilterPopover } from './FilterPopover';
import { Overlay } from './Overlay';
import styles from './PlannerMap.module.css';
import { createPointSelection, findSelectableFeature, PARK_SOURCE_ID } from './selection';
import { SelectionCard } from './SelectionCard';
import { TripLayers } from './TripLayers';
import { useVisibleCampgrounds } from './useVisibleCampgrounds';

maplibregl.addProtocol(ASSET_PROTOCOL, createAssetProtocol(archiveUrl));

const FIT_OPTIONS = { padding: { top: 96, right: 80, bottom: 64, left: 64 }, maxZoom: 11 };
const POSITION_ZOOM = 12;
/** Further out, one page of the directory would cover only part of the view. */
const MIN_PARK_ZOOM = 5.5;
const CAMERA_DURATION_MS = 600;

export function PlannerMap() {
  const { t } = useTranslation(['planner', 'trips']);
  const colorScheme = useColorScheme();
  const { draft, tripRoute, rv, selection, setSelection, focus, setFocus } = useWorkspace();
  const [map, setMap] = useState<MapRef | null>(null);
  const [viewport, setViewport] = useState<{ bbox: BoundingBox; zoom: number } | null>(null);
  const [isDrawing, setIsDrawing] = useState(true);
  const [cursor, setCursor] = useState<string>();
  const [areParksShown, setAreParksShown] = useState(true);
  const [filters, setFilters] = useState(EMPTY_FILTERS);

  const mapStyle = useMemo(() => {
    const tileSources = [createServerTileSource(API_BASE_URL)];
    // maplibre-gl bundles its own copy of the style types.
    return createMapStyle({
      colorScheme,
      assetsUrl: ASSET_PROTOCOL_URL,
      tileSources,
    }) as StyleSpecification;
  }, [colorScheme]);

  const isZoomedOut = viewport !== null && viewport.zoom < MIN_PARK_ZOOM;
  const parkBbox = viewport && areParksShown && !isZoomedOut ? viewport.bbox : null;
  const { campgrounds, isError: hasParkError } = useVisibleCampgrounds(parkBbox, filters, rv);
  const { stops } = draft;
  const pins = useMemo(
    () =>
      createPinFeatures(
        campgrounds.filter(({ id }) => !stops.some((stop) => stop.campgroundId === id)),
      ),
    [campgrounds, stops],
  );
  const pinLayers = useMemo(() => createPinLayers(colorScheme), [colorScheme]);

  const sections = useMemo(() => getCurrentSections(stops, tripRoute), [stops, tripRoute]);
  const bounds = useMemo(() => getTripBounds(stops, sections), [stops, sections]);

  useEffect(() => {
    if (focus.type !== 'trip' || bounds === null) return;
    map?.fitBounds(bounds, { ...FIT_OPTIONS, duration: CAMERA_DURATION_MS });
  }, [map, focus, bounds]);

  useEffect(() => {
    if (focus.type !== 'position') return;
    const zoom = Math.max(map?.getZoom() ?? 0, POSITION_ZOOM);
    map?.easeTo({ center: focus.position, zoom, duration: CAMERA_DURATION_MS });
  }, [map, focus]);

  function updateViewport({ target }: MapEvent) {
    const [[west, south], [east, north]] = target.getBounds().toArray();
    setViewport({ bbox: [west, south, east, north], zoom: target.getZoom() });
  }

  function changeZoom(step: number) {
    setFocus({ type: 'free' });
    map?.zoomTo(map.getZoom() + step);
  }

  async function handleClick(event: MapMouseEvent) {
    const feature = findSelectableFeature(event);
    const cluster = feature && parseCluster(feature);
    const campground = campgrounds.find(({ id }) => id === feature?.properties.id);
    if (cluster) {
      const source = event.target.getSource<GeoJSONSource>(PARK_SOURCE_ID);
      const zoom = await source?.getClusterExpansionZoom(cluster.clusterId);
      setFocus({ type: 'free' });
      map?.easeTo({ center: cluster.center, zoom });
    } else if (campground) {
      setSelection({ type: 'campground', campground });
    } else {
      const { lat, lng } = event.lngLat.wrap();
      setSelection(selection && !feature ? null : createPointSelection(feature, { lat, lng }));
    }
  }

  return (
    <div className={styles.map} role="region" aria-label={t('map.label')} aria-busy={isDrawing}>
      <div className={styles.toolbar}>
        <Button
          variant="floating"
          icon={MdRvHookup}
          label={t('map.parks')}
          aria-pressed={areParksShown}
          onClick={() => setAreParksShown(!areParksShown)}
        />
        {areParksShown && (
          <FilterPopover filters={filters} matchCount={campgrounds.length} onChange={setFilters} />
        )}
        {areParksShown && isZoomedOut && <Badge tone="neutral" label={t('map.zoomForParks')} />}
        {hasParkError && <Badge tone="error" label={t('map.parksFailed')} />}
      </div>
      <div className={styles.zoomControls}>
        <IconButton
          variant="floating"
          icon={IoAdd}
          label={t('map.zoomIn')}
          onClick={() => changeZoom(1)}
        />
        <IconButton
          variant="floating"
          icon={IoRemove}
          label={t('map.zoomOut')}
          onClick={() => changeZoom(-1)}
        />
        <IconButton
          variant="floating"
          icon={IoScanOutline}
          label={t('trips:overview.showRoute')}
          disabled={bounds === null}
          onClick={() => setFocus({ type: 'trip' })}
        />
      </div>
      <Map
        ref={setMap}
        mapLib={maplibregl}
        mapStyle={mapStyle}
        initialViewState={{ bounds: bounds ?? CONTIGUOUS_US_BOUNDS, fitBoundsOptions: FIT_OPTIONS }}
        attributionControl={{ compact: false }}
        dragRotate={false}
        touchPitch={false}
        cursor={cursor}
        onLoad={updateViewport}
        onSourceData={() => setIsDrawing(true)}
        onIdle={() => setIsDrawing(false)}
        onMoveEnd={updateViewport}
        onMoveStart={({ originalEvent }) => originalEvent && setFocus({ type: 'free' })}
        onWheel={() => focus.type !== 'free' && setFocus({ type: 'free' })}
        onMouseMove={(event) => setCursor(findSelectableFeature(event) && 'pointer')}
        onClick={handleClick}
      >
        <Overlay id={PARK_SOURCE_ID} data={pins} layers={pinLayers} cluster={PIN_CLUSTER_OPTIONS} />
        <TripLayers currentSections={sections} />
        {selection && <SelectionCard selection={selection} />}
      </Map>
    </div>
  );
}

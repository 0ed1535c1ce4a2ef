import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection, Point } from 'geojson';

import { createFeatureCollection, createPointFeature } from '../map/features';
import { MAP_FONTS } from '../map/fonts';
import type { OverlayLayer } from '../services/map';
import { palettes, type ColorScheme } from '../theme';
import type { PinCluster } from './pinArea';
import { formatRating, getRatingColor } from './ratingColors';
import type { Campground } from './types';

export const PIN_CLUSTER_OPTIONS = { radius: 40, maxZoom: 12 };
const NAME_MIN_ZOOM = 10.5;
const CLUSTER_LABEL_PADDING = 8;
const SELECTED_PIN_SCALE = 1.3;

/** Neutral, so that a cluster of 3 parks does not read as a rating of 3. */
const CLUSTER_COLOR = '#2F3D4A';

const IS_CLUSTER: ExpressionSpecification = ['has', 'point_count'];
const IS_RATED: ExpressionSpecification = ['has', 'rating'];

/** An unrated park has neither `rating` nor `color`. */
export function createPinFeatures(campgrounds: readonly Campground[]): FeatureCollection<Point> {
  return createFeatureCollection(
    campgrounds.map(({ id, name, lat, lng, avgRating }) =>
      createPointFeature(
        { lat, lng },
        avgRating === null
          ? { id, name }
          : { id, name, rating: formatRating(avgRating), color: getRatingColor(avgRating) },
      ),
    ),
  );
}

function abbreviateCount(count: number): string {
  if (count < 1000) return String(count);
  return `${count < 10_000 ? Math.round(count / 100) / 10 : Math.round(count / 1000)}k`;
}

/** The features have the properties that MapLibre gives its own clusters. */
export function createClusterFeatures(clusters: readonly PinCluster[]): FeatureCollection<Point> {
  return createFeatureCollection(
    clusters.map(({ count, ...position }) =>
      createPointFeature(position, {
        point_count: count,
        point_count_abbreviated: abbreviateCount(count),
      }),
    ),
  );
}

function createMarkerLayers(idPrefix: string, scale: number, hiddenId = ''): OverlayLayer[] {
  const isShown: ExpressionSpecification = ['!=', ['get', 'id'], hiddenId];
  const { onAccent } = palettes.light;
  const iconLayout = {
    'icon-anchor': 'bottom',
    'icon-size': scale,
    'icon-allow-overlap': true,
    'icon-padding': 0,
  } as const;
  return [
    {
      id: `${idPrefix}-unrated`,
      type: 'symbol',
      filter: ['all', ['!', IS_CLUSTER], ['!', IS_RATED], isShown],
      layout: { ...iconLayout, 'icon-image': 'pin-unrated' },
    },
    {
      id: `${idPrefix}-rated`,
      type: 'symbol',
      filter: ['all', IS_RATED, isShown],
      layout: {
        ...iconLayout,
        'icon-image': 'pin',
        'icon-offset': [0, 6],
        'text-field': ['get', 'rating'],
        'text-font': MAP_FONTS.bold,
        'text-size': 13 * scale,
        'text-offset': [0, -1.85],
        'text-allow-overlap': true,
      },
      paint: {
        'icon-color': ['get', 'color'],
        'icon-halo-color': onAccent,
        'icon-halo-width': 1.5,
        'text-color': onAccent,
      },
    },
  ];
}

function createClusterLayers(idPrefix: string): OverlayLayer[] {
  const { onAccent } = palettes.light;
  return [
    {
      id: `${idPrefix}-clusters`,
      type: 'circle',
      filter: IS_CLUSTER,
      paint: {
        'circle-color': CLUSTER_COLOR,
        'circle-radius': ['step', ['get', 'point_count'], 15, 25, 17, 250, 20],
        'circle-stroke-color': onAccent,
        'circle-stroke-width': 2,
      },
    },
    {
      id: `${idPrefix}-cluster-counts`,
      type: 'symbol',
      filter: IS_CLUSTER,
      layout: {
        'text-field': ['to-string', ['get', 'point_count_abbreviated']],
        'text-font': MAP_FONTS.bold,
        'text-size': 13,
        'text-allow-overlap': true,
        // A circle layer takes no part in collisions, so the count keeps labels off the circle.
        'text-padding': CLUSTER_LABEL_PADDING,
      },
      paint: { 'text-color': onAccent },
    },
  ];
}

/** Layers for a source of `createClusterFeatures`. */
export const AREA_CLUSTER_LAYERS = createClusterLayers('campground-area');
export const SELECTED_PIN_LAYERS = createMarkerLayers('selected-campground', SELECTED_PIN_SCALE);

/**
 * Layers for a source of `createPinFeatures`, clustered with `PIN_CLUSTER_OPTIONS`. They leave the
 * pin of `selectedId` to `SELECTED_PIN_LAYERS`.
 */
export function createPinLayers(colorScheme: ColorScheme, selectedId?: string): OverlayLayer[] {
  const colors = palettes[colorScheme];
  return [
    {
      id: 'campground-names',
      type: 'symbol',
      minzoom: NAME_MIN_ZOOM,
      filter: ['!', IS_CLUSTER],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': MAP_FONTS.bold,
        'text-size': 12,
        'text-anchor': 'top',
        'text-offset': [0, 0.75],
        'text-padding': 0,
        'text-max-width': 9,
      },
      paint: {
        'text-color': colors.text,
        'text-halo-color': colors.surface,
        'text-halo-width': 1.4,
      },
    },
    ...createClusterLayers('campground'),
    ...createMarkerLayers('campground', 1, selectedId),
  ];
}

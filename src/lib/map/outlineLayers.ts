import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { MAP_FONTS } from './fonts';
import { matchKinds } from './groundLayers';
import { createTextPaint, LARGEST_FIRST, TOWN_LABEL_MIN_ZOOM } from './labelLayers';
import type { MapPalette } from './palette';

export const OUTLINE_SOURCE_ID = 'outlines';

/** The outlines are generalised to a few kilometres, so they fade out above this zoom. */
const FADE_START_ZOOM = 8;
const FADE_END_ZOOM = 10;

export function createShorelineLayers(palette: MapPalette): LayerSpecification[] {
  return ['ocean', 'land', 'lake'].map((kind) => ({
    id: `outline-${kind}`,
    type: 'fill',
    source: OUTLINE_SOURCE_ID,
    maxzoom: FADE_END_ZOOM,
    filter: matchKinds(kind),
    paint: {
      // prettier-ignore
      'fill-color': [
        'interpolate', ['linear'], ['zoom'],
        FADE_START_ZOOM, kind === 'land' ? palette.earth : palette.water,
        FADE_END_ZOOM, palette.earth,
      ],
    },
  }));
}

export function createBoundaryLayer(palette: MapPalette): LayerSpecification {
  return {
    id: 'boundaries',
    type: 'line',
    source: OUTLINE_SOURCE_ID,
    maxzoom: FADE_END_ZOOM,
    filter: matchKinds('countryBoundary', 'stateBoundary'),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette.boundary,
      'line-width': ['case', matchKinds('countryBoundary'), 1.2, 0.6],
    },
  };
}

export function createOutlineLabelLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'outline-states',
      type: 'symbol',
      source: OUTLINE_SOURCE_ID,
      minzoom: 3.5,
      maxzoom: 7,
      filter: matchKinds('state'),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': MAP_FONTS.regular,
        'text-size': 12,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
        'text-max-width': 6,
      },
      paint: createTextPaint(palette.secondaryLabel, palette),
    },
    {
      id: 'outline-cities',
      type: 'symbol',
      source: OUTLINE_SOURCE_ID,
      maxzoom: TOWN_LABEL_MIN_ZOOM,
      filter: ['all', matchKinds('city'), ['>=', ['zoom'], ['get', 'min_zoom']]],
      layout: {
        'symbol-sort-key': LARGEST_FIRST,
        'text-field': ['get', 'name'],
        'text-font': MAP_FONTS.bold,
        'text-size': ['interpolate', ['linear'], ['zoom'], 4, 12, 8, 14],
        'text-max-width': 7,
        'text-padding': 6,
      },
      paint: createTextPaint(palette.label, palette),
    },
  ];
}

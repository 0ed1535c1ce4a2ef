import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { OverlayLayer } from '@/lib/services/map';

import { MAP_FONTS } from './fonts';
import { matchKinds } from './groundLayers';
import { SIGN_COLORS } from './palette';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** `width` holds up to zoom 13; above it the line grows to cover the road. */
function createLineWidth(width: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], 13, width, 18, width + 12];
}

/** For the features of `createRouteLineFeatures`. */
export const ROUTE_LINE_LAYERS: OverlayLayer[] = [
  {
    id: 'route-car',
    type: 'line',
    filter: matchKinds('car'),
    layout: ROUND_LINE,
    paint: {
      'line-color': SIGN_COLORS.carRoute,
      'line-opacity': 0.8,
      'line-width': 4,
      'line-dasharray': [1, 1.8],
    },
  },
  {
    id: 'route-casing',
    type: 'line',
    filter: matchKinds('route'),
    layout: ROUND_LINE,
    paint: { 'line-color': SIGN_COLORS.routeCasing, 'line-width': createLineWidth(8) },
  },
  {
    id: 'route-line',
    type: 'line',
    filter: matchKinds('route', 'warning'),
    layout: { ...ROUND_LINE, 'line-sort-key': ['case', matchKinds('warning'), 1, 0] },
    paint: {
      'line-color': ['case', matchKinds('warning'), SIGN_COLORS.warning, SIGN_COLORS.route],
      'line-width': createLineWidth(5),
    },
  },
];

/** For the features of `createStopFeatures`. */
export const STOP_LAYERS: OverlayLayer[] = [
  {
    id: 'route-stops',
    type: 'symbol',
    layout: {
      'icon-image': ['get', 'image'],
      'icon-anchor': ['case', ['==', ['get', 'image'], 'destination'], 'bottom', 'center'],
      'icon-allow-overlap': true,
      'text-field': ['get', 'number'],
      'text-font': MAP_FONTS.bold,
      'text-size': 14,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': SIGN_COLORS.white },
  },
];

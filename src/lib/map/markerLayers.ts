import type { OverlayLayer } from '@/lib/services/map';

import { MAP_FONTS } from './fonts';
import { SIGN_COLORS } from './palette';

/** The arrow is always drawn, and labels give way to it. */
export const LOCATION_LAYERS: OverlayLayer[] = [
  {
    id: 'location',
    type: 'symbol',
    layout: {
      'icon-image': ['get', 'image'],
      'icon-size': ['get', 'scale'],
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-pitch-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-padding': 0,
    },
  },
];

export const DESTINATION_LAYERS: OverlayLayer[] = [
  {
    id: 'destination',
    type: 'symbol',
    layout: {
      'icon-image': 'destination',
      'icon-anchor': 'bottom',
      'icon-offset': [0, 3],
      'icon-allow-overlap': true,
    },
  },
];

/** `limit`: exceeded by the RV. `avoided`: information on a route. `blocking`: prevents a route. */
export type SignVariant = 'limit' | 'avoided' | 'blocking';

/** Draws each point's `label` property on a sign. */
export function createSignLayers(variant: SignVariant): OverlayLayer[] {
  const isAlwaysVisible = variant === 'blocking';
  return [
    {
      id: `signs-${variant}`,
      type: 'symbol',
      layout: {
        'icon-image': `sign-${variant}`,
        'icon-text-fit': 'width',
        'icon-allow-overlap': isAlwaysVisible,
        'text-field': ['get', 'label'],
        'text-font': MAP_FONTS.bold,
        'text-size': 13,
        'text-max-width': 30,
        'text-allow-overlap': isAlwaysVisible,
      },
      paint: { 'text-color': variant === 'limit' ? SIGN_COLORS.black : SIGN_COLORS.white },
    },
  ];
}

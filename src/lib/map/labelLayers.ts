import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { MAP_FONTS } from './fonts';
import { matchKinds, type TileLayer } from './groundLayers';
import { type MapPalette, SIGN_COLORS } from './palette';

const NAME: ExpressionSpecification = ['get', 'name'];
export const LARGEST_FIRST: ExpressionSpecification = ['-', 0, ['get', 'population']];

/** Towns are named by the bundled outlines below this zoom, and by the tiles from it. */
export const TOWN_LABEL_MIN_ZOOM = 8;

const TOWN_NAME_OFFSET_EM = 2.4;
/** A town's name moves aside for a pin or the location arrow instead of disappearing. */
const MOVABLE_PLACEMENT: SymbolLayerSpecification['layout'] = {
  'text-variable-anchor': ['center', 'bottom', 'top', 'right', 'left', 'top-left', 'top-right'],
  'text-radial-offset': TOWN_NAME_OFFSET_EM,
};
/** Below the town's centre, where a cluster or the location arrow most often is. */
const FIXED_PLACEMENT: SymbolLayerSpecification['layout'] = {
  'text-anchor': 'top',
  'text-offset': [0, TOWN_NAME_OFFSET_EM],
};

export function createTextPaint(color: string | ExpressionSpecification, palette: MapPalette) {
  return { 'text-color': color, 'text-halo-color': palette.labelHalo, 'text-halo-width': 1.8 };
}

function createRoadNameLayer(
  id: string,
  kinds: string[],
  minzoom: number,
  color: string,
  palette: MapPalette,
): TileLayer {
  return {
    id,
    type: 'symbol',
    'source-layer': 'roads',
    minzoom,
    filter: ['all', ['has', 'name'], matchKinds(...kinds)],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 280,
      'text-field': NAME,
      'text-font': MAP_FONTS.regular,
      'text-size': ['interpolate', ['linear'], ['zoom'], 13, 12, 18, 16],
      'text-max-angle': 35,
      'text-pitch-alignment': 'viewport',
    },
    paint: createTextPaint(color, palette),
  };
}

function createShieldLayer(id: string, networks: string[], minzoom: number): TileLayer {
  return {
    id,
    type: 'symbol',
    'source-layer': 'roads',
    minzoom,
    filter: ['match', ['get', 'network'], networks, true, false],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': ['interpolate', ['linear'], ['zoom'], 6, 160, 14, 420],
      // prettier-ignore
      'icon-image': [
        'concat', 'shield-', ['get', 'network'],
        ['case', ['>', ['length', ['get', 'shield_text']], 2], '-wide', ''],
      ],
      'icon-rotation-alignment': 'viewport',
      'icon-padding': 14,
      'text-field': ['get', 'shield_text'],
      'text-font': MAP_FONTS.bold,
      'text-size': 12,
      'text-rotation-alignment': 'viewport',
      'text-max-angle': 180,
    },
    paint: {
      'text-color': networks.includes('interstate') ? SIGN_COLORS.white : SIGN_COLORS.black,
    },
  };
}

function createNatureLayers(palette: MapPalette): TileLayer[] {
  return [
    {
      id: 'water-name',
      type: 'symbol',
      'source-layer': 'water',
      minzoom: 12,
      filter: matchKinds('river', 'canal', 'stream'),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'text-field': NAME,
        'text-font': MAP_FONTS.italic,
        'text-size': 12,
      },
      paint: createTextPaint(palette.waterLabel, palette),
    },
    {
      id: 'pois-nature',
      type: 'symbol',
      'source-layer': 'pois',
      filter: matchKinds('park', 'water', 'peak'),
      layout: {
        'icon-image': ['case', matchKinds('peak'), 'poi-peak', ''],
        'icon-anchor': 'bottom',
        'text-field': NAME,
        'text-font': MAP_FONTS.italic,
        'text-size': 12,
        'text-anchor': 'top',
        'text-max-width': 8,
        'text-padding': 12,
      },
      paint: createTextPaint(
        ['case', matchKinds('water'), palette.waterLabel, palette.parkLabel],
        palette,
      ),
    },
  ];
}

function createRoadsideLayers(palette: MapPalette): TileLayer[] {
  return [
    {
      id: 'pois-exit',
      type: 'symbol',
      'source-layer': 'pois',
      minzoom: 13,
      filter: matchKinds('exit'),
      layout: {
        'icon-image': 'exit',
        'icon-text-fit': 'width',
        'text-field': NAME,
        'text-font': MAP_FONTS.bold,
        'text-size': 12,
      },
      paint: { 'text-color': SIGN_COLORS.white },
    },
    {
      id: 'pois-service',
      type: 'symbol',
      'source-layer': 'pois',
      filter: matchKinds('fuel', 'dumpStation', 'restArea'),
      layout: {
        'icon-image': ['concat', 'poi-', ['get', 'kind']],
        'text-field': ['step', ['zoom'], '', 14, NAME],
        'text-font': MAP_FONTS.regular,
        'text-size': 12,
        'text-anchor': 'top',
        'text-offset': [0, 1],
        'text-max-width': 8,
        'text-optional': true,
      },
      paint: createTextPaint(palette.serviceLabel, palette),
    },
  ];
}

function createPlaceLayers(palette: MapPalette, sourceCount: number): TileLayer[] {
  // With several sources, a second copy of a name would move aside instead of colliding.
  const placement = sourceCount === 1 ? MOVABLE_PLACEMENT : FIXED_PLACEMENT;
  return [
    {
      id: 'places-village',
      type: 'symbol',
      'source-layer': 'places',
      maxzoom: 16,
      filter: matchKinds('village', 'hamlet'),
      layout: {
        'symbol-sort-key': LARGEST_FIRST,
        'text-field': NAME,
        'text-font': MAP_FONTS.regular,
        'text-size': ['interpolate', ['linear'], ['zoom'], 9, 12, 14, 15],
        'text-max-width': 8,
      },
      paint: createTextPaint(palette.secondaryLabel, palette),
    },
    {
      id: 'places-town',
      type: 'symbol',
      'source-layer': 'places',
      minzoom: TOWN_LABEL_MIN_ZOOM,
      maxzoom: 15,
      filter: matchKinds('city', 'town'),
      layout: {
        'symbol-sort-key': LARGEST_FIRST,
        'text-field': NAME,
        'text-font': MAP_FONTS.bold,
        // prettier-ignore
        'text-size': [
          'interpolate', ['linear'], ['zoom'],
          TOWN_LABEL_MIN_ZOOM, ['case', matchKinds('city'), 15, 13],
          13, ['case', matchKinds('city'), 20, 17],
        ],
        'text-max-width': 7,
        ...placement,
      },
      paint: createTextPaint(palette.label, palette),
    },
  ];
}

/** In order of rising priority: a later layer wins a collision. */
export function createLabelLayers(palette: MapPalette, sourceCount: number): TileLayer[] {
  const minorKinds = ['minor_road', 'service', 'track'];
  const majorKinds = ['highway', 'major_road', 'medium_road'];
  return [
    ...createNatureLayers(palette),
    {
      id: 'places-neighborhood',
      type: 'symbol',
      'source-layer': 'places',
      maxzoom: 16,
      filter: matchKinds('neighborhood'),
      layout: {
        'text-field': NAME,
        'text-font': MAP_FONTS.regular,
        'text-size': 12,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.06,
        'text-max-width': 7,
      },
      paint: createTextPaint(palette.secondaryLabel, palette),
    },
    createRoadNameLayer('roads-minor-name', minorKinds, 14, palette.secondaryLabel, palette),
    ...createRoadsideLayers(palette),
    createRoadNameLayer('roads-major-name', majorKinds, 12, palette.label, palette),
    createShieldLayer('shields', ['us', 'state'], 7),
    createShieldLayer('shields-interstate', ['interstate'], 6),
    ...createPlaceLayers(palette, sourceCount),
  ];
}

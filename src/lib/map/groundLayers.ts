import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapPalette } from './palette';

/** A layer of the basemap tiles, before it is bound to a tile source. */
export type TileLayer =
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

export function matchKinds(...kinds: string[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

/** Larger classes first, so that a town or a meadow inside a national forest stays visible. */
export function createGroundLayers(palette: MapPalette): TileLayer[] {
  return [
    {
      id: 'landuse-park',
      type: 'fill',
      'source-layer': 'landuse',
      filter: matchKinds('park'),
      paint: { 'fill-color': palette.park },
    },
    {
      id: 'landuse',
      type: 'fill',
      'source-layer': 'landuse',
      filter: ['!', matchKinds('park')],
      paint: {
        // prettier-ignore
        'fill-color': [
          'match', ['get', 'kind'],
          'forest', palette.forest,
          'grass', palette.grass,
          'farmland', palette.farmland,
          'sand', palette.sand,
          'commercial', palette.commercial,
          palette.residential,
        ],
      },
    },
    {
      id: 'water-line',
      type: 'line',
      'source-layer': 'water',
      filter: matchKinds('river', 'canal', 'stream'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': palette.water,
        // prettier-ignore
        'line-width': [
          'interpolate', ['exponential', 1.5], ['zoom'],
          9, ['case', matchKinds('river'), 1, 0.4],
          16, ['case', matchKinds('river'), 7, 2],
        ],
      },
    },
    {
      id: 'water',
      type: 'fill',
      'source-layer': 'water',
      filter: matchKinds('water'),
      paint: { 'fill-color': palette.water },
    },
    {
      id: 'buildings',
      type: 'fill',
      'source-layer': 'buildings',
      minzoom: 14.5,
      paint: { 'fill-color': palette.building },
    },
  ];
}

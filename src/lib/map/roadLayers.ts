import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { matchKinds, type TileLayer } from './groundLayers';
import type { MapPalette } from './palette';

interface RoadClass {
  kind: string;
  color: 'highway' | 'majorRoad' | 'mediumRoad' | 'minorRoad';
  /** Fill widths at `WIDTH_ZOOMS`. */
  widths: number[];
}

const WIDTH_ZOOMS = [5, 9, 12, 15, 18];
const CASING_WIDTHS = [0.8, 1.5, 1.8, 2.2, 3];
const LINK_WIDTH_RATIO = 0.55;

/** In drawing order, minor to major. */
const ROAD_CLASSES: RoadClass[] = [
  { kind: 'service', color: 'minorRoad', widths: [0, 0, 0.3, 2.2, 10] },
  { kind: 'minor_road', color: 'minorRoad', widths: [0, 0.2, 1.1, 5, 20] },
  { kind: 'medium_road', color: 'mediumRoad', widths: [0.2, 0.8, 2.4, 8, 26] },
  { kind: 'major_road', color: 'majorRoad', widths: [0.6, 2, 3.6, 10, 30] },
  { kind: 'highway', color: 'highway', widths: [1.2, 2.8, 4.2, 10, 30] },
];

function createWidthExpression(widths: number[], isCasing: boolean): ExpressionSpecification {
  const stops = WIDTH_ZOOMS.flatMap((zoom, index): [number, ExpressionSpecification] => {
    const width = widths[index];
    const casingWidth = isCasing ? CASING_WIDTHS[index] : 0;
    const linkWidth = width * LINK_WIDTH_RATIO;
    return [zoom, ['case', ['has', 'is_link'], linkWidth + casingWidth, width + casingWidth]];
  });
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
}

function createRoadLayer(road: RoadClass, palette: MapPalette, isCasing: boolean): TileLayer {
  return {
    id: `roads-${road.kind}${isCasing ? '-casing' : ''}`,
    type: 'line',
    'source-layer': 'roads',
    filter: matchKinds(road.kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': palette[isCasing ? (`${road.color}Casing` as const) : road.color],
      'line-width': createWidthExpression(road.widths, isCasing),
    },
  };
}

export function createRoadLayers(palette: MapPalette): TileLayer[] {
  return [
    {
      id: 'roads-track',
      type: 'line',
      'source-layer': 'roads',
      filter: matchKinds('track'),
      paint: {
        'line-color': palette.track,
        'line-dasharray': [3, 2],
        'line-width': ['interpolate', ['linear'], ['zoom'], 13, 0.7, 18, 3],
      },
    },
    {
      id: 'roads-rail',
      type: 'line',
      'source-layer': 'roads',
      filter: matchKinds('rail'),
      paint: {
        'line-color': palette.rail,
        'line-width': ['interpolate', ['linear'], ['zoom'], 10, 0.6, 18, 2.5],
      },
    },
    ...ROAD_CLASSES.map((road) => createRoadLayer(road, palette, true)),
    ...ROAD_CLASSES.map((road) => createRoadLayer(road, palette, false)),
  ];
}

import type {
  LayerSpecification,
  StyleSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { BoundingBox } from '@/lib/geo/geometry';
import type { OverlaySlot } from '@/lib/services/map';

import { createGroundLayers, type TileLayer } from './groundLayers';
import { createLabelLayers } from './labelLayers';
import {
  createBoundaryLayer,
  createOutlineLabelLayers,
  createShorelineLayers,
  OUTLINE_SOURCE_ID,
} from './outlineLayers';
import { MAP_PALETTES, type MapColorScheme } from './palette';
import { createRoadLayers } from './roadLayers';

const SERVER_TILE_SOURCE_ID = 'server';
export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const MAX_TILE_ZOOM = 14;

export interface TileSource {
  id: string;
  source: VectorSourceSpecification;
}

export interface MapStyleOptions {
  colorScheme: MapColorScheme;
  /** The base URL of the unpacked map asset archive. */
  assetsUrl: string;
  tileSources: readonly TileSource[];
}

export function createServerTileSource(apiUrl: string): TileSource {
  return {
    id: SERVER_TILE_SOURCE_ID,
    source: {
      type: 'vector',
      tiles: [`${apiUrl}/tiles/{z}/{x}/{y}`],
      maxzoom: MAX_TILE_ZOOM,
      attribution: `<a href="${OSM_COPYRIGHT_URL}">© OpenStreetMap contributors</a>`,
    },
  };
}

export function createArchiveTileSource(id: string, url: string, bounds: BoundingBox): TileSource {
  return { id, source: { type: 'vector', url, bounds, maxzoom: MAX_TILE_ZOOM } };
}

/** Returns the id of the invisible layer below which a slot's overlays are inserted. */
export function getSlotLayerId(slot: OverlaySlot): string {
  return `slot-${slot}`;
}

function createSlotLayer(slot: OverlaySlot): LayerSpecification {
  return { id: getSlotLayerId(slot), type: 'background', layout: { visibility: 'none' } };
}

/**
 * Every tile source is drawn at all times, layer by layer, so that losing the server changes
 * nothing in the style. Where sources overlap, opaque fills coincide and equal labels collide.
 */
export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  const { colorScheme, assetsUrl, tileSources } = options;
  const palette = MAP_PALETTES[colorScheme];
  const bindToSources = (layers: TileLayer[]): LayerSpecification[] =>
    layers.flatMap((layer) =>
      tileSources.map(({ id }) => ({ ...layer, id: `${layer.id}.${id}`, source: id })),
    );
  return {
    version: 8,
    glyphs: `${assetsUrl}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${assetsUrl}/sprite`,
    sources: {
      [OUTLINE_SOURCE_ID]: { type: 'geojson', data: `${assetsUrl}/outlines.json`, maxzoom: 8 },
      ...Object.fromEntries(tileSources.map(({ id, source }) => [id, source])),
    },
    layers: [
      { id: 'earth', type: 'background', paint: { 'background-color': palette.earth } },
      ...createShorelineLayers(palette),
      ...bindToSources(createGroundLayers(palette)),
      createBoundaryLayer(palette),
      ...bindToSources(createRoadLayers(palette)),
      createSlotLayer('route'),
      ...createOutlineLabelLayers(palette),
      ...bindToSources(createLabelLayers(palette, tileSources.length)),
      createSlotLayer('markers'),
      createSlotLayer('top'),
    ],
  };
}

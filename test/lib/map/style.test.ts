import { readdirSync } from 'node:fs';

import { type StyleSpecification, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { AREA_CLUSTER_LAYERS, createPinLayers } from '@/lib/campgrounds/pins';
import { createSignLayers, DESTINATION_LAYERS, LOCATION_LAYERS } from '@/lib/map/markerLayers';
import { ROUTE_LINE_LAYERS, STOP_LAYERS } from '@/lib/map/routeLayers';
import { createArchiveTileSource, createMapStyle, createServerTileSource } from '@/lib/map/style';

const SERVER_SOURCE = createServerTileSource('https://api.test');
const PACK_SOURCE = createArchiveTileSource('pack', 'pmtiles://file:///tiles', [0, 0, 1, 1]);

function createStyle(colorScheme: 'light' | 'dark' = 'light') {
  const tileSources = [PACK_SOURCE, SERVER_SOURCE];
  return createMapStyle({ colorScheme, assetsUrl: 'file:///assets', tileSources });
}

test.each(['light', 'dark'] as const)('the %s style is valid with every overlay', (scheme) => {
  const style = createStyle(scheme);
  const overlayLayers = [
    ...ROUTE_LINE_LAYERS,
    ...STOP_LAYERS,
    ...LOCATION_LAYERS,
    ...DESTINATION_LAYERS,
    ...createSignLayers('limit'),
    ...createPinLayers(scheme),
    ...AREA_CLUSTER_LAYERS,
  ].map((layer) => ({ ...layer, source: 'outlines' }));
  const layers = [...style.layers, ...overlayLayers];

  expect(validateStyleMin({ ...style, layers } as StyleSpecification)).toEqual([]);
});

test("no source's land covers another source's roads", () => {
  const sourceLayers = createStyle().layers.map((layer) =>
    'source-layer' in layer ? layer['source-layer'] : undefined,
  );

  expect(sourceLayers.lastIndexOf('landuse')).toBeLessThan(sourceLayers.indexOf('roads'));
});

test('no zoom takes town names from both the outlines and the tiles', () => {
  const findLayer = (id: string) => createStyle().layers.find((layer) => layer.id === id);

  expect(findLayer('outline-cities')?.maxzoom).toBe(8);
  expect(findLayer('places-town.server')?.minzoom).toBe(8);
});

test('a town name that a pack and the server both have cannot move aside', () => {
  const placeLayers = createStyle().layers.filter(({ id }) => id.startsWith('places-'));

  expect(JSON.stringify(placeLayers)).toContain('places-town.pack');
  expect(JSON.stringify(placeLayers)).not.toContain('text-variable-anchor');
});

test('only the tiles of the server source need the network', () => {
  const json = JSON.stringify({
    ...createStyle(),
    sources: { ...createStyle().sources, server: 0 },
  });

  expect(json).not.toMatch(/https?:/);
});

test.each(['interstate', 'us', 'state'])('the sprite has both %s shields', (network) => {
  expect(readdirSync('assets/map/sprites')).toEqual(
    expect.arrayContaining([`shield-${network}.svg`, `shield-${network}-wide.svg`]),
  );
});

import { expect, type Locator, type Page } from '@playwright/test';
import type { Feature, GeoJSON } from 'geojson';
import type { GeoJSONSource, Map as GlMap } from 'maplibre-gl';

import { getDistanceM, type LatLng } from '../../src/lib/geo/geometry';

const LONG_PRESS_DURATION_MS = 800;

/** The browser's map stand-in attaches its map to the container once the style has loaded. */
type MapContainer = HTMLElement & { glMap: GlMap };

/** Screens lower in the stack keep their maps, hidden. */
function locateMap(page: Page): Locator {
  return page.locator('.maplibregl-map:visible').last();
}

export async function waitForMapIdle(page: Page): Promise<void> {
  const isIdle = ({ glMap }: MapContainer) => Boolean(glMap?.loaded() && !glMap.isMoving());
  await expect.poll(() => locateMap(page).evaluate(isIdle)).toBe(true);
}

/** Returns the data of a `MapOverlay`, before clustering. */
export async function getOverlayFeatures(page: Page, overlayId: string): Promise<Feature[]> {
  const data: GeoJSON | undefined = await locateMap(page).evaluate(
    ({ glMap }: MapContainer, id) => glMap?.getSource<GeoJSONSource>(id)?.getData(),
    overlayId,
  );
  if (data?.type === 'FeatureCollection') return data.features;
  return data?.type === 'Feature' ? [data] : [];
}

export function hideOverlay(page: Page, overlayId: string): Promise<void> {
  return locateMap(page).evaluate(({ glMap }: MapContainer, id) => {
    for (const layerId of glMap.getLayersOrder()) {
      if (glMap.getLayer(layerId)?.source === id) {
        glMap.setLayoutProperty(layerId, 'visibility', 'none');
      }
    }
  }, overlayId);
}

/** Returns the names and route numbers that the map currently draws. */
export function getRenderedLabels(page: Page): Promise<string[]> {
  return locateMap(page).evaluate(({ glMap }: MapContainer) =>
    glMap
      .queryRenderedFeatures()
      .filter(({ layer }) => layer.type === 'symbol')
      .flatMap(({ properties }) => [properties.name, properties.shield_text, properties.label])
      .filter(Boolean),
  );
}

export function countRenderedRoads(page: Page): Promise<number> {
  return locateMap(page).evaluate(
    ({ glMap }: MapContainer) =>
      glMap
        .queryRenderedFeatures()
        .filter(({ layer, sourceLayer }) => layer.type === 'line' && sourceLayer === 'roads')
        .length,
  );
}

export async function jumpMapTo(page: Page, center: LatLng, zoom: number): Promise<void> {
  await waitForMapIdle(page);
  await locateMap(page).evaluate(({ glMap }: MapContainer, camera) => void glMap.jumpTo(camera), {
    center: { lat: center.lat, lng: center.lng },
    zoom,
  });
  await waitForMapIdle(page);
}

async function clickMapAt(page: Page, { lat, lng }: LatLng, delay: number): Promise<void> {
  await waitForMapIdle(page);
  const map = locateMap(page);
  const position = await map.evaluate(
    ({ glMap }: MapContainer, lngLat) => {
      const { x, y } = glMap.project(lngLat);
      return { x, y };
    },
    { lat, lng },
  );
  await map.click({ position, delay });
}

export function pressMapAt(page: Page, position: LatLng): Promise<void> {
  return clickMapAt(page, position, 0);
}

export function longPressMapAt(page: Page, position: LatLng): Promise<void> {
  return clickMapAt(page, position, LONG_PRESS_DURATION_MS);
}

/** Returns the vertices of the route that the map draws. */
export async function getDrawnRoute(page: Page): Promise<LatLng[]> {
  return (await getOverlayFeatures(page, 'route')).flatMap(({ geometry, properties }) =>
    geometry.type === 'LineString' && properties?.kind === 'route'
      ? geometry.coordinates.map(([lng, lat]) => ({ lat, lng }))
      : [],
  );
}

export async function measureDistanceToDrawnRoute(page: Page, position: LatLng): Promise<number> {
  await expect.poll(() => getDrawnRoute(page)).not.toEqual([]);
  return Math.min(...(await getDrawnRoute(page)).map((point) => getDistanceM(point, position)));
}

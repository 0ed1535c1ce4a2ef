import { computeOfflineRoute } from '@/lib/offlineRouting/computeOfflineRoute';
import { getTileKey } from '@/lib/offlineRouting/graph/format';
import { openRoadGraph, type RoadGraph } from '@/lib/offlineRouting/roadGraph';

import { createByteSource, drawMap, type DrawnMap, type MapOptions } from './support/drawnMap';

const VERSION_OFFSET = 4;

/** 120 km, which is many tiles. */
function drawLongRoad(options: MapOptions = {}) {
  return drawMap('A---B-b-C---D', { AB: {}, BC: {}, CD: {} }, { cellSizeM: 10_000, ...options });
}

function computeRoute(graphs: RoadGraph[], map: DrawnMap, stops: string) {
  return computeOfflineRoute(graphs, map.createRequest(stops), { routeId: 'route-id' });
}

function createSpiedSource(bytes: Uint8Array) {
  return { readBytes: jest.fn(createByteSource(bytes).readBytes) };
}

test('a road keeps its length across tile borders, in both directions', async () => {
  const map = await drawLongRoad();

  const routes = [await map.computeRoute('AD'), await map.computeRoute('DA')];

  expect(routes.map((route) => route.distanceM / 1000)).toEqual([
    expect.closeTo(120, 0),
    expect.closeTo(120, 0),
  ]);
});

test('a diagonal road crosses tile corners', async () => {
  const map = await drawMap('A\n\n\n\n    B', { AB: {} }, { cellSizeM: 5000 });

  expect([await map.computeNodes('AB'), await map.computeNodes('BA')]).toEqual(['AB', 'BA']);
});

test('two packs form one network', async () => {
  const west = await drawLongRoad({ corridor: 'AC' });
  const east = await drawLongRoad({ corridor: 'BD' });

  expect(west.listNodes(await computeRoute([west.graph, east.graph], west, 'AD'))).toBe('ABCD');
});

test('a stop outside every pack is refused', async () => {
  const map = await drawLongRoad({ corridor: 'AC' });

  await expect(map.computeRoute('AD')).rejects.toMatchObject({ reason: 'outside_packs' });
});

test('a gap between two packs is outside them', async () => {
  const west = await drawLongRoad({ corridor: 'AB' });
  const east = await drawLongRoad({ corridor: 'CD' });

  await expect(computeRoute([west.graph, east.graph], west, 'AD')).rejects.toMatchObject({
    reason: 'outside_packs',
  });
});

test('a stop over 2 km from every road is refused', async () => {
  const map = await drawMap('A---B\n\n\n  a', { AB: {} }, { cellSizeM: 1000 });

  await expect(map.computeRoute('Aa')).rejects.toMatchObject({ reason: 'outside_packs' });
});

test("the newer pack's override holds where two packs overlap", async () => {
  const older = await drawLongRoad();
  const newer = await drawLongRoad({
    overrides: [{ at: 'b', kind: 'height', limit_m: 3, road_name: 'BC' }],
  });

  await expect(computeRoute([older.graph, newer.graph], older, 'AD')).rejects.toMatchObject({
    reason: 'no_safe_route',
  });
});

test('older road data does not overrule a restriction in newer data', async () => {
  const older = await drawLongRoad({ regionVersion: 'older' });
  const newer = await drawLongRoad({
    overrides: [{ at: 'b', kind: 'height', limit_m: 3, road_name: 'BC' }],
    regionVersion: 'newer',
  });

  await expect(computeRoute([older.graph, newer.graph], older, 'AD')).rejects.toMatchObject({
    reason: 'no_safe_route',
  });
});

test('older road data serves where the newer pack does not reach', async () => {
  const older = await drawLongRoad({ regionVersion: 'older' });
  const newer = await drawLongRoad({ regionVersion: 'newer', corridor: 'AB' });

  expect(older.listNodes(await computeRoute([newer.graph, older.graph], older, 'CD'))).toBe('CD');
});

test('a route on older road data honours the limits of a newer pack that it passes', async () => {
  const older = await drawLongRoad({ regionVersion: 'older' });
  const newer = await drawLongRoad({
    overrides: [{ at: 'b', kind: 'height', limit_m: 3, road_name: 'BC' }],
    regionVersion: 'newer',
    corridor: 'BC',
  });

  await expect(computeRoute([older.graph, newer.graph], older, 'AD')).rejects.toMatchObject({
    reason: 'no_safe_route',
    limitingRestrictions: [{ limitM: 3 }],
  });
});

test('a short route reads only the tiles around it', async () => {
  const map = await drawMap(`AB${'-'.repeat(400)}C`, { ABC: {} }, { cellSizeM: 1000 });
  const source = createSpiedSource(map.bytes);

  await computeRoute([await openRoadGraph(source)], map, 'AB');

  const readBytes = source.readBytes.mock.calls.reduce((total, [, length]) => total + length, 0);
  expect(readBytes).toBeLessThan(map.bytes.length / 2);
});

test('the cache keeps a tile until newer ones exceed its capacity', async () => {
  const map = await drawLongRoad();
  const [firstKey, secondKey] = [map.positions.A, map.positions.D].map(getTileKey);
  const firstTile = await map.graph.loadTile(firstKey);
  const graph = await openRoadGraph(createByteSource(map.bytes), firstTile!.sizeBytes);
  const cachedTile = await graph.loadTile(firstKey);

  expect(await graph.loadTile(firstKey)).toBe(cachedTile);
  await graph.loadTile(secondKey);
  expect(await graph.loadTile(firstKey)).not.toBe(cachedTile);
});

test('bytes at an odd offset of their buffer are read', async () => {
  const map = await drawLongRoad();
  const graph = await openRoadGraph(createByteSource(Uint8Array.of(0, ...map.bytes).subarray(1)));

  expect(map.listNodes(await computeRoute([graph], map, 'AD'))).toBe('ABCD');
});

test('a graph of a newer format is refused', async () => {
  const { bytes } = await drawLongRoad();
  bytes[VERSION_OFFSET] += 1;

  await expect(openRoadGraph(createByteSource(bytes))).rejects.toThrow('has format 2');
});

test('a file that is no road graph is refused', async () => {
  const bytes = Buffer.from('<html>Welcome to the campground Wi-Fi</html>');

  await expect(openRoadGraph(createByteSource(bytes))).rejects.toThrow('does not start with');
});

test('a truncated graph fails instead of giving a route', async () => {
  const map = await drawLongRoad();
  const graph = await openRoadGraph(createByteSource(map.bytes.subarray(0, -10)));

  await expect(computeRoute([graph], map, 'AD')).rejects.toThrow(/^Read \d+ of \d+ bytes/);
});

test('an aborted request rejects', async () => {
  const map = await drawLongRoad();

  await expect(map.computeRoute('AD', {}, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test('a slow search lets timers run before it finishes', async () => {
  const map = await drawLongRoad();
  let nowMs = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await map.computeRoute('AD');

  clock.mockRestore();
  expect(onTimer).toHaveBeenCalled();
});

/** An island is a group of roads that no car can leave or enter, such as a yard behind bollards. */
import type { LatLng } from '@/lib/geo/geometry';

import { NodeKind, ROAD_CLASS_MASK, TERTIARY } from './format';
import type { RoadNetwork } from './roadNetwork';
import type { RoadTile } from './roadTile';
import { type EdgePosition, snapStop } from './snapping';

type StopRole = 'origin' | 'destination';

interface TileEdge {
  tile: RoadTile;
  edge: number;
}

/** Reaching either amount of road proves a connection. Each direction of a road counts. */
const MIN_MAJOR_EDGE_COUNT = 30;
const MIN_LENGTH_M = 50_000;
const MAX_SKIPPED_ISLAND_COUNT = 20;

/** Like `snapStop`, but passes over islands. Returns nothing if no other road is near. */
export async function snapOutsideIslands(
  network: RoadNetwork,
  stop: LatLng,
  role: StopRole,
  headingDeg?: number,
): Promise<EdgePosition[]> {
  const islandEdgeIds = new Set<number>();
  for (let attempt = 0; attempt <= MAX_SKIPPED_ISLAND_COUNT; attempt++) {
    const positions = await snapStop(network, stop, headingDeg, islandEdgeIds);
    const island = positions.length > 0 && (await findIsland(network, positions, role));
    if (!island) return positions;
    island.forEach((edgeId) => islandEdgeIds.add(edgeId));
  }
  return [];
}

/** The ids of the forward edges of the island on which `starts` lie, or null if there is none. */
async function findIsland(
  network: RoadNetwork,
  starts: TileEdge[],
  role: StopRole,
): Promise<number[] | null> {
  // From a destination the search runs against the direction of travel.
  const reversal = role === 'origin' ? 0 : 1;
  const reached: TileEdge[] = [];
  const reachedIds = new Set<number>();
  const reachEdge = (tile: RoadTile, edge: number) => {
    if (reachedIds.has(tile.getEdgeId(edge)) || !tile.isDrivable(edge ^ reversal)) return;
    reachedIds.add(tile.getEdgeId(edge));
    reached.push({ tile, edge });
  };
  starts.forEach(({ tile, edge }) => reachEdge(tile, edge ^ reversal));

  let lengthM = 0;
  let majorEdgeCount = 0;
  for (const { tile, edge } of reached) {
    lengthM += tile.lengthsM[edge >> 1];
    if ((tile.flags[edge >> 1] & ROAD_CLASS_MASK) <= TERTIARY) majorEdgeCount++;
    if (majorEdgeCount >= MIN_MAJOR_EDGE_COUNT || lengthM >= MIN_LENGTH_M) return null;
    const node = tile.startNodes[edge ^ 1];
    if (tile.isBorderNode(node)) {
      const nextTile = await network.loadTile(tile.borderTileKeys[node]);
      if (!nextTile) return null;
      reachEdge(nextTile, tile.borderEdges[node]);
    } else if (tile.nodeKinds[node] !== NodeKind.blocked) {
      for (const exit of tile.getExits(node)) {
        const [from, to] = role === 'origin' ? [edge, exit] : [exit ^ 1, edge ^ 1];
        if (!isTurnForbidden(tile, from, to)) reachEdge(tile, exit);
      }
    }
  }
  return reached.map(({ tile, edge }) => tile.getEdgeId(edge & ~1));
}

function isTurnForbidden(tile: RoadTile, fromEdge: number, toEdge: number): boolean {
  const sequences = tile.forbiddenTurns.get(fromEdge) ?? [];
  return sequences.some(
    (sequence) => sequence.length === 1 && sequence[0] === tile.getEdgeId(toEdge),
  );
}

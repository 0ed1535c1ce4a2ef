import type { LatLng } from '@/lib/geo/geometry';

import type { RoadGraph } from '../roadGraph';
import { getTileKey } from './format';
import type { RoadTile } from './roadTile';

const YIELD_INTERVAL_MS = 40;

/**
 * The graphs of one region version as a single network, for the length of one request.
 * A tile comes from the newest graph that covers it, which has the latest overrides.
 */
export class RoadNetwork {
  private readonly tiles = new Map<number, RoadTile | null>();
  private nextYieldMs = Date.now() + YIELD_INTERVAL_MS;

  constructor(
    private readonly graphs: RoadGraph[],
    private readonly signal?: AbortSignal,
  ) {}

  get roadDataDate(): string {
    return this.graphs[0].metadata.roadDataDate;
  }

  coversPosition(position: LatLng): boolean {
    return this.coversTile(getTileKey(position));
  }

  coversTile(key: number): boolean {
    return this.graphs.some((graph) => graph.coversTile(key));
  }

  /** Undefined until `loadTile` has resolved for `key`. Null if there is no such tile. */
  getLoadedTile(key: number): RoadTile | null | undefined {
    return this.tiles.get(key);
  }

  async loadTile(key: number): Promise<RoadTile | null> {
    let tile = this.tiles.get(key);
    if (tile === undefined) {
      tile = (await this.graphs.find((graph) => graph.coversTile(key))?.loadTile(key)) ?? null;
      this.tiles.set(key, tile);
    }
    return tile;
  }

  /** Lets the UI run if it has waited long enough, and rejects once the request is aborted. */
  async yieldIfDue(): Promise<void> {
    if (Date.now() >= this.nextYieldMs) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.nextYieldMs = Date.now() + YIELD_INTERVAL_MS;
    }
    if (this.signal?.aborted) {
      throw Object.assign(new Error('The route request was aborted.'), { name: 'AbortError' });
    }
  }
}

/** One network per region version, newest first. */
export function createRoadNetworks(
  graphs: readonly RoadGraph[],
  signal?: AbortSignal,
): RoadNetwork[] {
  const newestFirst = [...graphs].sort(
    (first, second) => second.metadata.builtAtMs - first.metadata.builtAtMs,
  );
  const versions = new Set(newestFirst.map((graph) => graph.metadata.regionVersion));
  return [...versions].map((version) => {
    const versionGraphs = newestFirst.filter((graph) => graph.metadata.regionVersion === version);
    return new RoadNetwork(versionGraphs, signal);
  });
}

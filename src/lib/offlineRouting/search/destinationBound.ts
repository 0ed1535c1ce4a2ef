/**
 * A lower bound on the cost that remains after an edge, beyond the straight line at top speed.
 *
 * A destination at the end of a dirt road costs a penalty that the straight line knows nothing of,
 * and A* would settle the whole pack before paying it. A short search backward from the
 * destination finds that excess first (Kaindl and Kainz's "add method").
 */
import FlatQueue from 'flatqueue';

import { ROAD_CLASS_MASK, TERTIARY } from '../graph/format';
import type { RoadNetwork } from '../graph/roadNetwork';
import type { RoadTile } from '../graph/roadTile';
import type { EdgePosition } from '../graph/snapping';
import { type Costing, type Stretch, TOP_SPEED_MPS, U_TURN_PENALTY_S } from './costing';
import type { NodeDistance } from './nodeDistance';
import { getFlags } from './pathStep';
import { mayReverseAt, NODE_PENALTIES_S } from './turns';

/** The search has left the destination's access roads once it has settled this much major road. */
const MAJOR_ROAD_LENGTH_M = 25_000;
const MAX_SETTLED_EDGE_COUNT = 20_000;
const YIELD_CHECK_INTERVAL = 256;

export interface DestinationBound {
  excessByEdgeId: Map<number, number>;
  /** For every other edge. Infinite if none of them leads to the destination. */
  outerExcess: number;
  reachedPackBorder: boolean;
}

export const ZERO_BOUND: DestinationBound = {
  excessByEdgeId: new Map(),
  outerExcess: 0,
  reachedPackBorder: false,
};

interface BackwardStep extends Stretch {
  /** From the start of the stretch to the destination. */
  cost: number;
}

export async function computeDestinationBound(
  network: RoadNetwork,
  costing: Costing,
  destinations: EdgePosition[],
  getDistanceM: NodeDistance,
): Promise<DestinationBound> {
  const queue = new FlatQueue<BackwardStep>();
  const excessByEdgeId = new Map<number, number>();
  let reachedPackBorder = false;

  const pushEdge = (tile: RoadTile, edge: number, next: BackwardStep, turnCost: number) => {
    if (!tile.isDrivable(edge) || excessByEdgeId.has(tile.getEdgeId(edge))) return;
    const step = { tile, edge, startM: 0, endM: tile.lengthsM[edge >> 1], zones: 0, cost: 0 };
    const edgeCost = costing.evaluateStretch(step, false);
    const costAfter = next.cost + turnCost + costing.getZoneExitPenaltyS(step.zones & ~next.zones);
    step.cost = costAfter + edgeCost;
    const excess = costAfter - getDistanceM(tile, tile.startNodes[edge ^ 1]) / TOP_SPEED_MPS;
    if (step.cost < Infinity) queue.push(step, excess);
  };

  const pushPredecessors = async (step: BackwardStep) => {
    const { tile } = step;
    const node = tile.startNodes[step.edge];
    if (tile.isBorderNode(node)) {
      const nextTile = await network.loadTile(tile.borderTileKeys[node]);
      if (nextTile) pushEdge(nextTile, tile.borderEdges[node] ^ 1, step, 0);
      else reachedPackBorder = true;
      return;
    }
    for (let index = tile.exitOffsets[node]; index < tile.exitOffsets[node + 1]; index++) {
      const exit = tile.exits[index];
      if (exit !== step.edge)
        pushEdge(tile, exit ^ 1, step, NODE_PENALTIES_S[tile.nodeKinds[node]]);
      else if (mayReverseAt(tile, node)) pushEdge(tile, exit ^ 1, step, U_TURN_PENALTY_S);
    }
  };

  for (const { tile, edge, offsetM } of destinations) {
    const step = { tile, edge, startM: 0, endM: offsetM, zones: 0, cost: 0 };
    step.cost = costing.evaluateStretch(step, false);
    await pushPredecessors(step);
  }

  let majorRoadLengthM = 0;
  while (majorRoadLengthM < MAJOR_ROAD_LENGTH_M && excessByEdgeId.size < MAX_SETTLED_EDGE_COUNT) {
    const excess = queue.peekValue();
    const step = queue.pop();
    if (excess === undefined || !step) break;
    const edgeId = step.tile.getEdgeId(step.edge);
    if (excessByEdgeId.has(edgeId)) continue;
    excessByEdgeId.set(edgeId, excess);
    if (step.zones === 0 && (getFlags(step) & ROAD_CLASS_MASK) <= TERTIARY) {
      majorRoadLengthM += step.endM;
    }
    if (excessByEdgeId.size % YIELD_CHECK_INTERVAL === 0) await network.yieldIfDue();
    await pushPredecessors(step);
  }
  return { excessByEdgeId, outerExcess: queue.peekValue() ?? Infinity, reachedPackBorder };
}

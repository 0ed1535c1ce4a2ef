/** Edge-based A* from the origin's edges to the destination's, or to the route ahead. */
import FlatQueue from 'flatqueue';

import { RESIDENTIAL, ROAD_CLASS_MASK } from '../graph/format';
import type { RoadNetwork } from '../graph/roadNetwork';
import type { RoadTile } from '../graph/roadTile';
import { type EdgePosition, isAgainstHeading, NODE_RADIUS_M } from '../graph/snapping';
import {
  CLOSED_ZONE,
  type Costing,
  EXEMPTION_ZONE,
  ORIGIN_ZONES,
  TOP_SPEED_MPS,
  U_TURN_PENALTY_S,
} from './costing';
import { computeDestinationBound, type DestinationBound, ZERO_BOUND } from './destinationBound';
import { createNodeDistance, type NodeDistance } from './nodeDistance';
import type { Path, PathQuery, RouteJoin } from './pathQuery';
import { getExitedZones, getFlags, type PathStep } from './pathStep';
import {
  advanceTurnRestrictions,
  getTurnDurationS,
  isUTurn,
  mayReverseAt,
  NODE_DURATIONS_S,
  NODE_PENALTIES_S,
} from './turns';

/** Farther than this from both stops, a minor road is the last resort and an exemption void. */
const STOP_VICINITY_M = 8000;
const REMOTE_MINOR_ROAD_PENALTY_S = 3600;
/** Turning round at the next junction is safer than where the vehicle stands. */
const ON_THE_SPOT_PENALTY_S = 600;
/** The first meeting with the route ahead is not always the best, so the search goes on a little. */
const EXTRA_STEP_COUNT_AFTER_JOIN = 40;
const YIELD_CHECK_INTERVAL = 256;

export class PathSearch {
  /** True if a road led out of every pack. */
  reachedPackBorder = false;
  /** False if the search never got off the closed road on which it started. */
  reachedOpenRoad = false;

  private readonly queue = new FlatQueue<PathStep>();
  private readonly bestCostsByTile = new Map<RoadTile, Float64Array>();
  private readonly getDistanceToOriginM: NodeDistance;
  private readonly getDistanceToDestinationM: NodeDistance;
  private bound: DestinationBound = ZERO_BOUND;
  private destinationZones = 0;
  private bestPath: Path | null = null;
  private stepCount = 0;
  private maxStepCount = Infinity;

  constructor(
    private readonly network: RoadNetwork,
    private readonly costing: Costing,
    private readonly query: PathQuery,
    private readonly maxDurationS = Infinity,
  ) {
    this.getDistanceToOriginM = createNodeDistance(query.origin);
    this.getDistanceToDestinationM = createNodeDistance(query.destination);
  }

  async findPath(): Promise<Path | null> {
    await this.prepareDestination();
    this.query.origins.forEach((origin) => this.pushOrigin(origin));
    for (let step = this.popStep(); step; step = this.popStep()) {
      if (this.stepCount % YIELD_CHECK_INTERVAL === 0) await this.network.yieldIfDue();
      if (this.query.findJoin && this.joinRouteAhead(step, this.query.findJoin)) continue;
      const { tile } = step;
      const node = tile.startNodes[step.edge ^ 1];
      const { isJoinOnly } = this.query;
      if (isJoinOnly && this.getDistanceToDestinationM(tile, node) < STOP_VICINITY_M) return null;
      if (!tile.isBorderNode(node)) {
        this.expandNode(step, node);
        continue;
      }
      const key = tile.borderTileKeys[node];
      const nextTile = this.network.getLoadedTile(key) ?? (await this.network.loadTile(key));
      if (nextTile) this.pushEdge(step, nextTile, tile.borderEdges[node], 0, 0, false);
      else this.reachedPackBorder = true;
    }
    return this.bestPath;
  }

  private async prepareDestination(): Promise<void> {
    const { network, costing, query } = this;
    for (const { tile, edge, offsetM } of query.destinations) {
      const stretch = { tile, edge, startM: 0, endM: offsetM, zones: 0 };
      costing.evaluateStretch(stretch, false);
      this.destinationZones |= stretch.zones;
    }
    if (query.findJoin) return;
    const getDistanceM = this.getDistanceToDestinationM;
    this.bound = await computeDestinationBound(network, costing, query.destinations, getDistanceM);
    this.reachedPackBorder = this.bound.reachedPackBorder;
  }

  private popStep(): PathStep | null {
    while (this.stepCount < this.maxStepCount) {
      const estimate = this.queue.peekValue();
      const step = this.queue.pop();
      if (!step || (this.bestPath && this.bestPath.cost <= (estimate ?? 0))) break;
      if (step.pendingTurns || step.cost <= this.getBestCosts(step.tile)[step.edge]) {
        this.stepCount++;
        return step;
      }
    }
    return null;
  }

  private getBestCosts(tile: RoadTile): Float64Array {
    let costs = this.bestCostsByTile.get(tile);
    if (!costs) {
      costs = new Float64Array(tile.startNodes.length).fill(Infinity);
      this.bestCostsByTile.set(tile, costs);
    }
    return costs;
  }

  private pushOrigin(origin: EdgePosition): void {
    const { tile, edge, offsetM } = origin;
    const isReversal = isAgainstHeading(origin.bearingDeg, this.query.headingDeg);
    this.pushStep({
      tile,
      edge,
      startM: offsetM,
      endM: tile.lengthsM[edge >> 1],
      zones: 0,
      previous: null,
      cost: isReversal ? U_TURN_PENALTY_S + ON_THE_SPOT_PENALTY_S : 0,
      durationS: isReversal ? getTurnDurationS(180, true) : 0,
      originZones: ORIGIN_ZONES | (this.query.startsOnClosedRoad ? CLOSED_ZONE : 0),
      pendingTurns: null,
      isUTurn: isReversal,
    });
  }

  private expandNode(step: PathStep, node: number): void {
    const { tile } = step;
    const firstIndex = tile.exitOffsets[node];
    const endIndex = tile.exitOffsets[node + 1];
    const isJunction = endIndex - firstIndex > 2;
    const nodeKind = tile.nodeKinds[node];
    const isAtOrigin = !step.previous && step.endM - step.startM <= NODE_RADIUS_M;
    for (let index = firstIndex; index < endIndex; index++) {
      const edge = tile.exits[index];
      if (!tile.isDrivable(edge)) continue;
      if (edge === (step.edge ^ 1) && !mayReverseAt(tile, node)) continue;
      const angleDeg = tile.getTurnAngleDeg(step.edge, edge);
      const isReversal =
        isUTurn(step, edge, angleDeg) ||
        (isAtOrigin && isAgainstHeading(tile.getStartBearingDeg(edge), this.query.headingDeg));
      const turnS = isJunction || isReversal ? getTurnDurationS(angleDeg, isReversal) : 0;
      let penaltyS = NODE_PENALTIES_S[nodeKind] + (isReversal ? U_TURN_PENALTY_S : 0);
      if (this.entersRemoteMinorRoad(step, edge, node)) penaltyS += REMOTE_MINOR_ROAD_PENALTY_S;
      this.pushEdge(step, tile, edge, turnS + NODE_DURATIONS_S[nodeKind], penaltyS, isReversal);
    }
  }

  private entersRemoteMinorRoad(step: PathStep, edge: number, node: number): boolean {
    const { tile } = step;
    return (
      (tile.flags[edge >> 1] & ROAD_CLASS_MASK) >= RESIDENTIAL &&
      (getFlags(step) & ROAD_CLASS_MASK) < RESIDENTIAL &&
      !this.isNearStop(tile, node) &&
      !this.bound.excessByEdgeId.has(tile.getEdgeId(edge))
    );
  }

  private isNearStop(tile: RoadTile, node: number): boolean {
    return (
      this.getDistanceToOriginM(tile, node) < STOP_VICINITY_M ||
      this.getDistanceToDestinationM(tile, node) < STOP_VICINITY_M
    );
  }

  private pushEdge(
    previous: PathStep,
    tile: RoadTile,
    edge: number,
    turnS: number,
    penaltyS: number,
    isReversal: boolean,
  ): void {
    const pendingTurns = advanceTurnRestrictions(previous, tile.getEdgeId(edge));
    if (pendingTurns === 'forbidden') return;
    this.pushStep({
      tile,
      edge,
      startM: 0,
      endM: tile.lengthsM[edge >> 1],
      zones: 0,
      previous,
      cost: previous.cost + turnS + penaltyS,
      durationS: previous.durationS + turnS,
      originZones: previous.originZones,
      pendingTurns,
      isUTurn: isReversal,
    });
  }

  /** Takes a step whose cost and duration are those at its start. */
  private pushStep(step: PathStep): void {
    const { tile, edge } = step;
    for (const destination of this.query.destinations) {
      if (destination.edge === edge && destination.tile === tile) {
        this.reachDestination(step, destination.offsetM);
      }
    }
    this.driveStep(step);
    this.reachedOpenRoad ||= step.cost < Infinity && !(step.zones & CLOSED_ZONE);
    const bestCosts = this.getBestCosts(tile);
    // A step inside a turn restriction is a state of its own, and must not displace a free one.
    if (!step.pendingTurns) {
      if (step.cost >= bestCosts[edge]) return;
      bestCosts[edge] = step.cost;
    }
    const straightS =
      this.getDistanceToDestinationM(tile, tile.startNodes[edge ^ 1]) / TOP_SPEED_MPS;
    const estimate = step.cost + straightS + this.estimateExcess(step);
    if (estimate < Infinity && step.durationS + straightS <= this.maxDurationS) {
      this.queue.push(step, estimate);
    }
  }

  /** Adds the cost and duration of the step's own stretch. */
  private driveStep(step: PathStep): void {
    const { tile, edge } = step;
    step.cost += this.costing.evaluateStretch(step, (step.originZones & CLOSED_ZONE) !== 0);
    step.durationS += ((step.endM - step.startM) * 3.6) / tile.speedsKph[edge >> 1];
    step.originZones &= step.zones;
    const exitedZones = getExitedZones(step);
    if (exitedZones === 0) return;
    const isExemptionVoid =
      exitedZones & EXEMPTION_ZONE &&
      !this.costing.options.crossesClosures &&
      !this.isNearStop(tile, tile.startNodes[edge]);
    step.cost += isExemptionVoid ? Infinity : this.costing.getZoneExitPenaltyS(exitedZones);
  }

  private estimateExcess(step: PathStep): number {
    // The bound holds for whole edges, and charges for leaving any zone.
    if (!step.previous || step.originZones !== 0) return 0;
    const excess = this.bound.excessByEdgeId.get(step.tile.getEdgeId(step.edge));
    if (excess !== undefined) return excess;
    const zonesToLeave = step.zones & ~this.destinationZones;
    const { outerExcess } = this.bound;
    return zonesToLeave
      ? Math.max(outerExcess, this.costing.getZoneExitPenaltyS(zonesToLeave))
      : outerExcess;
  }

  private reachDestination(step: PathStep, offsetM: number): void {
    if (offsetM < step.startM) return;
    const lastStep = { ...step, endM: offsetM };
    this.driveStep(lastStep);
    if (lastStep.zones & CLOSED_ZONE) return;
    this.offerPath({ lastStep, join: null, cost: lastStep.cost, durationS: lastStep.durationS });
  }

  /** Returns true if `step` drives an edge of the route ahead. */
  private joinRouteAhead(step: PathStep, findJoin: (step: PathStep) => RouteJoin | null): boolean {
    const join =
      step.pendingTurns || step.zones & (CLOSED_ZONE | EXEMPTION_ZONE) ? null : findJoin(step);
    if (!join) return false;
    const zonesToLeave = step.zones & ~step.originZones & ~this.destinationZones;
    this.offerPath({
      lastStep: step,
      join,
      cost: step.cost + join.remainingDurationS + this.costing.getZoneExitPenaltyS(zonesToLeave),
      durationS: step.durationS + join.remainingDurationS,
    });
    if (this.maxStepCount === Infinity && zonesToLeave === 0) {
      this.maxStepCount = 2 * this.stepCount + EXTRA_STEP_COUNT_AFTER_JOIN;
    }
    return zonesToLeave === 0;
  }

  private offerPath(path: Path): void {
    const isBetter = path.cost < (this.bestPath?.cost ?? Infinity);
    if (isBetter && path.durationS <= this.maxDurationS) this.bestPath = path;
  }
}

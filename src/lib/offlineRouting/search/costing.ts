/**
 * What one request may drive, and at what cost. Costs are seconds.
 *
 * A closed road costs infinity. What an RV should do only when it has no choice costs a penalty
 * that no detour reaches, and the penalties' sizes rank those rules.
 */
import type { LatLng } from '@/lib/geo/geometry';

import {
  DEAD_END,
  DRIVEWAY,
  FERRY,
  getTileKey,
  LOCAL_ACCESS,
  MOTORWAY,
  RESIDENTIAL,
  ROAD_CLASS_MASK,
  TOLL,
  UNPAVED,
} from '../graph/format';
import type { RoadTile } from '../graph/roadTile';
import { snapWithinTile } from '../graph/snapping';
import { appendToGroup, type RestrictionSpan } from '../graph/tileRestrictions';
import { getRestrictionEffect, isClosingRestriction } from '../restrictions';
import type { Restriction, RouteRequest } from '../types';

export const TOP_SPEED_MPS = 105 / 3.6;

export const DEAD_END_TURN_PENALTY_S = 1e6;
export const U_TURN_PENALTY_S = 2e6;
const UNPAVED_PENALTY_S = 1e7;
const LOCAL_ACCESS_PENALTY_S = 1e8;
const EXEMPTION_PENALTY_S = 1e9;
const CLOSURE_PENALTY_S = 1e10;
const DISCOURAGED_PENALTY_S = 600;

const MINOR_ROAD_FACTOR = 2;
const UNPAVED_FACTOR = 3;
const AVOIDED_PENALTY_S_PER_M = 1;
const CLOSED_ROAD_EXIT_PENALTY_S_PER_M = 1e5;

/**
 * Zones are kinds of road that are only for reaching or leaving a stop. A path pays for leaving
 * one, unless it has been in that zone since its origin. The first four are edge flags.
 */
const FLAG_ZONES = UNPAVED | LOCAL_ACCESS | DEAD_END | DRIVEWAY;
const TRUCK_RULE_ZONE = 1 << 16;
export const EXEMPTION_ZONE = 1 << 17;
export const CLOSED_ZONE = 1 << 18;
export const ORIGIN_ZONES = FLAG_ZONES | TRUCK_RULE_ZONE | EXEMPTION_ZONE;

/** A part of a directed edge. `Costing.evaluateStretch` sets its `zones`. */
export interface Stretch {
  tile: RoadTile;
  edge: number;
  startM: number;
  endM: number;
  zones: number;
}

/** A point that closes its road: for a `restriction` that only the current route knows, or by request. */
export interface Exclusion extends LatLng {
  headingDeg?: number | null;
  restriction?: Restriction;
}

export interface ActiveSpan extends Omit<RestrictionSpan, 'restriction'> {
  /** Absent for an excluded point. */
  restriction?: Restriction;
  isClosed: boolean;
}

export interface CostingOptions {
  avoidsPasses?: boolean;
  /** For a leg that cannot keep dirt roads to its ends: their length counts, not their number. */
  alternatesSurfaces?: boolean;
  /** Only to name the limiting restrictions. Such a path is never a route. */
  crossesClosures?: boolean;
  /** Only to name what a route avoids. Such a path is never a route either. */
  ignoresClosures?: boolean;
}

export class Costing {
  private readonly spansByTile = new Map<RoadTile, Map<number, ActiveSpan[]>>();
  private readonly avoidedFlags: number;
  private readonly avoidsHighways: boolean;

  constructor(
    readonly request: RouteRequest,
    private readonly exclusions: Exclusion[],
    readonly options: CostingOptions = {},
  ) {
    const avoided = request.avoidRoadTypes ?? [];
    this.avoidedFlags =
      (avoided.includes('tolls') ? TOLL : 0) | (avoided.includes('ferries') ? FERRY : 0);
    this.avoidsHighways = avoided.includes('highways');
  }

  withOptions(options: CostingOptions): Costing {
    return new Costing(this.request, this.exclusions, { ...this.options, ...options });
  }

  getZoneExitPenaltyS(zones: number): number {
    return (
      (zones & EXEMPTION_ZONE ? EXEMPTION_PENALTY_S : 0) +
      (zones & LOCAL_ACCESS ? LOCAL_ACCESS_PENALTY_S : 0) +
      (zones & UNPAVED && !this.options.alternatesSurfaces ? UNPAVED_PENALTY_S : 0) +
      (zones & DEAD_END ? DEAD_END_TURN_PENALTY_S : 0) +
      (zones & (UNPAVED | DRIVEWAY | TRUCK_RULE_ZONE) ? DISCOURAGED_PENALTY_S : 0)
    );
  }

  /**
   * Returns the cost of driving `stretch`, and sets its zones.
   * `mayExitClosure` is true for a driver who started on a closed road and is still on one.
   */
  evaluateStretch(stretch: Stretch, mayExitClosure: boolean): number {
    const { tile, edge } = stretch;
    const flags = tile.flags[edge >> 1];
    const roadClass = flags & ROAD_CLASS_MASK;
    const lengthM = stretch.endM - stretch.startM;
    let cost = (lengthM * 3.6) / tile.speedsKph[edge >> 1];
    if (flags & UNPAVED) cost *= UNPAVED_FACTOR;
    else if (roadClass >= RESIDENTIAL) cost *= MINOR_ROAD_FACTOR;
    if (flags & this.avoidedFlags || (this.avoidsHighways && roadClass === MOTORWAY)) {
      cost += (lengthM + DISCOURAGED_PENALTY_S) * AVOIDED_PENALTY_S_PER_M;
    }
    stretch.zones = flags & FLAG_ZONES;

    const spans = this.getActiveSpans(tile).get(edge);
    if (spans) {
      for (const span of spans) {
        if (overlapsStretch(span, stretch))
          cost += this.evaluateSpan(span, stretch, mayExitClosure);
      }
    }
    return cost;
  }

  /** The restrictions and exclusions on `stretch` that affect the vehicle. */
  findSpans(stretch: Omit<Stretch, 'zones'>): ActiveSpan[] {
    const spans = this.getActiveSpans(stretch.tile).get(stretch.edge) ?? [];
    return spans.filter((span) => overlapsStretch(span, stretch));
  }

  findRestrictions(stretches: Stretch[]): Restriction[] {
    return stretches
      .flatMap((stretch) => this.findSpans(stretch))
      .flatMap(({ restriction }) => restriction ?? []);
  }

  isClosed(stretch: Omit<Stretch, 'zones'>): boolean {
    return this.findSpans(stretch).some((span) => span.isClosed);
  }

  private evaluateSpan(span: ActiveSpan, stretch: Stretch, mayExitClosure: boolean): number {
    const { restriction } = span;
    if (!restriction) return Infinity;
    if (this.options.ignoresClosures && isClosingRestriction(restriction)) return 0;
    if (span.isClosed) {
      const isExit =
        mayExitClosure &&
        !span.isPoint &&
        span.startM <= stretch.startM &&
        !isPhysicalBarrier(restriction);
      if (!isExit) return this.options.crossesClosures ? CLOSURE_PENALTY_S : Infinity;
      stretch.zones |= CLOSED_ZONE;
      return (stretch.endM - stretch.startM) * CLOSED_ROAD_EXIT_PENALTY_S_PER_M;
    }
    switch (restriction.kind) {
      case 'hazardousPass': {
        const overlapM = Math.min(span.endM, stretch.endM) - Math.max(span.startM, stretch.startM);
        return this.options.avoidsPasses ? overlapM * AVOIDED_PENALTY_S_PER_M : 0;
      }
      case 'truckBan':
      case 'truckWeight':
        stretch.zones |= TRUCK_RULE_ZONE;
        return 0;
      case 'hazmat':
      case 'unknownLimit':
        return 0;
      default:
        stretch.zones |= EXEMPTION_ZONE;
        return 0;
    }
  }

  private getActiveSpans(tile: RoadTile): Map<number, ActiveSpan[]> {
    let spansByEdge = this.spansByTile.get(tile);
    if (!spansByEdge) {
      spansByEdge = this.selectActiveSpans(tile);
      this.spansByTile.set(tile, spansByEdge);
    }
    return spansByEdge;
  }

  private selectActiveSpans(tile: RoadTile): Map<number, ActiveSpan[]> {
    const spansByEdge = new Map<number, ActiveSpan[]>();
    for (const [edge, spans] of tile.restrictions.spansByEdge) {
      for (const { restriction, isPoint, startM, endM } of spans) {
        const effect = getRestrictionEffect(restriction, this.request);
        if (effect === 'none') continue;
        const isClosed = effect === 'closed' && !restriction.destinationOnly;
        appendToGroup(spansByEdge, edge, { restriction, isPoint, startM, endM, isClosed });
      }
    }
    for (const exclusion of this.exclusions) {
      if (getTileKey(exclusion) !== tile.key) continue;
      const { restriction, headingDeg } = exclusion;
      for (const { edge, offsetM } of snapWithinTile(tile, exclusion, headingDeg ?? undefined)) {
        const span = { restriction, isPoint: true, startM: offsetM, endM: offsetM, isClosed: true };
        appendToGroup(spansByEdge, edge, span);
      }
    }
    return spansByEdge;
  }
}

export function overlapsStretch(
  span: Pick<RestrictionSpan, 'startM' | 'endM'>,
  stretch: Pick<Stretch, 'startM' | 'endM'>,
): boolean {
  return span.startM <= stretch.endM && span.endM >= stretch.startM;
}

/** True for what can damage the vehicle or collapse under it, whatever the law allows. */
function isPhysicalBarrier({ kind, structure }: Restriction): boolean {
  return kind === 'height' || kind === 'width' || (kind === 'weight' && structure === 'bridge');
}

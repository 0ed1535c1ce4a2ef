import { getTurnAngleDeg, type LatLng } from '@/lib/geo/geometry';

import type { LaneDirection } from '../types';
import {
  BACKWARD,
  type Column,
  ColumnReader,
  DEGREES_PER_HEADING_UNIT,
  EDGE_IDS_PER_TILE,
  FORWARD,
  parseJsonColumn,
  TILE_COLUMN_COUNT,
  TILE_SIZE_UNITS,
  UNITS_PER_DEGREE,
} from './format';
import { appendToGroup, readTileRestrictions, type TileRestrictions } from './tileRestrictions';

/** Pairs hold the forward value, then the backward value. */
export interface RoadSigns {
  name?: string;
  refs?: string[];
  exit?: string;
  toward?: string[];
  limitsKph?: (number | null)[];
  lanes?: (LaneDirection[][] | null)[];
}

/**
 * One tile of the road graph, as views of its bytes.
 *
 * An `edge` is always directed: it is twice the row in the edge columns, plus one if it runs
 * against the road's node order. `edge ^ 1` is the opposite direction, and `edge >> 1` the row.
 */
export class RoadTile {
  readonly sizeBytes: number;
  readonly originX: number;
  readonly originY: number;

  readonly nodeX: Column;
  readonly nodeY: Column;
  readonly nodeKinds: Column;
  /** A node's exits are `exits[exitOffsets[node]]` up to the next node's offset. */
  readonly exitOffsets: Column;
  readonly exits: Column;
  /** The first nodes lie on the border. These columns name the edge that continues from each. */
  readonly borderTileKeys: Column;
  readonly borderEdges: Column;

  readonly startNodes: Column;
  readonly headings: Column;
  readonly lengthsM: Column;
  readonly flags: Column;
  readonly speedsKph: Column;
  private readonly signIndexes: Column;
  private readonly shapeOffsets: Column;
  private readonly shapes: Column;
  private readonly signsJson: Column;
  private signs: RoadSigns[] | undefined;

  /** For an edge, the sequences of edge ids that may not follow it. */
  readonly forbiddenTurns = new Map<number, number[][]>();
  readonly restrictions: TileRestrictions;

  constructor(
    readonly key: number,
    bytes: Uint8Array,
  ) {
    this.sizeBytes = bytes.length;
    this.originX = (key % TILE_COLUMN_COUNT) * TILE_SIZE_UNITS;
    this.originY = Math.floor(key / TILE_COLUMN_COUNT) * TILE_SIZE_UNITS;
    const reader = new ColumnReader(bytes);
    this.nodeX = reader.readColumn();
    this.nodeY = reader.readColumn();
    this.nodeKinds = reader.readColumn();
    this.exitOffsets = reader.readColumn();
    this.exits = reader.readColumn();
    this.borderTileKeys = reader.readColumn();
    this.borderEdges = reader.readColumn();
    this.startNodes = reader.readColumn();
    this.headings = reader.readColumn();
    this.lengthsM = reader.readColumn();
    this.flags = reader.readColumn();
    this.speedsKph = reader.readColumn();
    this.signIndexes = reader.readColumn();
    this.shapeOffsets = reader.readColumn();
    this.shapes = reader.readColumn();
    this.signsJson = reader.readColumn();
    for (const [firstId, ...followingIds] of parseJsonColumn<number[][]>(reader.readColumn())) {
      appendToGroup(this.forbiddenTurns, firstId % EDGE_IDS_PER_TILE, followingIds);
    }
    this.restrictions = readTileRestrictions(reader, (edge) => this.lengthsM[edge >> 1]);
  }

  /** An id that is unique across tiles. */
  getEdgeId(edge: number): number {
    return this.key * EDGE_IDS_PER_TILE + edge;
  }

  isBorderNode(node: number): boolean {
    return node < this.borderEdges.length;
  }

  isDrivable(edge: number): boolean {
    return (this.flags[edge >> 1] & (edge & 1 ? BACKWARD : FORWARD)) !== 0;
  }

  getExits(node: number): number[] {
    return Array.from(this.exits.subarray(this.exitOffsets[node], this.exitOffsets[node + 1]));
  }

  getStartBearingDeg(edge: number): number {
    return this.headings[edge] * DEGREES_PER_HEADING_UNIT;
  }

  getEndBearingDeg(edge: number): number {
    return (this.headings[edge ^ 1] * DEGREES_PER_HEADING_UNIT + 180) % 360;
  }

  getTurnAngleDeg(fromEdge: number, toEdge: number): number {
    return getTurnAngleDeg(this.getEndBearingDeg(fromEdge), this.getStartBearingDeg(toEdge));
  }

  getSigns(edge: number): RoadSigns {
    this.signs ??= parseJsonColumn<RoadSigns[]>(this.signsJson);
    return this.signs[this.signIndexes[edge >> 1]];
  }

  /** The edge's vertices in travel order. */
  getShape(edge: number): LatLng[] {
    const { shapes } = this;
    const row = edge >> 1;
    const firstNode = this.startNodes[2 * row];
    const lastNode = this.startNodes[2 * row + 1];
    const endOffset = this.shapeOffsets[row + 1];
    let offset = this.shapeOffsets[row];
    const readDelta = () => {
      let value = 0;
      let shift = 0;
      do {
        value |= (shapes[offset] & 0x7f) << shift;
        shift += 7;
      } while (shapes[offset++] > 0x7f);
      return (value >>> 1) ^ -(value & 1);
    };

    let x = this.nodeX[firstNode];
    let y = this.nodeY[firstNode];
    const points = [this.getPosition(x, y)];
    while (offset < endOffset) {
      x += readDelta();
      y += readDelta();
      points.push(this.getPosition(x, y));
    }
    points.push(this.getPosition(this.nodeX[lastNode], this.nodeY[lastNode]));
    return edge & 1 ? points.reverse() : points;
  }

  private getPosition(x: number, y: number): LatLng {
    return {
      lat: (this.originY + y) / UNITS_PER_DEGREE - 90,
      lng: (this.originX + x) / UNITS_PER_DEGREE - 180,
    };
  }
}

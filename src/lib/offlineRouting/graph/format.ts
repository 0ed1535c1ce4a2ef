/** The binary layout of a road graph. `docs/offline-routing.md` describes every field. */
import type { LatLng } from '@/lib/geo/geometry';

export const MAGIC = 'RWRG';
export const FORMAT_VERSION = 1;

export const UNITS_PER_DEGREE = 100_000;
export const TILE_SIZE_UNITS = 5_000;
export const TILE_COLUMN_COUNT = (360 * UNITS_PER_DEGREE) / TILE_SIZE_UNITS;
export const EDGE_IDS_PER_TILE = 2 ** 22;
export const DEGREES_PER_HEADING_UNIT = 360 / 256;

export const ROAD_CLASS_MASK = 0b111;
export const MOTORWAY = 0;
export const TRUNK = 1;
export const TERTIARY = 4;
export const RESIDENTIAL = 6;
export const SERVICE = 7;

export const FORWARD = 1 << 3;
export const BACKWARD = 1 << 4;
export const LINK = 1 << 5;
export const ROUNDABOUT = 1 << 6;
export const UNPAVED = 1 << 7;
export const LOCAL_ACCESS = 1 << 8;
export const DEAD_END = 1 << 9;
export const TOLL = 1 << 10;
export const FERRY = 1 << 11;
export const TUNNEL = 1 << 12;
export const STARTS_ROAD = 1 << 13;
export const ENDS_ROAD = 1 << 14;
export const DRIVEWAY = 1 << 15;

export const NodeKind = {
  plain: 0,
  trafficSignal: 1,
  gate: 2,
  privateGate: 3,
  blocked: 4,
} as const;

export type Column = Uint8Array | Uint16Array | Uint32Array;

const TEXT_CHUNK_LENGTH = 4096;

export function convertLngToUnits(lng: number): number {
  return Math.floor((Math.round(lng * 1e6) + 180_000_005) / 10);
}

export function convertLatToUnits(lat: number): number {
  return Math.floor((Math.round(lat * 1e6) + 90_000_005) / 10);
}

export function getTileKey({ lat, lng }: LatLng): number {
  const row = Math.floor(convertLatToUnits(lat) / TILE_SIZE_UNITS);
  return row * TILE_COLUMN_COUNT + Math.floor(convertLngToUnits(lng) / TILE_SIZE_UNITS);
}

/** Reads consecutive columns as views of `bytes`, without copying them. */
export class ColumnReader {
  private readonly bytes: Uint8Array;
  private readonly words: Uint32Array;
  private wordIndex = 0;

  constructor(bytes: Uint8Array) {
    // A typed array must start at a multiple of its item size.
    this.bytes = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
    this.words = new Uint32Array(this.bytes.buffer, this.bytes.byteOffset, bytes.length >> 2);
  }

  readColumn(): Column {
    const header = this.words[this.wordIndex];
    const itemSize = header & 0b111;
    const itemCount = header >>> 3;
    const byteOffset = this.bytes.byteOffset + 4 * (this.wordIndex + 1);
    this.wordIndex += 1 + Math.ceil((itemSize * itemCount) / 4);
    if (itemSize === 0 || this.wordIndex > this.words.length) {
      throw new RangeError(`A column at byte ${byteOffset} of ${this.bytes.length} is damaged.`);
    }
    const ColumnArray = itemSize === 1 ? Uint8Array : itemSize === 2 ? Uint16Array : Uint32Array;
    return new ColumnArray(this.bytes.buffer as ArrayBuffer, byteOffset, itemCount);
  }
}

export function decodeAscii(column: Column): string {
  let text = '';
  for (let start = 0; start < column.length; start += TEXT_CHUNK_LENGTH) {
    const codes = column.subarray(start, start + TEXT_CHUNK_LENGTH);
    text += Reflect.apply(String.fromCharCode, null, codes);
  }
  return text;
}

export function parseJsonColumn<T>(column: Column): T {
  return JSON.parse(decodeAscii(column)) as T;
}

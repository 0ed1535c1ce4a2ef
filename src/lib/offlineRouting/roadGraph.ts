import {
  type Column,
  ColumnReader,
  decodeAscii,
  FORMAT_VERSION,
  MAGIC,
  parseJsonColumn,
} from './graph/format';
import { RoadTile } from './graph/roadTile';

export interface ByteSource {
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface RoadGraphMetadata {
  /** Graphs of one version number their edges alike, and form one network. */
  regionVersion: string;
  roadDataDate: string;
  builtAtMs: number;
}

const PREAMBLE_LENGTH = 12;
const DEFAULT_CACHE_CAPACITY_BYTES = 4 * 1024 * 1024;

/** Reads the header and the tile directory. Tiles are read when a search reaches them. */
export async function openRoadGraph(
  source: ByteSource,
  cacheCapacityBytes = DEFAULT_CACHE_CAPACITY_BYTES,
): Promise<RoadGraph> {
  const preamble = await readExactly(source, 0, PREAMBLE_LENGTH);
  if (decodeAscii(preamble.subarray(0, MAGIC.length)) !== MAGIC) {
    throw new Error(`The road graph does not start with "${MAGIC}".`);
  }
  const view = new DataView(preamble.buffer, preamble.byteOffset, PREAMBLE_LENGTH);
  const version = view.getUint32(4, true);
  if (version !== FORMAT_VERSION) {
    throw new Error(`The road graph has format ${version}, not ${FORMAT_VERSION}.`);
  }
  const directory = await readExactly(source, PREAMBLE_LENGTH, view.getUint32(8, true));
  return new RoadGraph(source, directory, cacheCapacityBytes);
}

/** The road graph of one pack, with a least-recently-used cache of its tiles. */
export class RoadGraph {
  readonly metadata: RoadGraphMetadata;
  private readonly tileKeys: Column;
  private readonly tileOffsets: Column;
  private readonly firstTileOffset: number;
  private readonly cache = new Map<number, RoadTile>();
  private cachedBytes = 0;

  constructor(
    private readonly source: ByteSource,
    directory: Uint8Array,
    private readonly cacheCapacityBytes: number,
  ) {
    const reader = new ColumnReader(directory);
    this.metadata = parseJsonColumn<RoadGraphMetadata>(reader.readColumn());
    this.tileKeys = reader.readColumn();
    this.tileOffsets = reader.readColumn();
    this.firstTileOffset = PREAMBLE_LENGTH + directory.length;
  }

  coversTile(key: number): boolean {
    return this.tileKeys.includes(key);
  }

  /** Resolves to null if the tile is outside the pack or holds no road. */
  async loadTile(key: number): Promise<RoadTile | null> {
    const tile = this.cache.get(key) ?? (await this.readTile(key));
    if (tile) this.storeInCache(tile);
    return tile;
  }

  private async readTile(key: number): Promise<RoadTile | null> {
    const index = this.tileKeys.indexOf(key);
    const length = index < 0 ? 0 : this.tileOffsets[index + 1] - this.tileOffsets[index];
    if (length === 0) return null;
    const offset = this.firstTileOffset + this.tileOffsets[index];
    return new RoadTile(key, await readExactly(this.source, offset, length));
  }

  private storeInCache(tile: RoadTile): void {
    if (!this.cache.delete(tile.key)) this.cachedBytes += tile.sizeBytes;
    this.cache.set(tile.key, tile);
    for (const oldest of this.cache.values()) {
      if (this.cachedBytes <= this.cacheCapacityBytes) return;
      this.cache.delete(oldest.key);
      this.cachedBytes -= oldest.sizeBytes;
    }
  }
}

async function readExactly(source: ByteSource, offset: number, length: number) {
  const bytes = await source.readBytes(offset, length);
  if (bytes.length !== length) {
    const message = `Read ${bytes.length} of ${length} bytes at offset ${offset} of the road graph.`;
    throw new Error(message);
  }
  return bytes;
}

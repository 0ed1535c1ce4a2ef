/** The app's persistent files, which iCloud does not back up. Paths are relative and use `/`. */
export interface FileService {
  /** Returns fewer than `length` bytes past the end of the file, and none if it does not exist. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates the file and its directories if needed. `offset` is at most the file's size. */
  writeBytes(path: string, offset: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns the names of the entries, or none if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes recursively. A directory that does not exist is no error. */
  deleteDirectory(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
  /** Returns the URL under which the map reads the PMTiles archive at `path`. */
  getTileArchiveUrl(path: string): string;
}

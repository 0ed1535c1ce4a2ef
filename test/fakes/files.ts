import { createHash } from 'node:crypto';

import type { FileService } from '@/lib/services/files';

export interface FakeFileService extends FileService {
  contents: Map<string, Uint8Array<ArrayBuffer>>;
  /** A write that would take the files past this size fails. */
  capacityBytes: number;
}

export function createFakeFiles(): FakeFileService {
  const contents: FakeFileService['contents'] = new Map();
  const listPaths = (directory: string) =>
    [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  const getUsedBytes = () => [...contents.values()].reduce((sum, file) => sum + file.length, 0);

  const files: FakeFileService = {
    contents,
    capacityBytes: 64_000_000_000,
    readBytes: async (path, offset, length) =>
      contents.get(path)?.slice(offset, offset + length) ?? new Uint8Array(),
    async writeBytes(path, offset, bytes) {
      const previous = contents.get(path) ?? new Uint8Array();
      const file = new Uint8Array(Math.max(previous.length, offset + bytes.length));
      if (getUsedBytes() + file.length - previous.length > files.capacityBytes) {
        throw new Error('ENOSPC: no space left on device');
      }
      file.set(previous);
      file.set(bytes, offset);
      contents.set(path, file);
    },
    listDirectory: async (directory) => [
      ...new Set(
        listPaths(directory).map((path) => path.slice(directory.length + 1).split('/')[0]),
      ),
    ],
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => contents.delete(path)),
    getFreeBytes: async () => files.capacityBytes - getUsedBytes(),
    computeSha256: async (bytes) =>
      Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer,
    getTileArchiveUrl: (path) => `pmtiles://file:///${path}`,
  };
  return files;
}

/// <reference lib="dom.asynciterable" />
import maplibregl from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';

import type { FileService } from '@/lib/services/files';

const tileProtocol = new Protocol();
maplibregl.addProtocol('pmtiles', tileProtocol.tile);

/** Returns the origin private file system's directory that holds `path`, and the last segment. */
async function openParent(path: string, create: boolean) {
  const names = path.split('/');
  let parent = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) {
    parent = await parent.getDirectoryHandle(name, { create });
  }
  return { parent, name: names[names.length - 1] };
}

async function ignoreNotFound<Result>(defaultResult: Result, access: () => Promise<Result>) {
  try {
    return await access();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return defaultResult;
    throw error;
  }
}

export const files: FileService = {
  readBytes: (path, offset, length) =>
    ignoreNotFound(new Uint8Array(), async () => {
      const { parent, name } = await openParent(path, false);
      const file = await (await parent.getFileHandle(name)).getFile();
      return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    }),
  async writeBytes(path, offset, bytes) {
    const { parent, name } = await openParent(path, true);
    const handle = await parent.getFileHandle(name, { create: true });
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position: offset, data: bytes });
    await stream.close();
  },
  listDirectory: (path) =>
    ignoreNotFound<string[]>([], async () => {
      const { parent, name } = await openParent(path, false);
      return Array.fromAsync((await parent.getDirectoryHandle(name)).keys());
    }),
  deleteDirectory: (path) =>
    ignoreNotFound(undefined, async () => {
      const { parent, name } = await openParent(path, false);
      await parent.removeEntry(name, { recursive: true });
    }),
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  getTileArchiveUrl(path) {
    const getBytes = async (offset: number, length: number) => ({
      data: (await files.readBytes(path, offset, length)).buffer,
    });
    tileProtocol.add(new PMTiles({ getKey: () => path, getBytes }));
    return `pmtiles://${path}`;
  },
};

import type { App } from '@/lib/app';
import type { FileService } from '@/lib/services/files';

import { DownloadError } from './downloadFailure';
import { getSectionPath } from './packFiles';
import { type BuiltPack, fetchPackRange } from './packsApi';

const MAX_CHUNK_ATTEMPT_COUNT = 3;

interface Chunk {
  path: string;
  /** The position in the section's file on this device. */
  fileOffset: number;
  /** The position in the pack on the server. */
  offset: number;
  length: number;
  hash: string;
}

export interface TransferOptions {
  directory: string;
  allowsCellular: boolean;
  signal: AbortSignal;
  onProgress: (verifiedBytes: number) => Promise<void>;
}

function listChunks({ manifest }: BuiltPack, directory: string): Chunk[] {
  return manifest.sections.flatMap((section) =>
    section.chunkHashes.map((hash, index) => {
      const fileOffset = index * manifest.chunkSizeBytes;
      return {
        path: getSectionPath(directory, section.name),
        fileOffset,
        offset: section.offset + fileOffset,
        length: Math.min(manifest.chunkSizeBytes, section.length - fileOffset),
        hash,
      };
    }),
  );
}

async function isChunkIntact(files: FileService, chunk: Chunk, bytes: Uint8Array<ArrayBuffer>) {
  if (bytes.length !== chunk.length) return false;
  const digest = new Uint8Array(await files.computeSha256(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('') === chunk.hash;
}

async function fetchIntactChunk(app: App, packId: string, chunk: Chunk, signal: AbortSignal) {
  for (let attempt = 0; attempt < MAX_CHUNK_ATTEMPT_COUNT; attempt += 1) {
    const bytes = await fetchPackRange(app.api, packId, chunk, signal);
    if (await isChunkIntact(app.services.files, chunk, bytes)) return bytes;
  }
  throw new DownloadError({ reason: 'corrupt' });
}

async function createSpaceError(files: FileService, requiredBytes: number) {
  const freeBytes = await files.getFreeBytes();
  return new DownloadError({ reason: 'insufficientSpace', requiredBytes, freeBytes });
}

/**
 * Makes the files in `directory` equal to the pack's sections. Chunks that are already there are
 * found by their hashes, so this resumes after any interruption, and after the pack has changed.
 */
export async function transferPack(app: App, pack: BuiltPack, options: TransferOptions) {
  const { files, network } = app.services;
  const { directory, allowsCellular, signal, onProgress } = options;
  const missingChunks: Chunk[] = [];
  for (const chunk of listChunks(pack, directory)) {
    // Hashing a large partial pack takes long enough for Pause to seem broken.
    if (signal.aborted) throw new Error('The pack transfer was aborted.');
    const storedBytes = await files.readBytes(chunk.path, chunk.fileOffset, chunk.length);
    if (!(await isChunkIntact(files, chunk, storedBytes))) missingChunks.push(chunk);
  }

  let missingBytes = missingChunks.reduce((sum, chunk) => sum + chunk.length, 0);
  if (missingBytes > (await files.getFreeBytes()))
    throw await createSpaceError(files, missingBytes);
  await onProgress(pack.sizeBytes - missingBytes);

  for (const chunk of missingChunks) {
    if (!allowsCellular && (await network.isCellular())) {
      throw new DownloadError({ reason: 'cellular' });
    }
    const bytes = await fetchIntactChunk(app, pack.id, chunk, signal);
    try {
      await files.writeBytes(chunk.path, chunk.fileOffset, bytes);
    } catch {
      throw await createSpaceError(files, missingBytes);
    }
    missingBytes -= chunk.length;
    await onProgress(pack.sizeBytes - missingBytes);
  }
}

import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type * as BlobUtil from 'react-native-blob-util';

import type { FileService } from '@/lib/services/files';

function accessFile<Result>(file: File, mode: FileMode, access: (handle: FileHandle) => Result) {
  const handle = file.open(mode);
  try {
    return access(handle);
  } finally {
    handle.close();
  }
}

/**
 * Packs can be downloaded again, so they stay out of the iCloud backup. The flag on a directory
 * covers its content.
 */
async function excludeFromBackup(directory: Directory): Promise<void> {
  if (Platform.OS !== 'ios') return;
  // The library is linked on iOS only (`expo.autolinking` in package.json), and throws on import elsewhere.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { default: blobUtil }: typeof BlobUtil = require('react-native-blob-util');
  await blobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
}

export const files: FileService = {
  async readBytes(path, offset, length) {
    const file = new File(Paths.document, path);
    const availableLength = file.exists ? Math.min(length, file.size - offset) : 0;
    if (availableLength <= 0) return new Uint8Array();
    return accessFile(file, FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(availableLength);
    });
  },
  async writeBytes(path, offset, bytes) {
    const file = new File(Paths.document, path);
    if (!file.exists) {
      file.create({ intermediates: true });
      await excludeFromBackup(new Directory(Paths.document, path.split('/')[0]));
    }
    accessFile(file, FileMode.ReadWrite, (handle) => {
      handle.offset = offset;
      handle.writeBytes(bytes);
    });
  },
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  getTileArchiveUrl: (path) => `pmtiles://${new File(Paths.document, path).uri}`,
};

import type { TextFile } from '@/lib/services/share';

export function createFakeShare() {
  const sharedFiles: TextFile[] = [];
  return { sharedFiles, shareTextFile: async (file: TextFile) => void sharedFiles.push(file) };
}

import type { PhotoSelection, PhotoService } from '@/lib/services/photos';

export function createFakePhotos() {
  const storedPaths = new Set<string>();
  const state = { nextSelection: { paths: [], refusals: [] } as PhotoSelection };
  const service: PhotoService = {
    async pickPhotos() {
      state.nextSelection.paths.forEach((path) => storedPaths.add(path));
      return state.nextSelection;
    },
    getPhotoUri: (path) => `file:///documents/${path}`,
    deletePhoto: (path) => void storedPaths.delete(path),
  };
  return { ...service, state, storedPaths };
}

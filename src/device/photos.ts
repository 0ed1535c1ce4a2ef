import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoService } from '@/lib/services/photos';

import { pickJpegPhotos } from './photoPicker';

const MAX_EDGE_PIXELS = 2048;

const getDirectoryPath = (userId: string) => `users/${userId}/photos`;

export const photos: PhotoService = {
  pickPhotos: ({ userId, source, maxCount }) =>
    pickJpegPhotos({
      source,
      maxCount,
      maxEdgePixels: MAX_EDGE_PIXELS,
      // The system may empty the cache directory before the photo has been uploaded.
      async storeJpeg(uri) {
        const directory = new Directory(Paths.document, getDirectoryPath(userId));
        directory.create({ intermediates: true, idempotent: true });
        const file = new File(uri);
        await file.move(directory);
        return `${getDirectoryPath(userId)}/${file.name}`;
      },
    }),
  getPhotoUri: (path) => new File(Paths.document, path).uri,
  deletePhoto(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
};

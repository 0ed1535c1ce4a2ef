import { pickJpegPhotos } from '@/device/photoPicker';
import type { PhotoService } from '@/lib/services/photos';

/** Small enough for several photos to fit in localStorage. */
const MAX_EDGE_PIXELS = 1024;

async function readDataUrl(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

/** A photo's path is its data URL, so it is deleted with the draft or write that holds it. */
export const photos: PhotoService = {
  pickPhotos: ({ source, maxCount }) =>
    pickJpegPhotos({ source, maxCount, maxEdgePixels: MAX_EDGE_PIXELS, storeJpeg: readDataUrl }),
  getPhotoUri: (path) => path,
  deletePhoto: () => undefined,
};

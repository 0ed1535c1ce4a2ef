import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { PhotoRefusal, PhotoSelection, PhotoSource } from '@/lib/services/photos';

const MAX_FILE_BYTES = 15 * 1024 * 1024;
const MAX_PIXEL_COUNT = 50_000_000;
const JPEG_QUALITY = 0.8;

interface PickOptions {
  source: PhotoSource;
  maxCount: number;
  maxEdgePixels: number;
  /** Moves the temporary JPEG at `uri` to lasting storage, and returns its path there. */
  storeJpeg(uri: string): Promise<string>;
}

function isTooLarge({ fileSize = 0, width, height }: ImagePickerAsset): boolean {
  return fileSize > MAX_FILE_BYTES || width * height > MAX_PIXEL_COUNT;
}

/** Decoding applies the EXIF orientation, and encoding drops the metadata. */
async function convertToJpeg(
  { uri, width, height }: ImagePickerAsset,
  maxEdgePixels: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdgePixels) {
    context.resize(width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result.uri;
}

export async function pickJpegPhotos({
  source,
  maxCount,
  maxEdgePixels,
  storeJpeg,
}: PickOptions): Promise<PhotoSelection> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { paths: [], refusals: ['cameraDenied'] };
  }
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          selectionLimit: maxCount,
        });

  const paths: string[] = [];
  const refusals: PhotoRefusal[] = [];
  for (const asset of assets?.slice(0, maxCount) ?? []) {
    if (isTooLarge(asset)) {
      refusals.push('tooLarge');
      continue;
    }
    const jpegUri = await convertToJpeg(asset, maxEdgePixels).catch(() => null);
    if (jpegUri === null) refusals.push('unreadable');
    else paths.push(await storeJpeg(jpegUri));
  }
  return { paths, refusals };
}

import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type CameraPermissionResponse,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { pickJpegPhotos } from '@/device/photoPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = {
  source: 'library',
  maxCount: 6,
  maxEdgePixels: 2048,
  storeJpeg: async (uri: string) => `stored/${uri}`,
} as const;

function arrangeLibrary(assets: Partial<ImagePickerAsset>[]) {
  const image = { saveAsync: jest.fn(async () => ({ uri: 'converted.jpg' })), release: jest.fn() };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: assets.map((asset) => ({ uri: 'original.heic', width: 3024, height: 4032, ...asset })),
  });
  return { image, context };
}

test('a portrait photo is stored as a JPEG, limited by its height', async () => {
  const { image, context } = arrangeLibrary([{}]);

  expect(await pickJpegPhotos(OPTIONS)).toEqual({ paths: ['stored/converted.jpg'], refusals: [] });
  expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test.each([{ fileSize: 16 * 1024 * 1024 }, { width: 10_000, height: 5001 }])(
  '%p is refused, and the next photo is kept',
  async (asset) => {
    arrangeLibrary([asset, {}]);

    expect(await pickJpegPhotos(OPTIONS)).toEqual({
      paths: ['stored/converted.jpg'],
      refusals: ['tooLarge'],
    });
  },
);

test('a file that cannot be decoded is refused', async () => {
  arrangeLibrary([{}]).context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  expect(await pickJpegPhotos(OPTIONS)).toEqual({ paths: [], refusals: ['unreadable'] });
});

test('a denied camera is reported', async () => {
  jest
    .mocked(requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as CameraPermissionResponse);

  expect(await pickJpegPhotos({ ...OPTIONS, source: 'camera' })).toEqual({
    paths: [],
    refusals: ['cameraDenied'],
  });
});

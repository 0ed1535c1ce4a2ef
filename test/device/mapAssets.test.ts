import { Directory, File, Paths } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';

import { unpackMapAssets } from '@/device/mapAssets';

const mockAsset = { hash: '', downloadAsync: jest.fn() };

jest.mock('../../assets/map/generated/map-assets.zip', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({ Asset: { fromModule: () => mockAsset } }));

// Unlike the native implementations, the library's mock empties a directory on `overwrite`.
const createDirectory = Directory.prototype.create;
jest.spyOn(Directory.prototype, 'create').mockImplementation(function (this: Directory) {
  createDirectory.call(this, { intermediates: true, idempotent: true });
});

function bundleArchive(hash: string) {
  const archive = new File(Paths.cache, `${hash}.zip`);
  archive.write(zipSync({ 'glyphs/Font/0-255.pbf': strToU8(hash) }));
  mockAsset.hash = hash;
  mockAsset.downloadAsync.mockReset().mockResolvedValue({ localUri: archive.uri });
}

test('an archive is unpacked only once', async () => {
  bundleArchive('first');

  await unpackMapAssets();
  await unpackMapAssets();

  expect(mockAsset.downloadAsync).toHaveBeenCalledTimes(1);
});

test("an app update's archive replaces the files", async () => {
  bundleArchive('old');
  await unpackMapAssets();
  bundleArchive('new');

  const assetsUrl = await unpackMapAssets();

  expect(await new File(`${assetsUrl}/glyphs/Font/0-255.pbf`).text()).toBe('new');
});

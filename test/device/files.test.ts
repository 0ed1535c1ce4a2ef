import { Platform } from 'react-native';

import { files } from '@/device/files';

const PATH = 'users/1/packs/a/tiles';

const mockExcludeFromBackup = jest.fn();

jest.mock('react-native-blob-util', () => ({
  default: { ios: { excludeFromBackupKey: mockExcludeFromBackup } },
}));

beforeEach(() => {
  mockExcludeFromBackup.mockClear();
  return files.deleteDirectory('users');
});

test('a new file is excluded from the backup on iOS, where the library is linked', async () => {
  await files.writeBytes(PATH, 0, Uint8Array.of(1));

  const expectedCalls = Platform.OS === 'ios' ? [[expect.stringMatching(/^\/.*\/users\/?$/)]] : [];
  expect(mockExcludeFromBackup.mock.calls).toEqual(expectedCalls);
});

test('a write at an offset extends the file and keeps its start', async () => {
  await files.writeBytes(PATH, 0, Uint8Array.of(1, 2));
  await files.writeBytes(PATH, 2, Uint8Array.of(3, 4));

  expect([...(await files.readBytes(PATH, 1, 3))]).toEqual([2, 3, 4]);
});

test('a read past the end returns what there is', async () => {
  await files.writeBytes(PATH, 0, Uint8Array.of(1, 2));

  expect([...(await files.readBytes(PATH, 1, 100))]).toEqual([2]);
  expect(await files.readBytes(PATH, 100, 100)).toHaveLength(0);
});

test('a missing file reads as empty', async () => {
  expect(await files.readBytes(PATH, 0, 10)).toHaveLength(0);
});

test('a deleted directory is no longer listed', async () => {
  await files.writeBytes(PATH, 0, Uint8Array.of(1));
  await files.writeBytes('users/1/packs/b/tiles', 0, Uint8Array.of(1));

  await files.deleteDirectory('users/1/packs/a');

  expect(await files.listDirectory('users/1/packs')).toEqual(['b']);
});

test("an archive's URL has the form that MapLibre Native reads", () => {
  expect(files.getTileArchiveUrl(PATH)).toBe(`pmtiles://file:///mock/document/${PATH}`);
});

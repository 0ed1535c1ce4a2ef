import { gunzipSync, strFromU8 } from 'fflate';

import type { App } from '@/lib/app';
import { createArchiveTileSource, type TileSource } from '@/lib/map/style';
import type { FileService } from '@/lib/services/files';

import { getPackStore, listReadyPacks, type ReadyPack } from './packStore';

type StoredSections = Pick<ReadyPack, 'directory' | 'sectionLengths'>;

export function getSectionPath(directory: string, sectionName: string): string {
  return `${directory}/${sectionName}`;
}

export async function readJsonSection<Document>(
  files: FileService,
  { directory, sectionLengths }: StoredSections,
  sectionName: 'route' | 'campgrounds' | 'places',
): Promise<Document> {
  const path = getSectionPath(directory, sectionName);
  const bytes = await files.readBytes(path, 0, sectionLengths[sectionName]);
  return JSON.parse(strFromU8(gunzipSync(bytes)));
}

export function createPackTileSource(files: FileService, pack: ReadyPack): TileSource {
  const url = files.getTileArchiveUrl(getSectionPath(pack.directory, 'tiles'));
  return createArchiveTileSource(pack.directory, url, pack.bbox);
}

/** Returns a function that lists `open`'s result for every ready pack, opening each pack once. */
export function createPackReader<Content>(
  open: (files: FileService, pack: ReadyPack) => Promise<Content>,
): (app: App) => Promise<Content[]> {
  const contents = new WeakMap<ReadyPack, Content>();
  return async (app) => {
    const packs = listReadyPacks(await getPackStore(app).loadState());
    return Promise.all(
      packs.map(async (pack) => {
        const content = contents.get(pack) ?? (await open(app.services.files, pack));
        contents.set(pack, content);
        return content;
      }),
    );
  };
}

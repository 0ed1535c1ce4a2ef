import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';

import archiveModule from '../../assets/map/generated/map-assets.zip';

/**
 * Unpacks the bundled archive once per version of it, because MapLibre Native reads glyphs and
 * sprites by URL pattern, which Metro's hashed asset names cannot match.
 */
export async function unpackMapAssets(): Promise<string> {
  const asset = Asset.fromModule(archiveModule);
  const directory = new Directory(Paths.document, 'map-assets');
  const versionFile = new File(directory, `version-${asset.hash}`);
  if (!versionFile.exists) {
    const { localUri } = await asset.downloadAsync();
    const archive = await new File(localUri ?? asset.uri).bytes();
    // The `overwrite` option of `Directory.create` deletes no files on either platform.
    if (directory.exists) directory.delete();
    for (const [path, bytes] of Object.entries(unzipSync(archive))) {
      const file = new File(directory, path);
      file.create({ intermediates: true });
      if (bytes.length > 0) file.write(bytes);
    }
    versionFile.create();
  }
  return directory.uri.replace(/\/$/, '');
}

import { strFromU8, unzipSync } from 'fflate';

export const ASSET_PROTOCOL = 'map-assets';
export const ASSET_PROTOCOL_URL = `${ASSET_PROTOCOL}://bundle`;

interface AssetRequest {
  url: string;
  type?: string;
}

/** Returns a MapLibre GL JS protocol handler that serves the files of the map asset archive. */
export function createAssetProtocol(archiveUrl: string) {
  const archive = fetch(archiveUrl).then(
    async (response) => new Uint8Array(await response.arrayBuffer()),
  );
  return async ({ url, type }: AssetRequest): Promise<{ data: unknown }> => {
    const path = url.slice(`${ASSET_PROTOCOL_URL}/`.length);
    const bytes = unzipSync(await archive, { filter: (file) => file.name === path })[path];
    if (!bytes) {
      throw new Error(`The map asset archive has no file at path "${path}"`);
    }
    return { data: type === 'json' ? JSON.parse(strFromU8(bytes)) : bytes.buffer };
  };
}

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/components/app/runtimeContext';
import { useTheme } from '@/components/ui';
import { createMapStyle, createServerTileSource } from '@/lib/map/style';
import { createPackTileSource } from '@/lib/packs/packFiles';
import { getPackStore, listReadyPacks } from '@/lib/packs/packStore';

/** `mapStyle` is null until the bundled assets and the list of packs are loaded. */
export function useMapStyle() {
  const app = useApp();
  const { map, files, apiBaseUrl } = app.services;
  const { scheme } = useTheme();
  const { store } = getPackStore(app);
  const arePacksLoaded = useStore(store, (state) => state.isLoaded);
  const packs = useStore(store, useShallow(listReadyPacks));
  const assets = useQuery({
    queryKey: ['mapAssets'],
    queryFn: map.loadAssets,
    staleTime: 'static',
  });
  const assetsUrl = assets.data;

  const mapStyle = useMemo(() => {
    if (assetsUrl === undefined || !arePacksLoaded) return null;
    const packSources = packs.map((pack) => createPackTileSource(files, pack));
    const tileSources = [...packSources, createServerTileSource(apiBaseUrl)];
    return createMapStyle({ colorScheme: scheme, assetsUrl, tileSources });
  }, [apiBaseUrl, arePacksLoaded, assetsUrl, files, packs, scheme]);

  return { mapStyle, hasFailed: assets.isError, retry: assets.refetch };
}

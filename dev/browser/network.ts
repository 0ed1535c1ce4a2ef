import type { NetworkService } from '@/lib/services/network';

/** Set this localStorage key to make the preview behave as on cellular data. */
export const CELLULAR_KEY = 'dev.isCellular';

export const network: NetworkService = {
  isCellular: async () => localStorage.getItem(CELLULAR_KEY) !== null,
  onChange(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(), controller);
    window.addEventListener('offline', () => listener(), controller);
    return () => controller.abort();
  },
  openWebSocket: (url) => new WebSocket(url),
  createFilePart: async ({ uri }) => (await fetch(uri)).blob(),
};

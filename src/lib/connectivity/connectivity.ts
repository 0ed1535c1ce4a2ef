import { createStore, type StoreApi } from 'zustand/vanilla';

const PROBE_INTERVAL_MS = 5_000;

export interface Connectivity {
  /** Online means that the latest request reached the server, whatever the radio reports. */
  store: StoreApi<{ isOnline: boolean }>;
  isOnline(): boolean;
  reportReachability(isReachable: boolean): void;
  onReconnect(listener: () => void): () => void;
  /** Asks the server for its health. The result arrives through `reportReachability`. */
  probeServer(): Promise<void>;
  /** Ends the periodic probes for good. */
  stop(): void;
}

export function createConnectivity(requestHealth: () => Promise<unknown>): Connectivity {
  const store = createStore(() => ({ isOnline: true }));
  let probeTimer: ReturnType<typeof setInterval> | undefined;
  let isStopped = false;

  async function probeServer(): Promise<void> {
    await requestHealth().catch(() => undefined);
  }

  function reportReachability(isReachable: boolean): void {
    if (isReachable === store.getState().isOnline) return;
    clearInterval(probeTimer);
    if (!isReachable && !isStopped) probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
    store.setState({ isOnline: isReachable });
  }

  return {
    store,
    isOnline: () => store.getState().isOnline,
    reportReachability,
    onReconnect: (listener) => store.subscribe(({ isOnline }) => isOnline && listener()),
    probeServer,
    stop() {
      isStopped = true;
      clearInterval(probeTimer);
    },
  };
}

import { useEffect, useId } from 'react';
import { useStore, type StoreApi } from 'zustand';

/** Registers the caller as a host. The app has one and each open sheet adds one above it. */
export function useIsInnermostHost<State extends { hostIds: string[] }>(
  store: StoreApi<State>,
): boolean {
  const hostId = useId();

  useEffect(() => {
    store.setState((state) => ({ ...state, hostIds: [...state.hostIds, hostId] }));
    return () =>
      store.setState((state) => ({
        ...state,
        hostIds: state.hostIds.filter((id) => id !== hostId),
      }));
  }, [store, hostId]);

  return useStore(store, ({ hostIds }) => hostIds.at(-1) === hostId);
}

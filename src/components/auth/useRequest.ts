import { useState } from 'react';

/** Tracks one request at a time. Sign-in has no query client, because that belongs to a user. */
export function useRequest() {
  const [state, setState] = useState<{ isPending: boolean; error: Error | null }>({
    isPending: false,
    error: null,
  });

  async function run(sendRequest: () => Promise<void>): Promise<void> {
    setState({ isPending: true, error: null });
    try {
      await sendRequest();
      setState({ isPending: false, error: null });
    } catch (error) {
      setState({ isPending: false, error: error as Error });
    }
  }

  return { ...state, run, clearError: () => setState((current) => ({ ...current, error: null })) };
}

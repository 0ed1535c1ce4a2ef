import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a back action that opens the home screen when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}

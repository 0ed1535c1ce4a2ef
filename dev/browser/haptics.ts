import type { HapticsService } from '@/lib/services/haptics';

/** A desktop browser has no vibration motor. */
export function createBrowserHaptics(): HapticsService {
  return { playCue: () => Promise.resolve() };
}

import type { HapticCue, HapticsService } from '@/lib/services/haptics';

export interface FakeHaptics extends HapticsService {
  cues: HapticCue[];
}

export function createFakeHaptics(): FakeHaptics {
  const cues: HapticCue[] = [];
  return {
    cues,
    playCue(cue) {
      cues.push(cue);
      return Promise.resolve();
    },
  };
}

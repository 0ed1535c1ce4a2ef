export type HapticCue = 'success' | 'warning' | 'danger';

export interface HapticsService {
  playCue(cue: HapticCue): Promise<void>;
}

import type { SpeechService } from '@/lib/services/speech';

/** `safety` is spoken even when muted. `safety` and `turn` interrupt a lower priority. */
export type SpeechPriority = 'normal' | 'turn' | 'safety';

export interface Utterance {
  text: string;
  priority: SpeechPriority;
  /** A maneuver prompt is out of date as soon as there is a newer one. */
  isManeuver?: boolean;
}

const PRIORITY_ORDER: Record<SpeechPriority, number> = { normal: 0, turn: 1, safety: 2 };
/** An utterance that a phone call interrupts may never report its end. */
const MAX_UTTERANCE_DURATION_MS = 30_000;

function comparePriority(first: Utterance, second: Utterance): number {
  return PRIORITY_ORDER[second.priority] - PRIORITY_ORDER[first.priority];
}

/** Speaks one utterance at a time, so that a backlog never delays a turn or a warning. */
export function createSpeechQueue(speech: SpeechService, getRate: () => number) {
  let pending: Utterance[] = [];
  let current: { utterance: Utterance; startedAtMs: number } | null = null;

  async function speakNext(): Promise<void> {
    const utterance = pending.shift();
    const started = utterance ? { utterance, startedAtMs: Date.now() } : null;
    current = started;
    if (started === null) return;
    await speech
      .speak(started.utterance.text, getRate())
      .catch((error) => console.warn('Speaking a guidance prompt failed', error));
    if (current === started) await speakNext();
  }

  function stopCurrent(): void {
    if (current !== null) void speech.stop();
    current = null;
  }

  return {
    enqueue(utterance: Utterance): void {
      if (utterance.isManeuver) pending = pending.filter(({ isManeuver }) => !isManeuver);
      if (current !== null && Date.now() - current.startedAtMs > MAX_UTTERANCE_DURATION_MS) {
        stopCurrent();
      }
      if (current !== null && comparePriority(utterance, current.utterance) < 0) {
        if (!current.utterance.isManeuver) pending.unshift(current.utterance);
        stopCurrent();
      }
      pending = [...pending, utterance].sort(comparePriority);
      if (current === null) void speakNext();
    },
    /** Drops the maneuver prompts that are waiting, which belong to a route that no longer applies. */
    dropManeuvers(): void {
      pending = pending.filter(({ isManeuver }) => !isManeuver);
    },
    /** Drops everything except the safety warnings, which are spoken even when muted. */
    keepSafetyOnly(): void {
      pending = pending.filter(({ priority }) => priority === 'safety');
      if (current?.utterance.priority !== 'safety') stopCurrent();
    },
    clear(): void {
      pending = [];
      stopCurrent();
    },
  };
}

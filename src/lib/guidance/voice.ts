import { createStore } from 'zustand/vanilla';

import { defineAppResource } from '@/lib/app';

import type { Message } from './describeAnnouncement';
import { createSpeechQueue } from './speechQueue';
import { expandUnitSymbols } from './spokenQuantities';
import { expandRouteNumbers } from './spokenText';
import { getVoiceRate } from './voiceRate';

const MUTED_KEY = 'guidance.isMuted';

/** Delivers guidance messages as speech and haptic cues. */
export const getVoice = defineAppResource((app) => {
  const { speech, haptics } = app.services;
  const store = createStore(() => ({ isMuted: false }));
  const queue = createSpeechQueue(speech, () =>
    getVoiceRate(app.getUser(), app.queue.store.getState().writes),
  );
  void app.keyValueStore.getItem(MUTED_KEY).then((value) => {
    if (value === 'true') store.setState({ isMuted: true });
  });

  /** Speaks even when muted, for a message that the driver asked for. */
  function speakMessage(message: Message): void {
    queue.enqueue({ ...message, text: expandUnitSymbols(expandRouteNumbers(message.text)) });
  }

  return {
    store,
    speakMessage,
    dropManeuvers: queue.dropManeuvers,
    clear: queue.clear,
    announceMessage(message: Message): void {
      if (message.cue) void haptics.playCue(message.cue);
      if (!store.getState().isMuted || message.priority === 'safety') speakMessage(message);
    },
    setMuted(isMuted: boolean): void {
      store.setState({ isMuted });
      if (isMuted) queue.keepSafetyOnly();
      void app.keyValueStore.setItem(MUTED_KEY, String(isMuted));
    },
  };
});

import type { SpeechService } from '@/lib/services/speech';

declare global {
  interface Window {
    /** Everything spoken since the page loaded, for end-to-end tests. */
    rigwaySpokenPrompts: string[];
  }
}

/** Resolves at once: the browser queues utterances itself, and a headless one never ends them. */
export function createBrowserSpeech(): SpeechService {
  window.rigwaySpokenPrompts = [];
  return {
    speak(text, rate) {
      window.rigwaySpokenPrompts.push(text);
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.rate = rate;
      window.speechSynthesis.speak(utterance);
      return Promise.resolve();
    },
    stop() {
      window.speechSynthesis.cancel();
      return Promise.resolve();
    },
  };
}

import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import type { SpeechService } from '@/lib/services/speech';

function speakUtterance(text: string, rate: number): Promise<void> {
  return new Promise((resolve, reject) => {
    // Android passes `language` to `Locale(language)`, which rejects a region such as "en-US".
    Speech.speak(text, {
      language: 'en',
      rate,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}

/**
 * expo-speech neither configures the iOS audio session nor requests Android's audio focus. A silent
 * clip, looped through expo-audio during each utterance, does both: speech is audible in silent
 * mode and with the screen locked, and music is ducked.
 */
export function createDeviceSpeech(): SpeechService {
  const silence = createAudioPlayer(require('../../assets/audio/silence.wav'), {
    keepAudioSessionActive: true,
  });
  silence.loop = true;
  /** The utterance that owns the audio focus; null after `stop`. */
  let currentUtterance: symbol | null = null;

  async function acquireAudioFocus(): Promise<void> {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    await setIsAudioActiveAsync(true);
    silence.play();
  }

  async function releaseAudioFocus(): Promise<void> {
    silence.pause();
    await setIsAudioActiveAsync(false);
  }

  return {
    async speak(text, rate) {
      const utterance = Symbol(text);
      currentUtterance = utterance;
      try {
        await acquireAudioFocus();
        if (currentUtterance === utterance) await speakUtterance(text, rate);
      } finally {
        if (currentUtterance === utterance || currentUtterance === null) await releaseAudioFocus();
      }
    },
    stop() {
      currentUtterance = null;
      return Speech.stop();
    },
  };
}

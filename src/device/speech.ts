import { reloadAppAsync } from 'expo';
import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechService } from '@/lib/services/speech';

const CHIME_DURATION_MS = 800;
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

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
  const silence = createAudioPlayer(require('../../assets/audio/silence.wav'), PLAYER_OPTIONS);
  silence.loop = true;
  const chime = createAudioPlayer(require('../../assets/audio/chime.wav'), PLAYER_OPTIONS);
  let isEngineShutDown = false;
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

  async function playChime(): Promise<void> {
    await chime.seekTo(0);
    chime.play();
    await new Promise((resolve) => setTimeout(resolve, CHIME_DURATION_MS));
  }

  return {
    async speak(text, rate) {
      const utterance = Symbol(text);
      currentUtterance = utterance;
      try {
        await acquireAudioFocus();
        if (currentUtterance !== utterance) return;
        await (isEngineShutDown ? playChime() : speakUtterance(text, rate));
      } finally {
        if (currentUtterance === utterance || currentUtterance === null) await releaseAudioFocus();
      }
    },
    stop() {
      currentUtterance = null;
      return Speech.stop();
    },
    /**
     * Android unmounts the root when it destroys the activity, and expo-speech then shuts its engine
     * down for the life of the JavaScript runtime. A chime replaces each utterance until the next
     * activity, which a reload needs. The reload creates a new engine, and the drive resumes.
     */
    trackRootMount() {
      if (isEngineShutDown) void reloadAppAsync('The speech engine was shut down');
      return () => {
        isEngineShutDown = Platform.OS === 'android';
      };
    },
  };
}

import type { SpeechService } from '@/lib/services/speech';

export interface FakeSpeech extends SpeechService {
  utterances: { text: string; rate: number }[];
}

export function createFakeSpeech(): FakeSpeech {
  const utterances: FakeSpeech['utterances'] = [];
  return {
    utterances,
    speak(text, rate) {
      utterances.push({ text, rate });
      return Promise.resolve();
    },
    stop: () => Promise.resolve(),
  };
}

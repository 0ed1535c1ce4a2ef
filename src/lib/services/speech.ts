export interface SpeechService {
  /** Resolves when the utterance ends or is stopped. A `rate` of 1 is the voice's normal speed. */
  speak(text: string, rate: number): Promise<void>;
  stop(): Promise<void>;
  /** Called when the root component mounts. The returned function is called when it unmounts. */
  trackRootMount?(): () => void;
}

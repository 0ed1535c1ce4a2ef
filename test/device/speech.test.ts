import { reloadAppAsync } from 'expo';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createDeviceSpeech } from '@/device/speech';

const mockPlayer = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(jest.clearAllMocks);

async function startSpeaking(speech = createDeviceSpeech()) {
  const finished = speech.speak('Turn right.', 0.8);
  await new Promise(setImmediate);
  return { finished, options: jest.mocked(Speech.speak).mock.calls.at(-1)![1]! };
}

test('speaks in silent mode and in the background, with music ducked', async () => {
  const { options } = await startSpeaking();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  expect(mockPlayer.play).toHaveBeenCalled();
  expect(options.rate).toBe(0.8);
});

test('restores the music when the utterance ends', async () => {
  const { finished, options } = await startSpeaking();

  (options.onDone as () => void)();
  await finished;

  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

test('restores the music when the utterance fails', async () => {
  const { finished, options } = await startSpeaking();

  options.onError!(new Error('No voice'));

  await expect(finished).rejects.toThrow('No voice');
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

test('an interrupted utterance does not end the audio session of the next', async () => {
  const speech = createDeviceSpeech();
  const first = await startSpeaking(speech);
  await startSpeaking(speech);

  (first.options.onStopped as () => void)();
  await first.finished;

  expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
});

test('an utterance that is stopped before it begins is never spoken', async () => {
  const speech = createDeviceSpeech();

  await Promise.all([speech.speak('Turn right.', 1), speech.stop()]);

  expect(Speech.speak).not.toHaveBeenCalled();
});

describe('after the root unmounts', () => {
  function createUnmountedSpeech(platform: typeof Platform.OS) {
    const replacement = jest.replaceProperty(Platform, 'OS', platform);
    const speech = createDeviceSpeech();
    speech.trackRootMount!()();
    replacement.restore();
    return speech;
  }

  test('Android plays a chime instead of speaking', async () => {
    await createUnmountedSpeech('android').speak('Turn right.', 1);

    expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  test.each([
    ['android', 1],
    ['ios', 0],
  ] as const)('the next mount on %s reloads the app %d times', (platform, expectedCount) => {
    createUnmountedSpeech(platform).trackRootMount!();

    expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

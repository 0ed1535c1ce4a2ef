import { createSpeechQueue } from '@/lib/guidance/speechQueue';

function createSlowSpeechQueue() {
  const texts: string[] = [];
  let finishUtterance = () => {};
  const speech = {
    speak(text: string) {
      texts.push(text);
      return new Promise<void>((resolve) => (finishUtterance = resolve));
    },
    stop: async () => finishUtterance(),
  };
  async function finishAll() {
    for (let count = 0; count < 5; count += 1) {
      finishUtterance();
      await new Promise(setImmediate);
    }
  }
  return { queue: createSpeechQueue(speech, () => 1), texts, finishAll };
}

test('waits for the current utterance to end', async () => {
  const { queue, texts, finishAll } = createSlowSpeechQueue();

  queue.enqueue({ text: 'first', priority: 'normal' });
  queue.enqueue({ text: 'second', priority: 'normal' });
  expect(texts).toEqual(['first']);

  await finishAll();
  expect(texts).toEqual(['first', 'second']);
});

test('a turn interrupts an advisory, which is then spoken again', async () => {
  const { queue, texts, finishAll } = createSlowSpeechQueue();

  queue.enqueue({ text: 'unpaved', priority: 'normal' });
  queue.enqueue({ text: 'turn', priority: 'turn', isManeuver: true });
  await finishAll();

  expect(texts).toEqual(['unpaved', 'turn', 'unpaved']);
});

test('muting drops what is waiting, except the safety warnings', async () => {
  const { queue, texts, finishAll } = createSlowSpeechQueue();
  queue.enqueue({ text: 'low bridge', priority: 'safety' });
  queue.enqueue({ text: 'weak bridge', priority: 'safety' });
  queue.enqueue({ text: 'unpaved', priority: 'normal' });

  queue.keepSafetyOnly();
  await finishAll();

  expect(texts).toEqual(['low bridge', 'weak bridge']);
});

test('a turn does not interrupt a safety warning', () => {
  const { queue, texts } = createSlowSpeechQueue();

  queue.enqueue({ text: 'low bridge', priority: 'safety' });
  queue.enqueue({ text: 'turn', priority: 'turn', isManeuver: true });

  expect(texts).toEqual(['low bridge']);
});

test('a newer maneuver prompt replaces one that is waiting', async () => {
  const { queue, texts, finishAll } = createSlowSpeechQueue();

  queue.enqueue({ text: 'low bridge', priority: 'safety' });
  queue.enqueue({ text: 'in a mile', priority: 'normal', isManeuver: true });
  queue.enqueue({ text: 'turn', priority: 'turn', isManeuver: true });
  await finishAll();

  expect(texts).toEqual(['low bridge', 'turn']);
});

test('an utterance that never ends does not silence later ones', () => {
  const { queue, texts } = createSlowSpeechQueue();
  queue.enqueue({ text: 'stuck', priority: 'safety' });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31_000);

  queue.enqueue({ text: 'next', priority: 'normal' });
  clock.mockRestore();

  expect(texts).toEqual(['stuck', 'next']);
});

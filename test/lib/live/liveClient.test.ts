import { createTestApp } from '../../support/testApp';

const MAX_BACKOFF_MS = 20_000;

async function subscribeToTopic() {
  jest.useFakeTimers();
  const context = await createTestApp();
  const subscription = { topics: ['traffic.1'], onEvent: jest.fn(), onSubscribed: jest.fn() };
  const unsubscribe = context.app.live.subscribe(subscription);
  await jest.advanceTimersByTimeAsync(0);
  return { ...context, ...subscription, unsubscribe, sockets: context.services.network.sockets };
}

afterEach(() => jest.useRealTimers());

test('a subscriber receives events', async () => {
  const { sockets, onEvent } = await subscribeToTopic();

  sockets[0].emit({ type: 'traffic.changed' });

  expect(onEvent).toHaveBeenCalledWith({ type: 'traffic.changed' });
});

test('a dropped socket reconnects with its topics and reports the gap', async () => {
  const { sockets, onSubscribed } = await subscribeToTopic();

  sockets[0].close();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(sockets[1].topics).toEqual(['traffic.1']);
  expect(onSubscribed).toHaveBeenCalledTimes(2);
});

test('a refused token is refreshed before the next attempt', async () => {
  const { sockets, fakeApi } = await subscribeToTopic();

  sockets[0].close(4401);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(fakeApi.requests.map(({ url }) => url)).toContain('/auth/refresh');
});

test('unsubscribing leaves the topic', async () => {
  const { sockets, unsubscribe } = await subscribeToTopic();

  unsubscribe();

  expect(sockets[0].topics).toEqual([]);
});

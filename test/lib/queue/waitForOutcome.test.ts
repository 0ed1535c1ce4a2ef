import { waitForOutcome } from '@/lib/queue/waitForOutcome';
import { submitTip } from '@/lib/reviews/contributions';

import { createApiError } from '../../fakes/api/fakeApi';
import { createDirectoryApp } from '../../support/directoryApp';

async function postTip({ app, park }: Awaited<ReturnType<typeof createDirectoryApp>>) {
  await submitTip(app, park, 'tip-1', { category: 'eat', text: 'Try the diner.' });
  return (await waitForOutcome(app, 'tip-1')).status;
}

test('a write that the server stores is accepted', async () => {
  expect(await postTip(await createDirectoryApp())).toBe('accepted');
});

test.each([
  [403, 'refused'],
  [503, 'pending'],
])('a write that gets status %d is %s', async (status, expected) => {
  const context = await createDirectoryApp();
  context.fakeApi.handle('post', '/tips', () => {
    throw createApiError(status, 'error');
  });

  expect(await postTip(context)).toBe(expected);
});

test('a write that finds the signal gone is offline', async () => {
  const context = await createDirectoryApp();
  context.fakeApi.isReachable = false;

  expect(await postTip(context)).toBe('offline');
});

import { QueryObserver } from '@tanstack/react-query';

import { refreshQuery } from '@/lib/live/refreshQuery';

import { addCleanup } from '../../support/cleanup';
import { createTestApp } from '../../support/testApp';

test('a refresh during the first request fetches again', async () => {
  const { queryClient } = (await createTestApp()).app;
  const queryKey = ['ticket'];
  const unansweredRequest = new Promise(() => undefined);
  const queryFn = jest.fn().mockReturnValueOnce(unansweredRequest).mockResolvedValue('answered');
  addCleanup(new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => undefined));

  await refreshQuery(queryClient, queryKey);

  expect(queryClient.getQueryData(queryKey)).toBe('answered');
});

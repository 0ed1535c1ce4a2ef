import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { share } from '@/device/share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file that holds the latest text', async () => {
  const file = { fileName: 'history.csv', mimeType: 'text/csv' };
  await share.shareTextFile({ ...file, text: 'first export' });

  await share.shareTextFile({ ...file, text: 'second' });

  const [uri, options] = jest.mocked(shareAsync).mock.calls[1];
  expect(await new File(uri).text()).toBe('second');
  expect(options).toEqual({ mimeType: 'text/csv' });
});

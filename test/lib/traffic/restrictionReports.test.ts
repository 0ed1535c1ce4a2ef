import { queueRestrictionReport, REPORTS_QUERY_KEY } from '@/lib/traffic/restrictionReports';

import { createTestApp } from '../../support/testApp';

test('an accepted report is stored, so it outlasts a signal that drops before the refetch', async () => {
  const { app, fakeApi } = await createTestApp();
  const report = { id: 'report-1', kind: 'height', lat: 35, lng: -111 } as const;
  const defaults = { limitM: null, limitKg: null, headingDeg: null, roadName: '', note: '' };
  const storedReport = { ...report, ...defaults, state: 'open', createdAt: '2027-01-01' } as const;
  fakeApi.handle('post', '/restriction-reports', () => storedReport);

  await queueRestrictionReport(app, report);
  await app.queue.flush();

  expect(await app.cache.read(REPORTS_QUERY_KEY)).toEqual([storedReport]);
});

import { createHistoryCsv } from '@/lib/maintenance/csvExport';

import { buildLog } from '../../fakes/api/maintenance';

test('exports a header and one row a service, in the user’s units', () => {
  const { text } = createHistoryCsv(
    [buildLog({ odometerKm: 16_093, costCents: 120_050, notes: 'Done' })],
    'imperial',
  );

  expect(text).toBe(
    '\uFEFF"Date","Service","Odometer (mi)","Cost","Notes"\r\n2024-06-01,"Inspect roof seals",10000,1200.50,"Done"\r\n',
  );
});

test.each(['=SUM(A1)', '+1', '-1', '@home', ' =1', '\t1'])(
  'a note or name of %p stays text',
  (text) => {
    const csv = createHistoryCsv([buildLog({ taskName: text, notes: text })], 'metric').text;

    expect(csv).toContain(`,"'${text}",,,"'${text}"`);
  },
);

test('quotes, commas and line breaks stay inside their cell', () => {
  const csv = createHistoryCsv([buildLog({ notes: '2" hose,\nnew' })], 'metric').text;

  expect(csv).toContain('"2"" hose,\nnew"\r\n');
});

import { createReportDetailsSchema } from '@/lib/traffic/reportDetailsForm';

const schema = createReportDetailsSchema('imperial');
const EMPTY_FIELDS = { kind: 'height', height: { amount: '', inches: '' }, weight: '', note: '' };

test('converts feet and inches to metres', () => {
  const details = schema.parse({ ...EMPTY_FIELDS, height: { amount: '11', inches: '6' } });

  expect(details.limitM).toBeCloseTo(3.505, 3);
});

test('accepts a note without a figure', () => {
  expect(schema.parse({ ...EMPTY_FIELDS, note: ' No sign ' })).toEqual({
    kind: 'height',
    limitM: null,
    limitKg: null,
    note: 'No sign',
  });
});

test('ignores the text of the other kind', () => {
  const height = { amount: 'low', inches: '' };

  const details = schema.parse({ ...EMPTY_FIELDS, kind: 'weight', height, weight: '10,000' });

  expect([details.limitM, Math.round(details.limitKg!)]).toEqual([null, 4536]);
});

test('refuses tons typed as pounds, and names the range', () => {
  const { error } = schema.safeParse({ ...EMPTY_FIELDS, kind: 'weight', weight: '5' });

  expect(error?.issues).toMatchObject([
    { path: ['weight'], message: 'Enter a number from 2,000 lb to 200,000 lb.' },
  ]);
});

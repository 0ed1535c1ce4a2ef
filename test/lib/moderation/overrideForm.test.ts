import {
  createOverrideSchema,
  getOverrideValues,
  type OverrideValues,
} from '@/lib/moderation/overrideForm';

import { buildReport } from '../../fakes/api/moderationBuilders';

function parseValues(values: Partial<OverrideValues>) {
  return createOverrideSchema('imperial').safeParse({
    ...getOverrideValues('imperial'),
    ...values,
  });
}

test('a clearance in feet and inches becomes meters', () => {
  const { data } = parseValues({ dimension: { amount: '11', inches: '6' } });

  expect(data?.limitM).toBeCloseTo(3.5052, 3);
});

test('a reported weight fills the form in pounds and reads back in kilograms', () => {
  const report = buildReport({ kind: 'weight', limitM: null, limitKg: 4535.9237 });
  const values = getOverrideValues('imperial', report);

  expect(values.weight).toBe('10,000');
  expect(parseValues(values).data?.limitKg).toBeCloseTo(4535.92, 1);
});

test('a pass takes a radius and ignores the fields of other kinds', () => {
  const { data } = parseValues({ kind: 'hazardousPass', radius: '2', weight: 'heavy' });

  expect(data).toEqual({ kind: 'hazardousPass', note: '', radiusM: 3219 });
});

test.each([
  [{ amount: '', inches: '' }, /^Enter the posted limit/],
  [{ amount: '115', inches: '' }, /^Enter a number from/],
])('a missing or implausible clearance is refused: %#', (dimension, expectedMessage) => {
  expect(parseValues({ dimension }).error?.issues).toMatchObject([
    { path: ['dimension'], message: expect.stringMatching(expectedMessage) },
  ]);
});

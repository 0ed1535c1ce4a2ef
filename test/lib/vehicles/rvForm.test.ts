import {
  convertRvFormValues,
  createRvFormSchema,
  NEW_RV_DRAFT,
  toRvFormValues,
  type RvFormContext,
  type RvFormValues,
} from '@/lib/vehicles/rvForm';

import { buildRv } from '../../fakes/api/accounts';

const savedContext: RvFormContext = { saved: buildRv(), unitSystem: 'imperial' };

function parseForm(changes: Partial<RvFormValues>, context = savedContext) {
  return createRvFormSchema(context).safeParse({ ...toRvFormValues(context), ...changes });
}

const listInvalidFields = (result: ReturnType<typeof parseForm>) =>
  result.error?.issues.map(({ path }) => path[0]);

test('an empty form names every required field at once', () => {
  expect(listInvalidFields(parseForm({}, { ...savedContext, saved: NEW_RV_DRAFT }))).toEqual([
    'name',
    'heightM',
    'lengthM',
    'weightKg',
  ]);
});

test('a 38 m height is refused with the plausible range', () => {
  const result = parseForm(
    { heightM: { amount: '38', inches: '' } },
    { ...savedContext, unitSystem: 'metric' },
  );

  expect(result.error?.issues[0].message).toBe(
    '38 m doesn’t look right. It should be between 1.5 m and 4.6 m.',
  );
});

test('untouched metric values survive an edit in feet and pounds', () => {
  expect(parseForm({ name: 'Renamed' }).data).toMatchObject({
    heightM: 3.8,
    lengthM: 11,
    widthM: 2.6,
    weightKg: 9000,
  });
});

test.each([{ type: 'fifthWheel' }, { towing: true }] as const)(
  '%j requires the second vehicle',
  (changes) => {
    expect(listInvalidFields(parseForm(changes))).toEqual(['towLengthM', 'towWeightKg']);
  },
);

test('the second vehicle is dropped when towing is switched off', () => {
  const context = {
    ...savedContext,
    saved: buildRv({ towing: true, towLengthM: 5, towWeightKg: 1500 }),
  };

  expect(parseForm({ towing: false }, context).data).toMatchObject({
    towLengthM: null,
    towWeightKg: null,
  });
});

test('switching units converts what was typed', () => {
  const values = {
    ...toRvFormValues(savedContext),
    heightM: { amount: '13', inches: '4' },
    weightKg: '22,046',
  };

  expect(convertRvFormValues(values, savedContext, 'metric')).toMatchObject({
    heightM: { amount: '4.06' },
    lengthM: { amount: '11' },
    weightKg: '10,000',
  });
});

import {
  createCorrectionSchema,
  createReviewSchema,
  getCorrectionValues,
  getReviewValues,
  getSuggestionValues,
  suggestionSchema,
  type ReviewValues,
} from '@/lib/reviews/forms';

import { buildCampground } from '../../fakes/api/directoryBuilders';

function parseReview(values: Partial<ReviewValues>) {
  return createReviewSchema('imperial').safeParse({
    ...getReviewValues(),
    overall: 4,
    text: 'x'.repeat(20),
    ...values,
  });
}

test.each<[Partial<ReviewValues>, string]>([
  [{ overall: null }, 'Choose an overall rating.'],
  [{ text: `  ${'x'.repeat(19)}  ` }, 'Your review needs at least 20 characters.'],
  [{ text: '🚐'.repeat(19) }, 'Your review needs at least 20 characters.'],
  [{ text: 'x'.repeat(2001) }, 'Your review can have at most 2,000 characters.'],
  [{ downMbps: '0' }, 'Choose the carrier you tested.'],
  [{ downMbps: '2001', carrier: 'att' }, 'Enter a download speed from 0 to 2,000 Mbps.'],
])('review case %# is refused with its reason', (values, expectedMessage) => {
  expect(parseReview(values).error?.issues.map(({ message }) => message)).toEqual([
    expectedMessage,
  ]);
});

test('2,000 emoji are 2,000 characters', () => {
  expect(parseReview({ text: '🚐'.repeat(2000) }).success).toBe(true);
});

test('an empty speed is unknown, not zero', () => {
  expect(parseReview({ downMbps: '' }).data?.downMbps).toBeNull();
});

describe('a correction', () => {
  const campground = buildCampground({ amenities: ['wifi', 'pool'], maxSiteLengthM: 12 });
  const schema = createCorrectionSchema(campground);
  const values = getCorrectionValues(campground);

  test('holds only what changed', () => {
    expect(schema.parse({ ...values, amenities: ['pool', 'wifi'], discounts: ['aaa'] })).toEqual({
      discounts: ['aaa'],
    });
  });

  test('is refused when nothing changed', () => {
    expect(schema.safeParse(values).success).toBe(false);
  });
});

test.each([
  ['example.com/rv', 'https://example.com/rv'],
  ['', ''],
  ['not a website', undefined],
  ['javascript:alert(1)', undefined],
])('the website %p becomes %p', (website, expected) => {
  const values = {
    ...getSuggestionValues(),
    name: 'New Park',
    position: { lat: 1, lng: 2 },
    website,
  };

  expect(suggestionSchema.safeParse(values).data?.website).toBe(expected);
});

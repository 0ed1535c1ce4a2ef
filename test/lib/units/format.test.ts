import {
  formatBytes,
  formatDimension,
  formatDimensionLimit,
  formatDistance,
  formatDuration,
  getSpeedParts,
  formatWeight,
  formatWeightLimit,
} from '@/lib/units';

describe('formatDimension', () => {
  test.each([
    [4.064, 'imperial', '13′4″'],
    [12.8016, 'imperial', '42′'],
    [3.655, 'imperial', '12′'],
    [3.8, 'metric', '3.8 m'],
    [4.064, 'metric', '4.06 m'],
  ] as const)('formats %p m in %s as %s', (meters, unitSystem, expected) => {
    expect(formatDimension(meters, unitSystem)).toBe(expected);
  });
});

describe('limits', () => {
  test('a clearance between two inches rounds down', () => {
    expect(formatDimensionLimit(3.5, 'imperial')).toBe('11′5″');
  });

  test('a clearance stored in whole millimetres reads as it was posted', () => {
    expect(formatDimensionLimit(3.581, 'imperial')).toBe('11′9″');
  });

  test('a weight limit stored in whole kilograms reads as it was posted', () => {
    expect(formatWeightLimit(7257, 'imperial')).toBe('16,000 lb');
  });
});

describe('formatDistance', () => {
  test.each([
    [37, 'imperial', '120 ft'],
    [150, 'imperial', '500 ft'],
    [483, 'imperial', '0.3 mi'],
    [16050, 'imperial', '10 mi'],
    [1_937_650, 'imperial', '1,204 mi'],
    [430, 'metric', '450 m'],
    [980, 'metric', '1.0 km'],
  ] as const)('formats %p m in %s as %s', (meters, unitSystem, expected) => {
    expect(formatDistance(meters, unitSystem)).toBe(expected);
  });
});

test.each([
  [0, '0 min'],
  [20, '1 min'],
  [3590, '1 hr'],
  [7500, '2 hr 5 min'],
])('formatDuration formats %p s as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [1200, '2 KB'],
  [4_200_000, '4.2 MB'],
  [999_900_000, '1 GB'],
])('formatBytes formats %p as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test('formatWeight groups thousands', () => {
  expect(formatWeight(10886.217, 'imperial')).toBe('24,000 lb');
});

test('getSpeedParts converts metres per second', () => {
  expect(getSpeedParts(24.5872, 'imperial')).toEqual({ value: '55', unit: 'mph' });
});

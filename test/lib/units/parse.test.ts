import {
  parseDimension,
  parseNumber,
  parseOdometer,
  parseWeight,
  toDimensionInput,
  toDisplayOdometer,
  type ParseResult,
} from '@/lib/units';

function getValue(result: ParseResult): number {
  if (!result.ok) throw new Error(`Expected a value, received error "${result.error}".`);
  return result.value;
}

describe('parseNumber', () => {
  test.each([
    ['12500', 'imperial', 12500],
    [' 12,500 ', 'imperial', 12500],
    ['12 500', 'metric', 12500],
    ['1,250.5', 'imperial', 1250.5],
    ['3,8', 'metric', 3.8],
    ['.5', 'imperial', 0.5],
  ] as const)('reads %p in %s as %p', (text, unitSystem, expected) => {
    expect(getValue(parseNumber(text, unitSystem))).toBe(expected);
  });

  test.each([
    ['', 'empty'],
    ['3,8', 'ambiguousComma'],
    ['12,50,0', 'ambiguousComma'],
    ['-4', 'negative'],
    ['1e5', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['9'.repeat(400), 'notANumber'],
  ])('rejects %p as %s', (text, error) => {
    expect(parseNumber(text, 'imperial')).toEqual({ ok: false, error });
  });
});

describe('parseWeight', () => {
  test.each(['12,500', '12500 lb', '12500lbs.', '12,500 Pounds'])('reads %p as pounds', (text) => {
    expect(getValue(parseWeight(text, 'imperial'))).toBe(5669.905);
  });

  test('a typed unit overrides the unit setting', () => {
    expect(getValue(parseWeight('9000 kg', 'imperial'))).toBe(9000);
  });

  test.each([
    ['12.500', 'ambiguousPoint'],
    ['6 tons', 'unknownUnit'],
    ['6 constructor', 'unknownUnit'],
  ])('rejects %p as %s', (text, error) => {
    expect(parseWeight(text, 'metric')).toEqual({ ok: false, error });
  });
});

describe('parseDimension', () => {
  test.each([
    ['13', '4'],
    ['13 ft', '4 in'],
    [`13'4"`, ''],
    ['13’ 4”', ''],
    ['13 ft 4 in', ''],
    ['13 feet 4', ''],
  ])('reads %p and %p as 13 ft 4 in', (amount, inches) => {
    expect(getValue(parseDimension({ amount, inches }, 'imperial'))).toBe(4.064);
  });

  test.each(['3.8', '3,8', '3,8 m', '380 cm'])('reads %p as 3.8 m', (amount) => {
    expect(getValue(parseDimension({ amount, inches: '' }, 'metric'))).toBe(3.8);
  });

  test('ignores inches that a change to metric left hidden', () => {
    expect(getValue(parseDimension({ amount: '11', inches: '6' }, 'metric'))).toBe(11);
  });

  test.each([
    ['12.10', '', 'fractionalFeet'],
    ['12', '14', 'inchesOutOfRange'],
    [`13'4"`, '4', 'inchesGivenTwice'],
    ['', '', 'empty'],
  ])('rejects %p and %p as %s', (amount, inches, error) => {
    expect(parseDimension({ amount, inches }, 'imperial')).toEqual({ ok: false, error });
  });

  test('every whole inch up to 80 ft reads back as it was typed', () => {
    const inputs = Array.from({ length: 960 }, (_, index) => ({
      amount: String(Math.floor(index / 12)),
      inches: String(index % 12),
    }));

    expect(
      inputs.map((input) =>
        toDimensionInput(getValue(parseDimension(input, 'imperial')), 'imperial'),
      ),
    ).toEqual(inputs);
  });
});

test('whole miles survive storage as whole kilometres', () => {
  const readings = Array.from({ length: 2000 }, (_, index) => 48_000 + index);

  expect(
    readings.map((miles) =>
      toDisplayOdometer(getValue(parseOdometer(String(miles), 'imperial')), 'imperial'),
    ),
  ).toEqual(readings);
});

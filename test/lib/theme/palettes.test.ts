import { palettes, type ColorName } from '@/lib/theme';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors: ColorName[] = [
  'text',
  'textSecondary',
  'textMuted',
  'accentText',
  'successText',
  'warningText',
  'errorText',
];
const surfaceColors: ColorName[] = [
  'background',
  'surface',
  'surfaceRaised',
  'surfaceMuted',
  'accentTint',
  'successTint',
  'warningTint',
  'errorTint',
];
const colorPairs: [ColorName, ColorName][] = [
  ...textColors.flatMap((text) =>
    surfaceColors.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'errorFill'],
  ['onInverse', 'inverseSurface'],
];

test.each(['light', 'dark'] as const)(
  'every %s text colour meets WCAG AA on every surface',
  (scheme) => {
    const colors = palettes[scheme];

    const failingPairs = colorPairs.filter(
      ([text, surface]) => getContrast(colors[text], colors[surface]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);

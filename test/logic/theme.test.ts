import { colors, identityGradients } from '../../src/shared/theme';

const WCAG_AA_CONTRAST = 4.5;
const SURFACE_NAMES = [
  'backgroundDeep',
  'background',
  'surfaceLow',
  'surface',
  'surfaceHigh',
  'surfaceHighest',
] as const;
const TEXT_NAMES = [
  'foreground',
  'secondary',
  'muted',
  'accent',
  'live',
  'coin',
  'danger',
  'like',
] as const;

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(lighterColor: string, darkerColor: string): number {
  return (getLuminance(lighterColor) + 0.05) / (getLuminance(darkerColor) + 0.05);
}

test.each(TEXT_NAMES)('%s text meets WCAG AA on every surface', textName => {
  const contrasts = SURFACE_NAMES.map(name => getContrast(colors[textName], colors[name]));
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
});

test('onAccent text meets WCAG AA on every identity gradient', () => {
  const contrasts = identityGradients.flat().map(color => getContrast(color, colors.onAccent));
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
});

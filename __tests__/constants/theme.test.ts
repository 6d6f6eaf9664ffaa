import { BACKGROUND_TINTS, THEMES, TONES } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairsBelow(minContrast: number, pairs: string[][]) {
  return pairs.filter((pair) => {
    const [lighter, darker] = pair.map(calculateLuminance).sort((first, second) => second - first);
    return !((lighter + 0.05) / (darker + 0.05) >= minContrast);
  });
}

function listColorPairs(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const THEME_CASES = Object.values(THEMES).flatMap((themes) => Object.values(themes));

describe.each(THEME_CASES)('$scheme theme on $surfaceKind', ({ scheme, surfaceKind, colors }) => {
  const toneColors = TONES.map((tone) => colors[tone]);

  test('text is readable on every neutral fill', () => {
    const tints =
      scheme === 'light' && surfaceKind === 'background'
        ? BACKGROUND_TINTS.map((tint) => tint.color)
        : [];
    const fills = [
      colors.background,
      colors.surface,
      colors.surfaceVariant,
      colors.surfaceRaised,
      colors.control,
      ...tints,
    ];

    expect(
      listPairsBelow(
        MIN_TEXT_CONTRAST,
        listColorPairs([colors.onSurface, colors.onSurfaceVariant, ...toneColors], fills),
      ),
    ).toEqual([]);
  });

  test('text is readable on every colored fill', () => {
    const pairs = [
      ...TONES.map((tone) => [colors[tone], colors[`${tone}Container`]]),
      ...listColorPairs([colors.onPrimary], [colors.primary, ...toneColors]),
      [colors.onSelection, colors.selection],
      [colors.onBrand, colors.brand],
    ];

    expect(listPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  test('control borders and indicators stand out from a card', () => {
    expect(
      listPairsBelow(
        MIN_GRAPHIC_CONTRAST,
        listColorPairs([colors.outline, colors.indicator], [colors.surface]),
      ),
    ).toEqual([]);
  });
});

import { darkTheme, lightTheme, tones, type ColorName } from '.';

const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((index) => Number.parseInt(color.slice(index, index + 2), 16) / 255);
}

function blendColors(tint: string, background: string): number[] {
  const alpha = Number.parseInt(tint.slice(7), 16) / 255;
  return parseChannels(tint).map((channel, index) => channel * alpha + parseChannels(background)[index] * (1 - alpha));
}

/** The formulas are those of WCAG 2. */
function calculateContrast(...colors: number[][]): number {
  const luminances = colors.map((channels) => {
    const [red, green, blue] = channels.map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  });
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })));
}

const OPAQUE_PAIRS = [
  ...combineColors(['text', 'textSecondary', 'action', 'success', 'warning', 'danger'], ['background', 'surface']),
  ...combineColors(['text', 'textSecondary'], ['surfaceMuted', 'surfaceRaised', 'track', 'actionTint']),
  ...combineColors(['onAction'], ['action']),
  ...combineColors(['onAccent'], ['accent']),
  ...combineColors(['onDanger'], ['danger']),
  ...combineColors(['onSelected'], ['selected']),
  ...Object.values(tones).filter((tone) => tone !== tones.header),
];

test('the formula gives 21:1 for black on white', () => {
  expect(calculateContrast([0, 0, 0], [1, 1, 1])).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])(
  'the %s theme has a text contrast of 4.5:1',
  (_name, { colors, headerGradient, passGradient, inactivePassGradient }) => {
    test.each(OPAQUE_PAIRS)('$foreground on $background', ({ foreground, background }) => {
      const contrast = calculateContrast(parseChannels(colors[foreground]), parseChannels(colors[background]));

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    describe.each([...new Set([...headerGradient, ...passGradient, ...inactivePassGradient])])(
      'on the gradient stop %s',
      (stop) => {
        test.each(['onHeader', 'onHeaderSecondary', 'accent'] as const)('%s', (foreground) => {
          expect(calculateContrast(parseChannels(colors[foreground]), parseChannels(stop))).toBeGreaterThanOrEqual(
            MIN_TEXT_CONTRAST,
          );
        });

        test('onHeader on headerTint', () => {
          const contrast = calculateContrast(parseChannels(colors.onHeader), blendColors(colors.headerTint, stop));

          expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
        });
      },
    );
  },
);

import { THEMES } from './theme';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'accent',
  'chordText',
  'error',
  'success',
  'sectionBridge',
];
const SURFACE_COLORS = [
  'background',
  'surface',
  'surfaceElevated',
  'accentTint',
  'chordTint',
  'errorTint',
  'successTint',
  'stageBackground',
];

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')].map((byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['dark', 'light'])(
  'every %s text color has 4.5:1 contrast on every surface',
  (themeName) => {
    const { colors } = THEMES[themeName];
    const failingPairs = TEXT_COLORS.flatMap((text) =>
      SURFACE_COLORS.filter(
        (surface) => getContrastRatio(colors[text], colors[surface]) < MIN_CONTRAST_RATIO,
      ).map((surface) => `${text} on ${surface}`),
    );
    expect(failingPairs).toEqual([]);
  },
);

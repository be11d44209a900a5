/** Writes the chart fonts' advance widths. After changing a font, run `npx tsx` on this file. */
import { writeFileSync } from 'node:fs';
import { openSync } from 'fontkit';
import { FONTS } from '../src/constants/theme';

const OUTPUT_PATH = 'src/domain/layout/fontMetrics.generated.json';
const UNITS_PER_EM = 1000;
const PACKAGE_NAMES = { Inter: 'inter', JetBrainsMono: 'jetbrains-mono' };

/** Inclusive ranges: Latin, Greek and Cyrillic; Vietnamese; punctuation and currency signs. */
const CODE_POINT_RANGES = [
  [0x20, 0x4ff],
  [0x1ea0, 0x1eff],
  [0x2000, 0x20bf],
];

function openFont(fontFamily) {
  const [familyName, weightName] = fontFamily.split('_');
  const packageDirectory = `node_modules/@expo-google-fonts/${PACKAGE_NAMES[familyName]}`;
  return openSync(`${packageDirectory}/${weightName}/${fontFamily}.ttf`);
}

/** Returns one array of widths per range, with -1 for a character that the font lacks. */
function readAdvanceWidths(font) {
  return CODE_POINT_RANGES.map(([firstCodePoint, lastCodePoint]) =>
    Array.from({ length: lastCodePoint - firstCodePoint + 1 }, (_, index) => {
      const codePoint = firstCodePoint + index;
      if (!font.hasGlyphForCodePoint(codePoint)) return -1;
      const { advanceWidth } = font.glyphForCodePoint(codePoint);
      return Math.round((advanceWidth * UNITS_PER_EM) / font.unitsPerEm);
    }),
  );
}

const fontMetrics = {
  unitsPerEm: UNITS_PER_EM,
  ranges: CODE_POINT_RANGES,
  advanceWidths: Object.fromEntries(
    Object.entries(FONTS).map(([name, family]) => [name, readAdvanceWidths(openFont(family))]),
  ),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(fontMetrics)}\n`);

import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { FRET_SPAN, MUTED_FRET } from '../../domain/chords/diagrams/guitarFingering';

const STRING_COUNT = 6;
const STRING_SPACING = 9;
const FRET_SPACING = 11;
const GRID_LEFT = 15;
const GRID_TOP = 9;
const GRID_WIDTH = (STRING_COUNT - 1) * STRING_SPACING;
const GRID_HEIGHT = FRET_SPAN * FRET_SPACING;
const DOT_DIAMETER = 7;

const GRID_PATH = [
  ...Array.from(
    { length: STRING_COUNT },
    (_, index) => `M${getStringX(index)} ${GRID_TOP}v${GRID_HEIGHT}`,
  ),
  ...Array.from(
    { length: FRET_SPAN + 1 },
    (_, index) => `M${GRID_LEFT} ${GRID_TOP + index * FRET_SPACING}h${GRID_WIDTH}`,
  ),
].join('');
const NUT_PATH = `M${GRID_LEFT - 0.5} ${GRID_TOP}h${GRID_WIDTH + 1}`;

function getStringX(stringIndex) {
  return GRID_LEFT + stringIndex * STRING_SPACING;
}

function getCirclePath(x, y, diameter) {
  const arc = `a${diameter / 2} ${diameter / 2} 0 1 0`;
  return `M${x - diameter / 2} ${y}${arc} ${diameter} 0${arc} ${-diameter} 0`;
}

/** A cross above a muted string, and a ring above an open one. */
function getStringMarkPath(fret, stringIndex) {
  const x = getStringX(stringIndex);
  if (fret === MUTED_FRET) return `M${x - 2} 1.5l4 4m0 -4l-4 4`;
  return fret === 0 ? getCirclePath(x, 3.5, 4.5) : '';
}

/** Draws a `voicing` from `getGuitarFingering`. Marks of one color share a path, to save views. */
export function GuitarDiagram({ voicing: { frets, baseFret, barres } }) {
  const { colors } = useTheme();
  const getFretY = (fret) => GRID_TOP + (fret - baseFret + 0.5) * FRET_SPACING;
  const dotPaths = frets.map((fret, index) =>
    fret > 0 ? getCirclePath(getStringX(index), getFretY(fret), DOT_DIAMETER) : '',
  );
  const barrePaths = barres.map(
    ({ fret, firstStringIndex, lastStringIndex }) =>
      `M${getStringX(firstStringIndex)} ${getFretY(fret) - DOT_DIAMETER / 2}v${DOT_DIAMETER}` +
      `H${getStringX(lastStringIndex)}v${-DOT_DIAMETER}z`,
  );

  return (
    <Svg width={GRID_WIDTH + 2 * GRID_LEFT} height={GRID_TOP + GRID_HEIGHT + 1}>
      <Path
        d={GRID_PATH + frets.map(getStringMarkPath).join('')}
        stroke={colors.textTertiary}
        strokeWidth={0.8}
        fill="none"
      />
      {baseFret === 1 ? (
        <Path d={NUT_PATH} stroke={colors.textSecondary} strokeWidth={2} />
      ) : (
        <SvgText
          x={GRID_LEFT - 4.5}
          y={getFretY(baseFret) + 3}
          textAnchor="end"
          fontFamily={FONTS.bold}
          fontSize={9}
          fill={colors.textSecondary}
        >
          {baseFret}
        </SvgText>
      )}
      <Path d={[...dotPaths, ...barrePaths].join('')} fill={colors.accent} />
    </Svg>
  );
}

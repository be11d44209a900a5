import Svg, { Path } from 'react-native-svg';
import { SPACING, THEMES } from '../../constants/theme';
import { KEYBOARD_KEY_COUNT } from '../../domain/chords/diagrams/keyboardVoicing';
import { wrapSemitones } from '../../domain/chords/notes';

const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];
const WHITE_KEY_SIZE = { width: 9, height: 42 };
const BLACK_KEY_SIZE = { width: 6, height: 26 };

const ALL_KEYS = Array.from({ length: KEYBOARD_KEY_COUNT }, (_, key) => key);
const BLACK_KEYS = ALL_KEYS.filter((key) => BLACK_PITCH_CLASSES.includes(wrapSemitones(key)));
const WHITE_KEYS = ALL_KEYS.filter((key) => !BLACK_KEYS.includes(key));

/** A keyboard is black and white in both themes. */
const {
  textPrimary: WHITE,
  background: BLACK,
  accent: PRESSED_WHITE,
  primary: PRESSED_BLACK,
} = THEMES.dark.colors;

function getKeyPath(key) {
  const isBlack = BLACK_KEYS.includes(key);
  const { width, height } = isBlack ? BLACK_KEY_SIZE : WHITE_KEY_SIZE;
  const whiteKeyX = WHITE_KEYS.indexOf(isBlack ? key + 1 : key) * WHITE_KEY_SIZE.width;
  const x = SPACING.sm + whiteKeyX - (isBlack ? width / 2 : 0);
  return `M${x} ${SPACING.xs}h${width}v${height}h${-width}z`;
}

/** Draws a `voicing` from `getKeyboardVoicing`. */
export function KeyboardDiagram({ voicing }) {
  const isPressed = (key) => voicing.includes(key);
  const layers = [
    { keys: WHITE_KEYS, fill: WHITE },
    { keys: WHITE_KEYS.filter(isPressed), fill: PRESSED_WHITE },
    { keys: BLACK_KEYS, fill: BLACK },
    { keys: BLACK_KEYS.filter(isPressed), fill: PRESSED_BLACK },
  ];
  return (
    <Svg
      width={WHITE_KEYS.length * WHITE_KEY_SIZE.width + 2 * SPACING.sm}
      height={SPACING.xs + WHITE_KEY_SIZE.height + 1}
    >
      {layers.map(({ keys, fill }, index) => (
        <Path
          key={index}
          d={keys.map(getKeyPath).join('')}
          fill={fill}
          stroke={BLACK}
          strokeWidth={0.8}
        />
      ))}
    </Svg>
  );
}

import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';

const GLYPH_SIZE = 20;
const PATHS = {
  sharp: {
    stems: 'M9.6 4.2V21.4M14.4 2.6V19.8',
    body: 'M6.5 8.6l11-3v3l-11 3zM6.5 15.4l11-3v3l-11 3z',
  },
  flat: {
    stems: 'M8.6 2.8V20.4',
    body: 'M8.6 11.8C12 8.6 17 9.6 17 13c0 3.2-4.4 6-8.4 8.2v-1.8c2.8-1.8 5.4-4 5.4-6.2 0-2.2-3-2-5.4.4z',
  },
};

/** A decorative ♯ or ♭, which the bundled font lacks. `accidental` is "sharp" or "flat". */
export function AccidentalGlyph({ accidental, color = 'textPrimary' }) {
  const { colors } = useTheme();
  const { stems, body } = PATHS[accidental];
  return (
    <Svg aria-hidden width={GLYPH_SIZE} height={GLYPH_SIZE} viewBox="0 0 24 24">
      <Path d={stems} stroke={colors[color]} strokeWidth={1.6} strokeLinecap="round" />
      <Path d={body} fill={colors[color]} />
    </Svg>
  );
}

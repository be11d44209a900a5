import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { preserveSpaces } from '../../../components/chart/ChartText';
import { RADIUS, SPACING } from '../../../constants/theme';
import { getClusterStart } from '../../../domain/layout/measureText';
import { createStylesHook } from '../../../hooks/createStylesHook';

const CALLOUT_WIDTH = 168;
const CHORD_ONLY_CALLOUT_WIDTH = 96;
/** The distance in points above the target row, which keeps the callout clear of the finger. */
const CALLOUT_OFFSET = 76;
const CONTEXT_LENGTH = 6;

/** The caret where a dragged chord will land, and a callout above the finger that repeats it. */
export function DragPreview({ line, drag, lineWidth }) {
  const styles = useStyles();
  const { chordIndex, position, rowY, caret } = drag;
  const width = line.chordOnly ? CHORD_ONLY_CALLOUT_WIDTH : CALLOUT_WIDTH;
  const left = Math.max(0, Math.min(caret.x - width / 2, lineWidth - width));

  function sliceText(start, end) {
    const { text } = line;
    return preserveSpaces(text.slice(getClusterStart(text, start), getClusterStart(text, end)));
  }

  return (
    <>
      <View style={[styles.caret, { left: caret.x - 1, top: caret.y, height: caret.height }]} />
      <View style={[styles.callout, { width, left, top: rowY - CALLOUT_OFFSET }]}>
        <CalloutText variant="subheading" color="chordText" isCentered>
          {line.chords[chordIndex].chord}
        </CalloutText>
        {!line.chordOnly && (
          <View style={styles.context}>
            <CalloutText color="textSecondary" style={[styles.half, styles.before]}>
              {sliceText(Math.max(0, position - CONTEXT_LENGTH), position)}
            </CalloutText>
            <View style={styles.calloutCaret} />
            <CalloutText style={styles.half}>
              {sliceText(position, position + CONTEXT_LENGTH)}
            </CalloutText>
          </View>
        )}
      </View>
    </>
  );
}

function CalloutText(textProps) {
  return <AppText allowFontScaling={false} numberOfLines={1} {...textProps} />;
}

const useStyles = createStylesHook((colors) => ({
  caret: { position: 'absolute', width: 2, backgroundColor: colors.accent, pointerEvents: 'none' },
  callout: {
    position: 'absolute',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceElevated,
    boxShadow: '0 4px 14px #00000055',
    pointerEvents: 'none',
  },
  context: { flexDirection: 'row', gap: 1 },
  half: { flex: 1, fontSize: 19, lineHeight: 26 },
  before: { textAlign: 'right' },
  calloutCaret: { width: 2, backgroundColor: colors.accent },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ChartText, getFontStyle } from '../../../components/chart/ChartText';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { isChordToken } from '../../../domain/chords/parseChord';
import { getWordAtOffset } from '../../../domain/layout/hitTest';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useChordGesture } from './useChordGesture';

/** The target extends this far to each side of the chip, over the empty part of the chord row. */
const TARGET_MARGIN = 6;

function getChordLabel({ chord, word, isParseable }, t) {
  const name = word ? t('editor.line.chordOnWord', { chord, word }) : chord;
  return isParseable ? name : `${name}. ${t('editor.picker.unparseable')}`;
}

export function DraggableChord({
  line,
  segment,
  metrics,
  isSelected,
  isDragged,
  onPress,
  ...dragHandlers
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chord } = line.chords[segment.chordIndex];
  const isParseable = isChordToken(chord);
  const word = !line.chordOnly && getWordAtOffset(line.text, segment.startOffset)?.word;
  const label = getChordLabel({ chord, word, isParseable }, t);
  const gesture = useChordGesture({ testId: label, ...dragHandlers });
  const frame = {
    left: segment.x - TARGET_MARGIN,
    top: segment.y,
    height: line.chordOnly ? segment.rowHeight : metrics.chordRowHeight + SPACING.xs,
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.frame, frame, isDragged && styles.dragged]}>
        <Touchable aria-label={label} style={styles.target} onPress={onPress}>
          <View
            style={[
              styles.chip,
              { width: segment.chordWidth, height: metrics.chordRowHeight - SPACING.xs },
              !isParseable && styles.unparseableChip,
              isSelected && styles.selectedChip,
            ]}
          >
            <ChartText
              style={[
                getFontStyle(metrics.chord),
                isParseable ? styles.name : styles.unparseableName,
                isSelected && styles.selectedName,
              ]}
            >
              {segment.chord}
            </ChartText>
          </View>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { position: 'absolute' },
  dragged: { opacity: 0.35 },
  target: { flex: 1, justifyContent: 'center', paddingHorizontal: TARGET_MARGIN },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.chordTint,
  },
  unparseableChip: { backgroundColor: colors.errorTint },
  selectedChip: { backgroundColor: colors.primary },
  name: { color: colors.chordText },
  unparseableName: { color: colors.error, textDecorationLine: 'underline' },
  selectedName: { color: colors.onPrimary },
}));

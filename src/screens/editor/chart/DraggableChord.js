import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ChartText, getFontStyle } from '../../../components/chart/ChartText';
import { Touchable } from '../../../components/Touchable';
import { RADIUS } from '../../../constants/theme';
import { isChordToken } from '../../../domain/chords/parseChord';
import { getWordAtOffset } from '../../../domain/layout/hitTest';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useChordGesture } from './useChordGesture';

/** The target extends this far beside and above the chip. */
const TARGET_MARGIN = 6;
const CHIP_TOP_MARGIN = 3;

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
  const chipHeight = metrics.chordRowHeight - CHIP_TOP_MARGIN;
  const frame = line.chordOnly
    ? { top: segment.y, height: segment.rowHeight }
    : { top: segment.y - TARGET_MARGIN, height: metrics.chordRowHeight + TARGET_MARGIN };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={[
          styles.frame,
          frame,
          { left: segment.x - TARGET_MARGIN },
          isDragged && styles.dragged,
        ]}
      >
        <Touchable
          aria-label={label}
          style={[styles.target, line.chordOnly && styles.centered]}
          onPress={onPress}
        >
          <View
            style={[
              styles.chip,
              { width: segment.chordWidth, height: chipHeight },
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
  target: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: TARGET_MARGIN },
  centered: { justifyContent: 'center' },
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

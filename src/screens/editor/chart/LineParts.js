import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChartText, getFontStyle } from '../../../components/chart/ChartText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADIUS } from '../../../constants/theme';
import { WIDTH_TOLERANCE } from '../../../domain/layout/chartMetrics';
import { createStylesHook } from '../../../hooks/createStylesHook';

/** The points that the highlight extends around a word: about half a space. */
const WORD_PADDING = 2;

/** `target` is one of the `words` of `layoutLineTargets`. */
export function WordButton({ target, metrics, selectedOffset, onPress }) {
  const styles = useStyles();
  const { word, startOffset, x, width, parts, frame } = target;
  const isSelected = selectedOffset >= startOffset && selectedOffset < startOffset + word.length;
  const boxStyle = {
    left: x - frame.left - WORD_PADDING,
    width: width + 2 * WORD_PADDING,
    height: metrics.lyricRowHeight - 2 * WORD_PADDING,
  };

  return (
    <Touchable aria-label={word} style={[styles.frame, frame]} onPress={onPress}>
      <View style={[styles.wordBox, boxStyle, isSelected && styles.selected]}>
        {parts.map((part, index) => (
          <ChartText
            key={index}
            style={[
              styles.word,
              isSelected && styles.selectedWord,
              getFontStyle({ ...metrics.lyric, lineHeight: boxStyle.height }),
              { left: part.x + WORD_PADDING, width: part.width * WIDTH_TOLERANCE + WORD_PADDING },
            ]}
          >
            {part.text}
          </ChartText>
        ))}
      </View>
    </Touchable>
  );
}

/** A bar line or repeat mark of a chord-only line. */
export function Mark({ segment, metrics }) {
  const styles = useStyles();
  const fontStyle = getFontStyle({ ...metrics.lyric, lineHeight: segment.rowHeight });
  return (
    <ChartText style={[styles.mark, fontStyle, { left: segment.x, top: segment.y }]}>
      {segment.text}
    </ChartText>
  );
}

/** `target` is the `addButton` of `layoutLineTargets`. */
export function AddChordButton({ target: { x, width, frame }, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('editor.line.addChord')}
      style={[styles.frame, frame]}
      onPress={onPress}
    >
      <View
        style={[styles.addChip, { left: x - frame.left, width }, isSelected && styles.selected]}
      >
        <Icon name="add" size={18} color={isSelected ? 'onPrimary' : 'textSecondary'} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { position: 'absolute', justifyContent: 'center' },
  // A long word can overflow into the frame of a short one, which must get the touches there.
  wordBox: { position: 'absolute', bottom: WORD_PADDING, borderRadius: 5, pointerEvents: 'none' },
  word: { position: 'absolute', color: colors.textPrimary },
  selectedWord: { color: colors.onPrimary },
  mark: { position: 'absolute', color: colors.textSecondary },
  addChip: {
    height: 25,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceElevated,
  },
  selected: { backgroundColor: colors.primary },
}));

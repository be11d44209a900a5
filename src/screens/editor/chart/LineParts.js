import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChartText, getFontStyle } from '../../../components/chart/ChartText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { WIDTH_TOLERANCE } from '../../../domain/layout/chartMetrics';
import { createStylesHook } from '../../../hooks/createStylesHook';

/** About half a space, so that the targets of adjacent words meet. */
const WORD_PADDING = 2.5;

/** A word of `listWordTargets`. Its target includes the chord row above it. */
export function WordButton({ target, metrics, selectedOffset, onPress }) {
  const styles = useStyles();
  const { word, startOffset, x, y, width, rowHeight, parts } = target;
  const isSelected = selectedOffset >= startOffset && selectedOffset < startOffset + word.length;
  const frame = { left: x - WORD_PADDING, top: y, width: width + 2 * WORD_PADDING };

  return (
    <Touchable
      aria-label={word}
      style={[styles.positioned, frame, { height: rowHeight }]}
      onPress={onPress}
    >
      {isSelected && <View style={[styles.highlight, { top: metrics.chordRowHeight + 3 }]} />}
      {parts.map((part, index) => (
        <ChartText
          key={index}
          style={[
            styles.word,
            isSelected && styles.selectedWord,
            getFontStyle({ ...metrics.lyric, lineHeight: metrics.lyricRowHeight }),
            { left: part.x + WORD_PADDING, width: part.width * WIDTH_TOLERANCE + WORD_PADDING },
          ]}
        >
          {part.text}
        </ChartText>
      ))}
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

export function AddChordButton({ segment, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('editor.line.addChord')}
      style={[styles.addTarget, { left: segment.x, top: segment.y, height: segment.rowHeight }]}
      onPress={onPress}
    >
      <View style={[styles.addChip, isSelected && styles.selectedChip]}>
        <Icon name="add" size={18} color={isSelected ? 'onPrimary' : 'textSecondary'} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  positioned: { position: 'absolute' },
  highlight: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 2,
    borderRadius: 5,
    backgroundColor: colors.primary,
  },
  word: { position: 'absolute', bottom: 0, color: colors.textPrimary },
  selectedWord: { color: colors.onPrimary },
  mark: { position: 'absolute', color: colors.textSecondary },
  addTarget: { position: 'absolute', width: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  addChip: {
    width: 36,
    height: 25,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceElevated,
  },
  selectedChip: { backgroundColor: colors.primary },
}));

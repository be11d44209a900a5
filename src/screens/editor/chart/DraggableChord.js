import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Touchable } from '../../../components/Touchable';
import { isChordToken } from '../../../domain/chords/parseChord';
import { getWordAtOffset } from '../../../domain/layout/hitTest';
import { ChordChip } from '../ChordChip';
import { useChordGesture } from './useChordGesture';

function getChordLabel(line, { chordIndex, startOffset }, t) {
  const { chord } = line.chords[chordIndex];
  const word = !line.chordOnly && getWordAtOffset(line.text, startOffset)?.word;
  const name = word ? t('editor.line.chordOnWord', { chord, word }) : chord;
  return isChordToken(chord) ? name : `${name}. ${t('editor.picker.unparseable')}`;
}

/** `segment` is one of the `chords` of `layoutLineTargets`. */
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
  const label = getChordLabel(line, segment, t);
  const gesture = useChordGesture({ testId: label, ...dragHandlers });
  const { x, y, rowHeight, frame } = segment;
  const chipY = line.chordOnly ? y + (rowHeight - metrics.chordRowHeight) / 2 : y;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.frame, frame, isDragged && styles.dragged]}>
        <Touchable aria-label={label} style={styles.button} onPress={onPress}>
          <ChordChip
            segment={segment}
            metrics={metrics}
            left={x - frame.left}
            top={chipY - frame.top}
            isSelected={isSelected}
          />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  dragged: { opacity: 0.35 },
  button: { flex: 1 },
});

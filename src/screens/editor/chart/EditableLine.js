import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { moveChord } from '../../../domain/editor/chordEdits';
import { getDropTarget } from '../../../domain/editor/dropTarget';
import { layoutLineTargets } from '../../../domain/editor/lineTargets';
import { getColumnHeight } from '../../../domain/layout/rows';
import { DraggableChord } from './DraggableChord';
import { DragPreview } from './DragPreview';
import { AddChordButton, Mark, WordButton } from './LineParts';

/**
 * Draws a line's words and chords as buttons. `onSelect` gets `{ offset, chordIndex, bottomY }`,
 * with a null `chordIndex` where there is no chord yet.
 */
export function EditableLine({ store, address, line, width, metrics, onSelect }) {
  const [lastDrag, setDrag] = useState(null);
  // Another finger can tap Undo during a drag, which may remove the dragged chord.
  const drag = lastDrag?.line === line ? lastDrag : null;
  const selection = useStore(store, ({ selection: current }) =>
    current?.sectionId === address.sectionId && current.lineIndex === address.lineIndex
      ? current
      : null,
  );
  const { rows, words, chords, marks, addButton } = useMemo(
    () => layoutLineTargets({ line, width, metrics }),
    [line, width, metrics],
  );

  function selectTarget({ startOffset, y, rowHeight }, chordIndex) {
    onSelect({ offset: startOffset, chordIndex, bottomY: y + rowHeight });
  }

  function selectWord(target) {
    const chordIndex = line.chords.findLastIndex(({ offset }) => offset === target.startOffset);
    selectTarget(target, chordIndex === -1 ? null : chordIndex);
  }

  function locateDrop(segment, translation) {
    const target = getDropTarget({ line, rows, metrics, segment, translation });
    return { ...target, line, chordIndex: segment.chordIndex };
  }

  function previewDrop(segment, translation) {
    const target = locateDrop(segment, translation);
    if (target.position !== drag?.position) setDrag(target);
  }

  function dropChord(segment, translation) {
    const { chordIndex, position } = locateDrop(segment, translation);
    store.getState().editLine(address, (current) => moveChord(current, chordIndex, position).line);
  }

  return (
    <View style={[styles.line, { width, height: getColumnHeight(rows) }]}>
      {words.map((target, index) => (
        <WordButton
          key={index}
          target={target}
          metrics={metrics}
          selectedOffset={selection?.offset}
          onPress={() => selectWord(target)}
        />
      ))}
      {marks.map((segment, index) => (
        <Mark key={index} segment={segment} metrics={metrics} />
      ))}
      {chords.map((segment, index) => (
        <DraggableChord
          key={index}
          line={line}
          segment={segment}
          metrics={metrics}
          isSelected={selection?.chordIndex === segment.chordIndex}
          isDragged={drag?.chordIndex === segment.chordIndex}
          onPress={() => selectTarget(segment, segment.chordIndex)}
          onDrag={(translation) => previewDrop(segment, translation)}
          onDrop={(translation) => dropChord(segment, translation)}
          onDragEnd={() => setDrag(null)}
        />
      ))}
      {addButton && (
        <AddChordButton
          target={addButton}
          isSelected={selection?.chordIndex === null}
          onPress={() => selectTarget(addButton, null)}
        />
      )}
      {drag && <DragPreview line={line} drag={drag} lineWidth={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { zIndex: 1, pointerEvents: 'box-none' },
});

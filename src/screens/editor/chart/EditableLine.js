import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { moveChord } from '../../../domain/editor/chordEdits';
import { getDropTarget, listSegments, listWordTargets } from '../../../domain/editor/lineTargets';
import { layoutLine } from '../../../domain/layout/layoutLine';
import { getColumnHeight } from '../../../domain/layout/rows';
import { DraggableChord } from './DraggableChord';
import { DragPreview } from './DragPreview';
import { AddChordButton, Mark, WordButton } from './LineParts';

/** A chord-only line is laid out with this chord at its end, to make room for the add button. */
const SPACER_CHORD = 'MM';

function layoutEditableLine({ line, width, metrics }) {
  if (!line.chordOnly) {
    const rows = layoutLine({ line, width, metrics });
    return { rows, segments: listSegments(rows), words: listWordTargets(line, rows, metrics) };
  }
  const rows = layoutLine({
    line: { ...line, chords: [...line.chords, { offset: line.text.length, chord: SPACER_CHORD }] },
    width,
    metrics: { ...metrics, chordRowHeight: Math.max(metrics.chordRowHeight, TOUCH_TARGET_SIZE) },
  });
  const segments = listSegments(rows);
  return { rows, segments: segments.slice(0, -1), words: [], spacer: segments.at(-1) };
}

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
  const { rows, segments, words, spacer } = useMemo(
    () => layoutEditableLine({ line, width, metrics }),
    [line, width, metrics],
  );

  function selectTarget({ startOffset, y, rowHeight }, chordIndex) {
    onSelect({ offset: startOffset, chordIndex, bottomY: y + rowHeight });
  }

  function selectWord(target) {
    const chordIndex = line.chords.findLastIndex(({ offset }) => offset === target.startOffset);
    selectTarget(target, chordIndex === -1 ? null : chordIndex);
  }

  function locateDrop({ x, y, rowHeight, chordIndex }, translation) {
    const point = { x: x + translation.x, y: y + rowHeight / 2 + translation.y };
    return { line, chordIndex, ...getDropTarget({ line, rows, metrics, chordIndex, ...point }) };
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
      {segments.map((segment, index) =>
        segment.chord === null ? (
          line.chordOnly && <Mark key={index} segment={segment} metrics={metrics} />
        ) : (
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
        ),
      )}
      {spacer && (
        <AddChordButton
          segment={spacer}
          isSelected={selection?.chordIndex === null}
          onPress={() => selectTarget(spacer, null)}
        />
      )}
      {drag && <DragPreview line={line} drag={drag} lineWidth={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { zIndex: 1, pointerEvents: 'box-none' },
});

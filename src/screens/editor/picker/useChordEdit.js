import { useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import {
  insertChord,
  removeChord,
  replaceChord,
  stepChord,
} from '../../../domain/editor/chordEdits';
import { findLine } from '../../../domain/editor/sectionEdits';
import { getWordAtOffset } from '../../../domain/layout/hitTest';

/**
 * The picker's view of the selected chord, and the edits to it. It holds its own copy of the line,
 * so the sheet does not change while it closes.
 */
export function useChordEdit(store, initialSelection) {
  const { haptics } = useServices();
  const { getDraft, editLine } = store.getState();
  const [selection, setSelection] = useState(initialSelection);
  const [line, setLine] = useState(() => findLine(getDraft().sections, initialSelection));
  const { offset, chordIndex } = selection;

  /** The selection changes together with the line, so that the line renders once. */
  function commitLine(newLine, newSelection = null) {
    haptics.playLightImpact();
    editLine(selection, () => newLine);
    store.setState({ selection: newSelection });
  }

  function stepSelection(direction) {
    const result = stepChord(line, chordIndex, direction);
    const newOffset = result.line.chords[result.chordIndex].offset;
    const newSelection = { ...selection, offset: newOffset, chordIndex: result.chordIndex };
    commitLine(result.line, newSelection);
    setSelection(newSelection);
    setLine(result.line);
  }

  return {
    currentChord: line.chords[chordIndex]?.chord ?? null,
    word: line.chordOnly ? null : getWordAtOffset(line.text, offset)?.word,
    canStep: (direction) => stepChord(line, chordIndex, direction).line !== line,
    stepSelection,
    removeSelection: () => commitLine(removeChord(line, chordIndex)),
    setChord: (chord) =>
      commitLine(
        chordIndex === null
          ? insertChord(line, offset, chord)
          : replaceChord(line, chordIndex, chord),
      ),
  };
}

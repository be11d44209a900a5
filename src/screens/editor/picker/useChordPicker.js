import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../../constants/theme';
import { useOverlays } from '../../../hooks/useOverlays';
import { ChordPickerSheet } from './ChordPickerSheet';

/** The points of the list that the picker covers: its height, less the bar below the list. */
const COVERED_HEIGHT = 440;
/** The points that the picker's labels add to that for each unit of the system's font scale. */
const TEXT_HEIGHT = 90;

/** Scrolls `list` until `bottomY` in the selected line, by default its end, is above the picker. */
function scrollAbovePicker(list, { sectionId, lineIndex, bottomY }, coveredHeight) {
  const index = list.props.data.findIndex(
    (item) => item.sectionId === sectionId && item.lineIndex === lineIndex,
  );
  const { y, height } = list.getLayout(index);
  const targetY = list.getFirstItemOffset() + y + (bottomY ?? height);
  const visibleHeight = list.getWindowSize().height - coveredHeight;
  const offset = targetY - visibleHeight;
  // On a phone in landscape the picker covers the whole list, and names the word instead.
  if (visibleHeight > 0 && offset > list.getAbsoluteLastScrollOffset()) {
    list.scrollToOffset({ offset, animated: true });
  }
}

/** Returns a stable `openPicker(selection)`, and the `coveredHeight` of the list in points. */
export function useChordPicker(store, listRef) {
  const { openSheet } = useOverlays();
  const { fontScale } = useWindowDimensions();
  const coveredHeight = COVERED_HEIGHT + TEXT_HEIGHT * (Math.min(fontScale, MAX_FONT_SCALE) - 1);

  const openPicker = useCallback(
    async (selection) => {
      if (store.getState().selection) return;
      store.setState({ selection });
      scrollAbovePicker(listRef.current, selection, coveredHeight);
      await openSheet(ChordPickerSheet, { store, initialSelection: selection });
      store.setState({ selection: null });
    },
    [coveredHeight, listRef, openSheet, store],
  );

  return { openPicker, coveredHeight };
}

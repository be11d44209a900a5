import { useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** In list heights. It is small because every mounted cell re-renders when its index shifts. */
const IDLE_WINDOW_SIZE = 2;
/** The rows that a phone in landscape shows. */
const MIN_VISIBLE_ROW_COUNT = 4;

/**
 * Returns the `windowProps` that widen the list's render window as a drag travels, so that the
 * dragged row stays mounted, and `resetWindow`, to call after the drop.
 */
export function useDragWindow() {
  const [windowSize, setWindowSize] = useState(IDLE_WINDOW_SIZE);
  const startIndex = useSharedValue(0);

  const onDragStart = useCallback(
    ({ index }) => {
      'worklet';
      startIndex.set(index);
    },
    [startIndex],
  );

  const onIndexChange = useCallback(
    ({ index }) => {
      'worklet';
      const screenCount = Math.ceil(Math.abs(index - startIndex.get()) / MIN_VISIBLE_ROW_COUNT);
      scheduleOnRN(setWindowSize, IDLE_WINDOW_SIZE + 2 * screenCount);
    },
    [startIndex],
  );

  return {
    windowProps: { windowSize, onDragStart, onIndexChange },
    resetWindow: () => setWindowSize(IDLE_WINDOW_SIZE),
  };
}

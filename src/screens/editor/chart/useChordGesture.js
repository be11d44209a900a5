import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useServices } from '../../../contexts/ServicesContext';

/** Both are under the distance at which a scroll view takes the touch. */
const DRAG_START_DISTANCE = 6;
const SCROLL_START_DISTANCE = 8;
const LONG_PRESS_MS = 300;

/** Measures from the first touch, since a pan's own translation omits the activation distance. */
function createTouchTracker() {
  let origin;
  return {
    setOrigin({ absoluteX, absoluteY }) {
      origin = { x: absoluteX, y: absoluteY };
    },
    getTranslation: (event) => ({ x: event.absoluteX - origin.x, y: event.absoluteY - origin.y }),
  };
}

/**
 * Returns the gesture that drags a chord. It starts with a sideways move or a long press, so a
 * vertical swipe over a chord scrolls. `onDrag` and `onDrop` get the `{ x, y }` moved.
 */
export function useChordGesture({ testId, onDrag, onDrop, onDragEnd }) {
  const { haptics } = useServices();
  const [{ setOrigin, getTranslation }] = useState(createTouchTracker);

  function createPan() {
    return Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(setOrigin)
      .onStart((event) => {
        haptics.playLightImpact();
        onDrag(getTranslation(event));
      })
      .onUpdate((event) => onDrag(getTranslation(event)))
      .onEnd((event, isCompleted) => {
        if (isCompleted) onDrop(getTranslation(event));
        onDragEnd();
      });
  }

  return Gesture.Race(
    createPan()
      .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
      .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
      .withTestId(testId),
    createPan().activateAfterLongPress(LONG_PRESS_MS),
  );
}

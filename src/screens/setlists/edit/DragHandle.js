import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/Icon';
import { TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';

/** Screen readers skip the handle, and use Move up and Move down in the entry's menu. */
export function DragHandle() {
  const startDrag = useReorderableDrag();
  // `startDrag` changes with the row's index. A stable wrapper keeps the gesture attached.
  const startDragRef = useRef(startDrag);
  useEffect(() => {
    startDragRef.current = startDrag;
  }, [startDrag]);
  const handleTouch = useCallback(() => startDragRef.current(), []);
  return <HandleTarget onTouch={handleTouch} />;
}

const HandleTarget = memo(function HandleTarget({ onTouch }) {
  const { haptics } = useServices();
  const isPressed = useSharedValue(false);
  // A tap begins on touch and never activates during a move, so the list's pan tracks the drag.
  const touchGesture = useMemo(() => {
    function startDrag() {
      // A drag that starts after the finger has lifted would never end.
      if (!isPressed.get()) return;
      haptics.playLightImpact();
      onTouch();
    }
    return Gesture.Tap()
      .onBegin(() => {
        isPressed.set(true);
        scheduleOnRN(startDrag);
      })
      .onTouchesUp(() => {
        isPressed.set(false);
      });
  }, [haptics, isPressed, onTouch]);

  return (
    <GestureDetector gesture={touchGesture}>
      <View aria-hidden style={styles.handle}>
        <Icon name="reorder-three" color="textTertiary" />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../../components/Icon';
import { TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';

/** Screen readers skip the handle, and use Move up and Move down in the entry's menu. */
export function DragHandle() {
  const startDrag = useReorderableDrag();
  const { haptics } = useServices();
  // A tap begins on touch and never activates during a move, so the list's pan tracks the drag.
  const touchGesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .onBegin(() => {
          haptics.playLightImpact();
          startDrag();
        }),
    [haptics, startDrag],
  );

  return (
    <GestureDetector gesture={touchGesture}>
      <View aria-hidden style={styles.handle}>
        <Icon name="reorder-three" color="textTertiary" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

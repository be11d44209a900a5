import { useMemo } from 'react';
import { View } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const UNREACHABLE_DISTANCE = 10_000;

/**
 * Leaves drags to the lists and text fields among `children`. ActionSheet's pan takes them even
 * without `gestureEnabled`, so here it must wait for a pan that never activates.
 */
export function NonDraggableArea({ style, children }) {
  const [sheetPanRef] = useScrollHandlers().simultaneousHandlers;
  const blockingGesture = useMemo(
    () => Gesture.Pan().minDistance(UNREACHABLE_DISTANCE).blocksExternalGesture(sheetPanRef),
    [sheetPanRef],
  );
  return (
    <GestureDetector
      gesture={blockingGesture}
      touchAction="auto"
      userSelect="auto"
      enableContextMenu
    >
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

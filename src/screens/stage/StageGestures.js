import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useDeviceSettingsStore } from '../../contexts/StoresContext';
import { getSwipeDirection } from '../../domain/stage/pageTurns';
import { snapStageScale } from '../../domain/stage/stageScale';

/** A touch that moves further than this, in points, is a swipe and not a tap. */
const MAX_TAP_DISTANCE = 10;

/** Over `children`, a swipe calls `onTurn(direction)`, a pinch rescales, and a tap exits unless locked. */
export function StageGestures({ onTurn, onExit, children }) {
  const stageScale = useDeviceSettingsStore((state) => state.stageScale);
  const isLocked = useDeviceSettingsStore((state) => state.isStageLocked);
  const updateDeviceSettings = useDeviceSettingsStore((state) => state.updateDeviceSettings);
  const pinchStartScale = useSharedValue(stageScale);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => pinchStartScale.set(stageScale))
    .onUpdate((event) => {
      const snappedScale = snapStageScale(pinchStartScale.get() * event.scale);
      if (snappedScale !== stageScale) updateDeviceSettings({ stageScale: snappedScale });
    });
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MAX_TAP_DISTANCE)
    .onEnd((event, isCompleted) => {
      const direction = getSwipeDirection(event);
      if (isCompleted && direction !== null) onTurn(direction);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isLocked)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => onExit());

  return (
    <GestureDetector gesture={Gesture.Race(pinch, swipe, tap)}>
      <View collapsable={false} style={styles.fill}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

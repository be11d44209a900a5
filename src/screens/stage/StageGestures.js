import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDeviceSettingsStore, useStores } from '../../contexts/StoresContext';
import { getSwipeDirection } from '../../domain/stage/pageTurns';
import { snapStageScale } from '../../domain/stage/stageScale';

/** A touch that moves further than this, in points, is a swipe and not a tap. */
const MAX_TAP_DISTANCE = 10;

/** A swipe calls `onTurn(direction)`, a pinch rescales, and a tap calls `onExit` unless locked. */
export function StageGestures({ onTurn, onExit, children }) {
  const { deviceSettings } = useStores();
  const isLocked = useDeviceSettingsStore((state) => state.isStageLocked);

  const pinch = useMemo(() => createPinchGesture(deviceSettings), [deviceSettings]);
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

function createPinchGesture(deviceSettingsStore) {
  // The worklets compiler copies variables into each callback, so they share state in an object.
  const pinch = { startScale: null };
  return Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => {
      pinch.startScale = deviceSettingsStore.getState().stageScale;
    })
    .onUpdate((event) => {
      const { stageScale, updateDeviceSettings } = deviceSettingsStore.getState();
      const snappedScale = snapStageScale(pinch.startScale * event.scale);
      if (snappedScale !== stageScale) updateDeviceSettings({ stageScale: snappedScale });
    });
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

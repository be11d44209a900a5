import { useIsFocused } from '@react-navigation/native';
import { useServices } from '../contexts/ServicesContext';
import { getKeyDirection } from '../domain/stage/pageTurns';

/**
 * Calls `onTurn({ direction, key })` for each press of a page pedal while the screen is focused.
 * The app has one native listener, so a screen uses this hook once.
 */
export function usePagePedal(onTurn) {
  const { useKeyEventListener } = useServices().keyEvents;
  const isFocused = useIsFocused();

  function handleKeyEvent(event) {
    const direction = getKeyDirection(event);
    if (isFocused && direction !== null) onTurn({ direction, key: event.key });
  }

  useKeyEventListener(handleKeyEvent, {
    listenOnMount: isFocused,
    // Events have a `repeat` field only with this option.
    captureModifiers: true,
  });
}

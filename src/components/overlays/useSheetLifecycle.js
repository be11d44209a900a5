import { createContext, useContext, useDeferredValue, useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useOverlayStore } from '../../contexts/StoresContext';

export const SheetIdContext = createContext(null);

/**
 * Returns `{ id, isClosing }` of the sheet being rendered. Android's Back closes that sheet if it
 * `isDismissible`, and never reaches the screen under it.
 */
export function useSheetLifecycle({ isDismissible }) {
  const id = useContext(SheetIdContext);
  const closeSheet = useOverlayStore((state) => state.closeSheet);
  const isClosing = useOverlayStore(
    ({ sheets }) => sheets.find((sheet) => sheet.id === id)?.isClosing ?? true,
  );

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isDismissible) closeSheet(id);
      return true;
    });
    return () => subscription.remove();
  }, [closeSheet, id, isDismissible]);

  // Deferred, so that the edit that closed the sheet is painted before the exit animation starts.
  return { id, isClosing: useDeferredValue(isClosing) };
}

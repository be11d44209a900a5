import { useMemo } from 'react';
import { ConfirmationSheet } from '../components/overlays/ConfirmationSheet';
import { MenuSheet } from '../components/overlays/MenuSheet';
import { TextInputSheet } from '../components/overlays/TextInputSheet';
import { useStores } from '../contexts/StoresContext';

/** Returns the functions that show sheets and toasts. A dismissed sheet resolves to undefined. */
export function useOverlays() {
  const { openSheet, showToast } = useStores().overlay.getState();
  return useMemo(
    () => ({
      openSheet,
      showToast,
      openMenu: (props) => openSheet(MenuSheet, props),
      requestConfirmation: (props) => openSheet(ConfirmationSheet, props),
      requestText: (props) => openSheet(TextInputSheet, props),
    }),
    [openSheet, showToast],
  );
}

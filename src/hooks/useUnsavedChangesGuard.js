import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../contexts/StoresContext';
import { useAsyncAction } from './useAsyncAction';
import { useOverlays } from './useOverlays';

/**
 * Asks for confirmation before the screen closes while `hasUnsavedChanges`, then awaits
 * `onDiscard`. Returns `disableGuard`, to call before navigating away after a save.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges, onDiscard) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();
  const isDisabledRef = useRef(false);
  const { closeAllSheets } = useStores().overlay.getState();

  const [confirmRemoval] = useAsyncAction(async (navigationAction) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The screen closes first, so that a failure of `onDiscard` cannot keep the user on it.
    navigation.dispatch(navigationAction);
    await onDiscard?.();
  });

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else confirmRemoval(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
    // Back during a slow save has opened the confirmation, which no longer applies.
    closeAllSheets();
  };
}

import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useOverlays } from './useOverlays';

/** Stops the display from sleeping while the calling component is mounted. */
export function useKeepAwake() {
  const { t } = useTranslation();
  const { keepAwake } = useServices();
  const { showToast } = useOverlays();
  const lockTag = useId();

  useEffect(() => {
    const showFailure = () => showToast({ message: t('errors.keepAwakeFailed'), tone: 'error' });
    keepAwake.acquireLock(lockTag).catch(showFailure);
    return () => {
      keepAwake.releaseLock(lockTag).catch(showFailure);
    };
  }, [keepAwake, lockTag, showToast, t]);
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { getErrorReason } from '../../lib/firebase/errors';

/** Returns `[goLive, isPending]`. `goLive(setlistId)` creates a session and opens it. */
export function useGoLive() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const { requestConfirmation, showToast } = useOverlays();
  const openSession = () => navigation.navigate('LiveSession', undefined, { pop: true });

  async function offerToJoin() {
    const isConfirmed = await requestConfirmation({
      title: t('live.goLive.join.title'),
      message: t('live.goLive.join.message'),
      confirmLabel: t('live.goLive.join.confirm'),
    });
    if (isConfirmed) openSession();
  }

  async function offerToReplace(setlistId, replacedSessionId) {
    const isConfirmed = await requestConfirmation({
      title: t('live.goLive.replace.title'),
      message: t('live.goLive.replace.message'),
      confirmLabel: t('live.goLive.replace.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await createSession(setlistId, replacedSessionId);
  }

  async function createSession(setlistId, replacedSessionId) {
    try {
      await stores.live.getState().createLiveSession({ setlistId, replacedSessionId });
      openSession();
    } catch (error) {
      if (getErrorReason(error) !== 'liveSessionActive') throw error;
      const { sessionId, isReplaceable } = error.details;
      await (isReplaceable ? offerToReplace(setlistId, sessionId) : offerToJoin());
    }
  }

  return useAsyncAction(async (setlistId) => {
    if (!(await stores.connection.getState().checkConnection())) {
      showToast({ message: t('live.goLive.offline'), tone: 'error' });
      return;
    }
    await stores.library.getState().waitUntilSent('setlists', setlistId);
    await createSession(setlistId);
  });
}

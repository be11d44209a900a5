import { useStores } from '../../../contexts/StoresContext';
import { useMembership } from '../../../hooks/useMembership';
import { getErrorReason } from '../../../lib/firebase/errors';

/**
 * Returns `saveSetlist({ id, content, baseVersion })`. The edit is queued, except that the online
 * leader of a live setlist writes it in one transaction with the session.
 */
export function useSaveSetlist() {
  const { connection, library, live } = useStores();
  const { userId } = useMembership();

  function canSaveLive(setlistId) {
    const { liveSession } = live.getState();
    return (
      liveSession?.setlistId === setlistId &&
      liveSession.leaderId === userId &&
      connection.getState().isOnline &&
      library.getState().setlistsById[setlistId]?.syncState === 'synced'
    );
  }

  function enqueueEdit(edit) {
    return library.getState().saveDocuments([{ collectionName: 'setlists', ...edit }]);
  }

  return async function saveSetlist(edit) {
    if (!canSaveLive(edit.id)) return enqueueEdit(edit);
    try {
      return await live.getState().saveLiveSetlist(edit);
    } catch (error) {
      if (getErrorReason(error) !== 'conflict') throw error;
      // The queue keeps both versions until the user picks one.
      return enqueueEdit(edit);
    }
  };
}

import { MAX_SETLIST_ITEM_COUNT } from '../../functions/shared/limits';
import { queueSongItem } from '../domain/live/queueSongItem';
import { createSetItem } from '../domain/setlist/editItems';
import { createReasonError } from '../lib/firebase/errors';
import { parseContent, parseServerDocument } from '../lib/sync/documents';
import { applyMutation } from '../lib/sync/mutations';
import { waitForState } from './waitForState';

/** No device has this id, so a queued edit that predates a live edit is always a conflict. */
const LIVE_DEVICE_ID = 'live';

/** Returns the leader's edits of the live setlist. Each is one transaction with the session. */
export function createLiveSetlistEdits(context, { api, userId, writeSession }) {
  const { libraryStore, createId, timing } = context;

  /** The write has succeeded even if the library's listener is slow to deliver it. */
  function waitForLibrary(setlistId, version) {
    function isDelivered({ setlistsById }) {
      const setlist = setlistsById[setlistId];
      return setlist?.syncState !== 'synced' || setlist.version >= version;
    }
    return Promise.allSettled([waitForState(libraryStore, isDelivered, timing.probeTimeoutMs)]);
  }

  /** Replaces the content of the server's setlist with `getContent(setlist, session)`. */
  function writeSetlist(getContent) {
    let written;
    async function createPatch({ session, transaction, mutationId }) {
      const { setlistId } = session;
      const { version } = await api.replaceSetlist(transaction, setlistId, (fields) => {
        const setlist = parseServerDocument('setlists', fields);
        if (setlist.isInvalid) {
          throw createReasonError('invalidInput', `setlistId ${setlistId} is not valid`);
        }
        const content = parseContent('setlists', getContent(setlist, session));
        const mutation = {
          id: mutationId,
          deviceId: LIVE_DEVICE_ID,
          documentId: setlistId,
          content,
        };
        return applyMutation(mutation, setlist, userId);
      });
      written = { setlistId, version };
      return {};
    }
    return writeSession(createPatch, () => waitForLibrary(written.setlistId, written.version));
  }

  /** Replaces the items of the server's setlist with `getItems(items, session)`. */
  function editLiveItems(getItems) {
    return writeSetlist((setlist, session) => {
      const items = getItems(setlist.items, session);
      if (items.length > MAX_SETLIST_ITEM_COUNT) {
        const message = `items.length ${items.length} exceeds ${MAX_SETLIST_ITEM_COUNT}`;
        throw createReasonError('liveSetlistFull', message);
      }
      return { ...setlist, items };
    });
  }

  return {
    editLiveItems,

    queueSong(songId, placement) {
      const newItem = createSetItem({ id: createId(), kind: 'song', songId });
      return editLiveItems((items, session) => queueSongItem(session, items, newItem, placement));
    },

    saveLiveSetlist: ({ content, baseVersion }) =>
      writeSetlist(({ version }) => {
        if (version !== baseVersion) {
          throw createReasonError(
            'conflict',
            `version ${version} is not baseVersion ${baseVersion}`,
          );
        }
        return content;
      }),
  };
}

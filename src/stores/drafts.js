import { getBandTables } from '../lib/sync/storedFormats';

/**
 * Unsaved editor state of the current user and band. Without a band nothing is read or written,
 * so an editor that saves its draft while sign-out unmounts it leaves nothing behind.
 */
export function createDrafts({ database }) {
  let table = null;

  async function writeDraft(key, value) {
    if (table) await database.writeRecords(table, [[key, value]]);
  }

  function openBand(scope) {
    table = getBandTables(scope).drafts;
    return () => {
      table = null;
    };
  }

  const actions = {
    /** Resolves with the draft, or with null if there is none. */
    readDraft: async (key) => table && database.readRecord(table, key),
    writeDraft,
    removeDraft: (key) => writeDraft(key, null),
  };
  return { actions, openBand };
}

const INITIAL_CHECKPOINT = { cursorMicros: 0, hasSynced: false };

/**
 * Loads the device's copy of one server collection. It never holds unsent edits.
 * `onChange(collectionName, documentIds)` follows each change.
 */
export async function loadMirror({ database, tables }, collectionName, onChange) {
  const table = tables[collectionName];
  const [{ records: documentsById, corruptIds }, storedCheckpoint] = await Promise.all([
    database.readTable(table),
    database.readRecord(tables.checkpoints, collectionName),
  ]);
  let checkpoint = storedCheckpoint ?? INITIAL_CHECKPOINT;

  const getVersion = (id) => documentsById.get(id)?.version ?? 0;

  function storeDocuments(documents) {
    if (documents.length === 0) return;
    const records = documents.map((serverDocument) => [serverDocument.id, serverDocument]);
    records.forEach(([id, serverDocument]) => documentsById.set(id, serverDocument));
    database.bufferRecords(table, records);
    onChange(
      collectionName,
      documents.map(({ id }) => id),
    );
  }

  function updateCheckpoint(patch) {
    checkpoint = { ...checkpoint, ...patch };
    database.bufferRecords(tables.checkpoints, [[collectionName, checkpoint]]);
  }

  /** The server's copy of a version also replaces a write result, whose times are the device's. */
  function isUnseen({ id, version, updatedAt }) {
    return version === getVersion(id)
      ? updatedAt !== documentsById.get(id).updatedAt
      : version > getVersion(id);
  }

  return {
    getDocument: (id) => documentsById.get(id) ?? null,
    getDocumentIds: () => [...documentsById.keys()],
    getDocumentCount: () => documentsById.size,
    getCorruptIds: () => corruptIds.filter((id) => !documentsById.has(id)),
    getCheckpoint: () => checkpoint,
    getVersionSum: () => [...documentsById.values()].reduce((sum, { version }) => sum + version, 0),

    /** Stores documents that were read or written one by one. They do not move the cursor. */
    acceptDocuments(documents) {
      storeDocuments(documents.filter(({ id, version }) => version > getVersion(id)));
    },

    /** Stores a downloaded page or a listener's changes. */
    acceptChanges(documents, cursorMicros) {
      storeDocuments(documents.filter(isUnseen));
      if (cursorMicros > checkpoint.cursorMicros) updateCheckpoint({ cursorMicros });
    },

    markSynced() {
      if (!checkpoint.hasSynced) updateCheckpoint({ hasSynced: true });
    },
  };
}

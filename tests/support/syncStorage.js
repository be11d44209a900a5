import { randomUUID } from 'node:crypto';
import { getContent } from '../../src/lib/sync/documents';
import { encodeRecord, getBandTables } from '../../src/lib/sync/storedFormats';

function buildRecord(libraryDocument) {
  const collectionName = 'items' in libraryDocument ? 'setlists' : 'songs';
  const content = getContent(collectionName, libraryDocument);
  return { id: randomUUID(), collectionName, documentId: libraryDocument.id, content };
}

/**
 * Returns the storage items, by key, of a device with the unsent `edits` and the `refusals`. Each is
 * a song or a setlist. An edit is based on version 1, and may set `isDeleted`.
 */
export function buildSyncStorage(scope, { edits = [], refusals = [] }) {
  const tables = getBandTables(scope);
  const mutationEntries = edits.map(({ isDeleted = false, ...libraryDocument }) => {
    const record = buildRecord(libraryDocument);
    return [
      `${tables.mutations.prefix}${record.collectionName}/${record.documentId}`,
      encodeRecord({ ...record, isDeleted, baseVersion: 1, deviceId: 'test', savedAt: Date.now() }),
    ];
  });
  const refusalEntries = refusals
    .map(buildRecord)
    .map((record) => [tables.refusals.prefix + record.id, encodeRecord(record)]);
  return Object.fromEntries([...mutationEntries, ...refusalEntries]);
}

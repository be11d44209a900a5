/** The fields that a replacement keeps unless its file states them. */
const INHERITED_FIELDS = ['artist', 'bpm', 'timeSig', 'durationSec', 'notes'];

function mergeReplacement(replacedSong, { song, statedFields }) {
  const inheritedEntries = INHERITED_FIELDS.filter((field) => !statedFields[field]).map((field) => [
    field,
    replacedSong[field],
  ]);
  return { ...song, ...Object.fromEntries(inheritedEntries) };
}

/**
 * Returns `{ id, content, baseVersion }` for each song that an import saves: the new `entries` of
 * `planImport`, and the duplicates whose id is in the set `replacingEntryIds`. `getNewSongId` maps
 * an entry id to a song id. If several entries replace one song, the last one is saved.
 */
export function selectImportedSongs(entries, replacingEntryIds, getNewSongId) {
  const songsById = new Map();
  for (const entry of entries) {
    if (entry.status === 'new') {
      const id = getNewSongId(entry.id);
      songsById.set(id, { id, content: entry.song, baseVersion: 0 });
    } else if (replacingEntryIds.has(entry.id)) {
      const { existingSong, earlierEntryId } = entry;
      const id = existingSong?.id ?? getNewSongId(earlierEntryId);
      const content = mergeReplacement(existingSong ?? songsById.get(id).content, entry);
      songsById.set(id, { id, content, baseVersion: existingSong?.version ?? 0 });
    }
  }
  return [...songsById.values()];
}

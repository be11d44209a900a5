export const COLLECTION_ICONS = { songs: 'musical-notes-outline', setlists: 'list-outline' };

/** Returns a song's title or a setlist's name. */
export function getDocumentName(content) {
  return content.title ?? content.name;
}

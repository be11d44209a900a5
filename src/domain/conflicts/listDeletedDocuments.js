/** Returns `{ id, collectionName, libraryDocument }` per deleted document, newest deletion first. */
export function listDeletedDocuments({ songsById, setlistsById }) {
  return Object.entries({ songs: songsById, setlists: setlistsById })
    .flatMap(([collectionName, documentsById]) =>
      Object.values(documentsById)
        .filter(({ deletedAt }) => deletedAt !== null)
        .map((libraryDocument) => ({
          id: `${collectionName}/${libraryDocument.id}`,
          collectionName,
          libraryDocument,
        })),
    )
    .sort((first, second) => second.libraryDocument.deletedAt - first.libraryDocument.deletedAt);
}

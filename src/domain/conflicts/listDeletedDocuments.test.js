import { listDeletedDocuments } from './listDeletedDocuments';

test('listDeletedDocuments merges deleted songs and setlists, newest first', () => {
  const deletedDocuments = listDeletedDocuments({
    songsById: {
      a: { id: 'a', deletedAt: 1000 },
      b: { id: 'b', deletedAt: null },
      c: { id: 'c', deletedAt: 3000 },
    },
    setlistsById: { d: { id: 'd', deletedAt: 2000 } },
  });

  expect(deletedDocuments.map(({ id }) => id)).toEqual(['songs/c', 'setlists/d', 'songs/a']);
});

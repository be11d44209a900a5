import { buildDemoLibrary } from './demoLibrary';

test('every demo chart converts to a song', () => {
  expect(buildDemoLibrary().songs).toHaveLength(16);
});

test('the demo setlists use every demo song and no other', () => {
  const { songs, setlists } = buildDemoLibrary();
  const songItems = setlists.flatMap(({ items }) => items).filter(({ kind }) => kind === 'song');
  expect(new Set(songItems.map(({ songId }) => songId))).toEqual(
    new Set(songs.map(({ id }) => id)),
  );
});

import { buildSong } from '../../../tests/support/builders';
import { planImport } from './planImport';
import { selectImportedSongs } from './selectImportedSongs';

const existingSong = { ...buildSong({ id: 'existing', notes: 'Count in' }), version: 4 };

async function selectSongs(chartTexts, replacingEntryIds) {
  const files = chartTexts.map((text, index) => ({
    name: `${index}.cho`,
    size: text.length,
    readBytes: async () => Buffer.from(text),
  }));
  const entries = await planImport(files, [existingSong]);
  return selectImportedSongs(entries, new Set(replacingEntryIds), (entryId) => `song-${entryId}`);
}

test('a new entry is saved with baseVersion 0', async () => {
  expect(await selectSongs(['{title: Pier}'], [])).toMatchObject([
    { id: 'song-entry-1', baseVersion: 0 },
  ]);
});

test('a duplicate is skipped by default', async () => {
  expect(await selectSongs(['{title: River Road}'], [])).toEqual([]);
});

test('a replacement is saved over the existing id and version', async () => {
  expect(await selectSongs(['{title: River Road}\n{tempo: 120}'], ['entry-1'])).toMatchObject([
    { id: 'existing', baseVersion: 4, content: { bpm: 120 } },
  ]);
});

test('a replacement keeps the fields that its file does not state', async () => {
  const [{ content }] = await selectSongs(['{title: River Road}'], ['entry-1']);
  expect(content).toMatchObject({ artist: 'Sample Band', bpm: 96, notes: 'Count in' });
});

test('a replacement of an earlier entry yields one song', async () => {
  expect(
    await selectSongs(['{title: Pier}\n{key: G}', '{title: Pier}\n{key: A}'], ['entry-2']),
  ).toMatchObject([{ id: 'song-entry-1', content: { key: 'A' } }]);
});

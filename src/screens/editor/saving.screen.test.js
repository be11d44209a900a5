import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from '../../../dev/seed/adminClients';
import { buildSetlist, buildSong } from '../../../tests/support/builders';
import { openNewSong, openSeededSong, openSongEditor } from '../../../tests/support/editorScreen';
import { pressLabel } from '../../../tests/support/screenDriver';

async function removeFirstChord() {
  await pressLabel('G on “Down”');
  await pressLabel('Remove chord');
}

function expectStoredFields(path, expectedFields) {
  return waitFor(async () =>
    expect((await adminFirestore.doc(path).get()).data()).toMatchObject(expectedFields),
  );
}

test('Save reports each invalid field', async () => {
  await openNewSong();
  fireEvent.changeText(screen.getByLabelText('BPM'), '301');
  await pressLabel('Save');
  expect(screen.getByText('Give the song a title.')).toBeOnTheScreen();
  expect(screen.getByText('Enter 20 to 300.')).toBeOnTheScreen();
});

test('a duplicate title warns and can still be saved', async () => {
  await openNewSong({ songs: [buildSong()] });
  fireEvent.changeText(screen.getByLabelText('Title'), 'river road');
  await pressLabel('Save');
  await pressLabel('Save anyway');
  expect(await screen.findByRole('heading', { name: 'river road' })).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openSeededSong();
  await removeFirstChord();
  await pressLabel('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a draft is restored after a restart and can be discarded', async () => {
  const { user, storage } = await openSeededSong();
  await removeFirstChord();
  cleanup();
  await openSongEditor({ user, storage });
  expect(screen.queryByLabelText('G on “Down”')).toBeNull();
  await pressLabel('Discard');
  await pressLabel('Discard changes');
  expect(await screen.findByLabelText('G on “Down”')).toBeOnTheScreen();
});

test('a restored draft conflicts with an edit that a bandmate made meanwhile', async () => {
  const { user, storage, songPath } = await openSeededSong();
  await removeFirstChord();
  cleanup();
  await adminFirestore
    .doc(songPath)
    .update({ bpm: 120, version: 2, updatedBy: 'other', updatedAt: FieldValue.serverTimestamp() });
  await openSongEditor({ user, storage });
  await screen.findByText(/^A bandmate has changed this song/);
  await pressLabel('Save');
  await screen.findByLabelText('Edit');
  await pressLabel('Back');
  expect(await screen.findByLabelText('Changed by two people')).toBeOnTheScreen();
});

test('a failed draft write is shown', async () => {
  const { storage } = await openSeededSong();
  storage.isFull = true;
  await removeFirstChord();
  expect(await screen.findByText(/^Your draft could not be stored/)).toBeOnTheScreen();
});

test('a failed save is shown and can be repeated', async () => {
  const { storage, songPath } = await openSeededSong();
  await removeFirstChord();
  storage.isFull = true;
  await pressLabel('Save');
  await screen.findByText(/^This could not be saved on your device/);
  storage.isFull = false;
  await pressLabel('Save');
  await expectStoredFields(songPath, { version: 2, sections: expect.not.stringContaining('"G"') });
});

test('saving a field leaves damaged sections as they are', async () => {
  const { songPath } = await openSeededSong({ song: { ...buildSong(), sections: '[{"id":' } });
  fireEvent.press(screen.getByText('River Road'));
  fireEvent.changeText(screen.getByLabelText('BPM'), '120');
  await pressLabel('Save');
  await expectStoredFields(songPath, { bpm: 120, sections: '[{"id":' });
});

describe('deleting a song that is in two setlists', () => {
  const song = buildSong();
  const setlists = [buildSetlist({ songs: [song] }), buildSetlist({ songs: [song, song] })];

  test('says how many they are', async () => {
    await openSeededSong({ song, setlists });
    await pressLabel('Delete song');
    expect(await screen.findByText(/^It is in 2 setlists/)).toBeOnTheScreen();
  });

  test('can be undone, in the setlists too', async () => {
    const { bandId, songPath } = await openSeededSong({ song, setlists });
    const setlistPath = `bands/${bandId}/setlists/${setlists[0].id}`;
    await pressLabel('Delete song');
    await pressLabel('Delete');
    await expectStoredFields(setlistPath, { items: [{ kind: 'set' }] });
    await pressLabel('Undo');
    await expectStoredFields(setlistPath, { items: [{ kind: 'set' }, { songId: song.id }] });
    await expectStoredFields(songPath, { deletedAt: null });
  });
});

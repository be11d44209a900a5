import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from '../../../dev/seed/adminClients';
import { buildSetlist, buildSong } from '../../../tests/support/builders';
import { openNewSong, openSeededSong, openSongEditor } from '../../../tests/support/editorScreen';
import { expectStoredFields, pressButton, pressLabel } from '../../../tests/support/screenDriver';

async function removeFirstChord() {
  await pressLabel('G on “Down”');
  await pressLabel('Remove chord');
}

async function storeDraftAndUnmount() {
  const seededSong = await openSeededSong();
  await removeFirstChord();
  await cleanupAsync();
  return seededSong;
}

function updateAsBandmate(path, fields) {
  return act(() =>
    adminFirestore.doc(path).update({
      ...fields,
      version: FieldValue.increment(1),
      updatedBy: 'bandmate',
      updatedAt: FieldValue.serverTimestamp(),
    }),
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

test('discarding closes the Editor even if its draft cannot be removed', async () => {
  const { storage } = await openSeededSong();
  await removeFirstChord();
  jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('disk I/O error'));
  await pressLabel('Back');
  await pressLabel('Discard changes');
  expect(await screen.findByLabelText('Edit')).toBeOnTheScreen();
});

test('a draft is restored after a restart and can be discarded', async () => {
  const { user, storage } = await storeDraftAndUnmount();
  await openSongEditor({ user, storage });
  expect(screen.queryByLabelText('G on “Down”')).toBeNull();
  await pressLabel('Discard');
  await pressLabel('Discard changes');
  expect(await screen.findByLabelText('G on “Down”')).toBeOnTheScreen();
});

test('a restored draft conflicts with an edit that a bandmate made meanwhile', async () => {
  const { user, storage, songPath } = await storeDraftAndUnmount();
  await updateAsBandmate(songPath, { bpm: 120 });
  await openSongEditor({ user, storage });
  await screen.findByText(/^A bandmate has changed this song/);
  await pressLabel('Save');
  await screen.findByLabelText('Edit');
  await pressLabel('Back');
  expect(await screen.findByLabelText('Changed by two people')).toBeOnTheScreen();
});

test('the Editor of a deleted song opens once the song is restored', async () => {
  const { user, storage, songPath } = await storeDraftAndUnmount();
  await openSongEditor({ user, storage });
  await updateAsBandmate(songPath, { deletedAt: FieldValue.serverTimestamp() });
  await screen.findByText(/^A bandmate has deleted this song/);
  await pressLabel('Discard');
  await pressLabel('Discard changes');
  await screen.findByRole('button', { name: 'Recently deleted' });
  await updateAsBandmate(songPath, { deletedAt: null });
  expect(await screen.findByLabelText('G on “Down”')).toBeOnTheScreen();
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
    await pressButton('Delete song');
    expect(await screen.findByText(/^It is in 2 setlists/)).toBeOnTheScreen();
  });

  test('removes it from them', async () => {
    const { bandId } = await openSeededSong({ song, setlists });
    await pressButton('Delete song');
    await pressLabel('Delete');
    await expectStoredFields(`bands/${bandId}/setlists/${setlists[1].id}`, {
      items: [{ kind: 'set' }],
    });
  });

  test('can be undone, in the setlists too', async () => {
    const { bandId, songPath } = await openSeededSong({ song, setlists });
    await pressButton('Delete song');
    await pressLabel('Delete');
    await pressButton('Undo');
    // A mutation id tells the restored document from the seeded one.
    const recentMutationIds = expect.arrayContaining([expect.any(String)]);
    await expectStoredFields(songPath, { deletedAt: null, recentMutationIds });
    await expectStoredFields(`bands/${bandId}/setlists/${setlists[0].id}`, {
      items: [{ kind: 'set' }, { songId: song.id }],
      recentMutationIds,
    });
  });
});

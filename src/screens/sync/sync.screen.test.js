import { act, fireEvent, screen } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from '../../../dev/seed/adminClients';
import { seedBand } from '../../../dev/seed/seedDocuments';
import { buildSetItem, buildSetlist, buildSong } from '../../../tests/support/builders';
import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { renderApp } from '../../../tests/support/renderApp';
import { expectStoredFields, pressLabel, pressText } from '../../../tests/support/screenDriver';
import { buildSyncStorage } from '../../../tests/support/syncStorage';

const SONG = buildSong();
const SETLIST = buildSetlist({ songs: [SONG], version: 2 });

/** Mounts the app with `storedChanges` on the device, after the bassist saved `theirPatch`. */
async function renderBand({ theirPatch, setlist = SETLIST, ...storedChanges }) {
  const { bandId, members } = await seedBand({
    members: [{}, { displayName: 'Bassist' }],
    songs: [SONG],
    setlists: [setlist],
  });
  const [user, bassist] = members;
  const songReference = adminFirestore.doc(`bands/${bandId}/songs/${SONG.id}`);
  await songReference.update({ ...theirPatch, version: 2, updatedBy: bassist.userId });
  const storage = createMemoryStorage(buildSyncStorage({ bandId, ...user }, storedChanges));
  return { ...(await renderApp({ user, storage })), songReference };
}

/** Setlists download last. A conflict can be found before that, while nothing listens yet. */
async function waitForFirstSync() {
  await pressLabel('Setlists');
  await screen.findByText('Friday at the Pier');
}

async function openConflict(summary) {
  await pressText('Review');
  await pressText(summary);
  const layout = { width: 390, height: 700 };
  fireEvent(await screen.findByTestId('conflict-body'), 'layout', { nativeEvent: { layout } });
}

test('a song conflict shows the differing line with each side’s chords', async () => {
  await renderBand({ edits: [{ ...SONG, sections: SONG.sections.replace('D/F#', 'Bm') }] });
  await openConflict('Bassist changed it too');
  expect(await screen.findByText('Bm')).toBeOnTheScreen();
  expect(screen.getByText('D/F#')).toBeOnTheScreen();
});

test('a setlist conflict shows the differing item', async () => {
  const items = [...SETLIST.items, buildSetItem({ kind: 'break', breakMin: 15 })];
  await renderBand({ edits: [{ ...SETLIST, items }] });
  await openConflict('Your other device changed it too');
  expect(await screen.findByText('Break · 15 min')).toBeOnTheScreen();
});

test('keeping my edit of a song that they deleted brings it back', async () => {
  const { songReference } = await renderBand({
    theirPatch: { deletedAt: new Date() },
    edits: [{ ...SONG, bpm: 120 }],
  });
  await openConflict('Bassist deleted it, and you changed it');
  await pressText('Keep mine');
  await pressText('Bring it back');
  await expectStoredFields(songReference.path, { bpm: 120, deletedAt: null });
});

test('resolving the last conflict leads to the all-clear state', async () => {
  await renderBand({ edits: [{ ...SONG, isDeleted: true }] });
  await openConflict('Bassist changed it, and you deleted it');
  await pressText('Keep theirs');
  await pressText('Keep it');
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('a version that arrives during the confirmation is not overwritten', async () => {
  const { songReference } = await renderBand({ edits: [{ ...SONG, bpm: 120 }] });
  await waitForFirstSync();
  await openConflict('Bassist changed it too');
  await pressText('Keep mine');
  await act(() =>
    songReference.update({ bpm: 70, version: 3, updatedAt: FieldValue.serverTimestamp() }),
  );
  await screen.findByText('70', { includeHiddenElements: true });
  await pressText('Keep my version');
  expect(await screen.findByText(/has just changed again/)).toBeOnTheScreen();
});

test('a refused write is dismissed without a question once it is copied', async () => {
  const { clipboard } = await renderBand({ refusals: [SONG] });
  await pressText('Review');
  await pressText('Your change was not accepted');
  await pressText('Copy my version');
  await screen.findByText('Copied to the clipboard');
  await pressText('Dismiss');
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  expect(clipboard.writeText).toHaveBeenCalledWith(expect.stringContaining('river road we ride'));
});

test('the report of an invalid document can be hidden', async () => {
  await renderBand({ setlist: buildSetlist({ items: ['damaged'] }) });
  await pressText('Review');
  await pressText('Hide');
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('the status bar reports a failed background write', async () => {
  const { storage } = await renderBand({});
  await screen.findByText('River Road');
  storage.isFull = true;
  await pressText('Tempo');
  expect(await screen.findByText('Cannot save to this device')).toBeOnTheScreen();
});

test('a song that a bandmate deleted is restored from Recently deleted', async () => {
  const { songReference } = await renderBand({ theirPatch: { deletedAt: new Date() } });
  await pressLabel('Settings');
  await pressText('Recently deleted');
  await screen.findByText(/^Bassist · /);
  await pressText('Restore');
  await expectStoredFields(songReference.path, { deletedAt: null });
});

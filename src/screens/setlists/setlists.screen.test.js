import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';
import { Platform } from 'react-native';
import { adminFirestore } from '../../../dev/seed/adminClients';
import { seedBand } from '../../../dev/seed/seedDocuments';
import { buildSetlist, buildSong } from '../../../tests/support/builders';
import { renderApp } from '../../../tests/support/renderApp';
import { pressLabel, pressText } from '../../../tests/support/screenDriver';
import { seedLiveSession } from '../../../tests/support/seedLiveSession';

async function chooseOption(entryName, optionText) {
  await pressLabel(`Options for ${entryName}`);
  await pressText(optionText);
}

async function renderSetlist({ isLive = false, ...setlistFields } = {}) {
  const songs = [buildSong(), buildSong({ title: 'İskele', key: 'Dm' })];
  const band = await seedBand({ songs, setlists: [buildSetlist({ songs, ...setlistFields })] });
  if (isLive) await seedLiveSession(band);
  const services = await renderApp({ user: band.members[0] });
  await pressLabel('Setlists');
  await pressText('Friday at the Pier');
  if (isLive) await screen.findByLabelText('Open show');
  const reference = adminFirestore.doc(`bands/${band.bandId}/setlists/${band.setlists[0].id}`);
  const nextVersion = { version: 2, updatedAt: FieldValue.serverTimestamp() };
  return {
    ...services,
    editAsBandmate: (fields) => act(() => reference.update({ ...fields, ...nextVersion })),
    readServerSetlist: () => act(async () => (await reference.get()).data()),
  };
}

async function renderEditor(options) {
  const context = await renderSetlist(options);
  await pressLabel('Edit');
  return context;
}

function getRowNames() {
  return screen
    .getAllByText(/^(SET \d|Break · .*|River Road|İskele)$/)
    .map((element) => element.props.children);
}

test('a setlist without songs cannot go live', async () => {
  await renderSetlist({ songs: [] });
  expect(screen.getByLabelText('Go live')).toBeDisabled();
});

test('the shared PDF is named after the setlist', async () => {
  const { printer } = await renderSetlist();
  await pressLabel('Share');
  await pressText('Share as PDF');
  await pressLabel('Share');
  expect(printer.sharePdf).toHaveBeenCalledWith(expect.anything(), 'Friday at the Pier.pdf');
});

test('Print previews the chosen layout', async () => {
  const { printer } = await renderSetlist();
  await pressLabel('Print');
  await pressText('Chart pack');
  await pressLabel('Preview and print');
  expect(printer.showPrintPreview.mock.lastCall[0].html).toContain('Set 1 · 2/2 · Guitar');
});

test('Undo restores a deleted setlist', async () => {
  await renderSetlist();
  await pressLabel('Options for Friday at the Pier');
  await pressText('Delete setlist');
  await screen.findByText('No setlists yet');
  await pressLabel('Undo');
  expect(await screen.findByText('Friday at the Pier')).toBeOnTheScreen();
});

test('a live setlist cannot be deleted', async () => {
  await renderSetlist({ isLive: true });
  await pressLabel('Options for Friday at the Pier');
  expect(screen.getByRole('button', { name: 'Delete setlist' })).toBeDisabled();
});

test('a duplicate is saved beside its source', async () => {
  await renderSetlist();
  await chooseOption('Friday at the Pier', 'Duplicate');
  await pressLabel('Save');
  await screen.findByText('Friday at the Pier (copy)');
  await pressLabel('Back');
  expect(await screen.findByText('Friday at the Pier')).toBeOnTheScreen();
});

test('a break before a song starts a new set', async () => {
  await renderEditor();
  await chooseOption('İskele', 'Add a break before');
  await pressText('20');
  await pressLabel('Done');
  expect(getRowNames()).toEqual(['SET 1', 'River Road', 'Break · 20 min', 'SET 2', 'İskele']);
});

test('Undo reverts only the last edit', async () => {
  await renderEditor();
  await chooseOption('İskele', 'Move up');
  await chooseOption('River Road', 'Remove from setlist');
  await pressLabel('Undo');
  await waitFor(() => expect(getRowNames()).toEqual(['SET 1', 'İskele', 'River Road']));
});

test('leaving with unsaved changes asks first', async () => {
  await renderEditor();
  await chooseOption('Set 1', 'Rename set');
  fireEvent.changeText(screen.getByPlaceholderText('Set 1'), 'Dinner');
  await pressLabel('Done');
  await pressLabel('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a picked date keeps its local calendar day', async () => {
  await renderEditor({ date: null });
  await pressLabel('Edit name, date, venue and notes');
  await pressLabel('Date: No date');
  const pickedDate = new Date(2027, 2, 5, 23, 30);
  fireEvent(screen.getByLabelText('Calendar'), 'valueChange', {}, pickedDate);
  // Android's dialog has its own confirmation button.
  if (Platform.OS === 'ios') await pressLabel('Done');
  expect(screen.getByText('Fri 5 Mar 2027')).toBeOnTheScreen();
});

test('item 301 is refused', async () => {
  await renderEditor({ songs: Array(299).fill({ id: 'missing' }) });
  await pressLabel('Add a set');
  expect(screen.getByText('A setlist holds up to 300 songs, sets and breaks.')).toBeOnTheScreen();
});

test('an edit that a bandmate saves while the editor is open becomes a conflict', async () => {
  const { editAsBandmate } = await renderEditor();
  await chooseOption('İskele', 'Split set here');
  await editAsBandmate({ name: 'Saturday' });
  await screen.findAllByText('Saturday', { includeHiddenElements: true });
  await pressLabel('Save');
  await pressText('Compare');
  expect(await screen.findByText('Two versions of this setlist')).toBeOnTheScreen();
});

test('the leader saves a live setlist in the session’s transaction', async () => {
  const { readServerSetlist } = await renderEditor({ isLive: true });
  await chooseOption('River Road', 'Key for this gig');
  await pressText('A');
  await pressLabel('Save');
  await screen.findByLabelText('Open show');
  expect(await readServerSetlist()).toMatchObject({
    items: [{ kind: 'set' }, { key: 'A' }, { key: null }],
    recentMutationIds: [expect.stringMatching(/^2:live:/)],
  });
});

test('a save without changes writes nothing', async () => {
  const { storage } = await renderEditor();
  const writeSpy = jest.spyOn(storage, 'multiSet');
  await pressLabel('Save');
  await screen.findByLabelText('Go live');
  expect(JSON.stringify(writeSpy.mock.calls)).not.toContain('/mutations/');
});

test('a major song is offered no minor key', async () => {
  await renderEditor();
  await chooseOption('River Road', 'Key for this gig');
  await screen.findByRole('radio', { name: 'A' });
  expect(screen.queryByRole('radio', { name: 'Am' })).not.toBeOnTheScreen();
});

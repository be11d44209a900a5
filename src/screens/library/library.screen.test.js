import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { seedBand } from '../../../dev/seed/seedDocuments';
import { buildSong } from '../../../tests/support/builders';
import { renderApp } from '../../../tests/support/renderApp';

const TITLE_PATTERN = /^(River Road|İskele)$/;

async function renderLibrary() {
  const songs = [buildSong(), buildSong({ title: 'İskele', artist: null, key: 'Dm', bpm: 104 })];
  const { members } = await seedBand({ songs });
  const services = await renderApp({ user: members[0] });
  await screen.findByText('2 songs');
  return services;
}

function buildPickedFile(name, text, overrides) {
  return {
    name,
    size: text.length,
    readBytes: async () => new TextEncoder().encode(text),
    ...overrides,
  };
}

async function renderImportOf(files) {
  const { filePicker } = await renderLibrary();
  filePicker.pickFiles.mockResolvedValue(files);
  fireEvent.press(screen.getByLabelText('Import songs'));
  await fireEventAsync.press(await screen.findByText('Choose files'));
}

function getListedTitles() {
  return screen.getAllByText(TITLE_PATTERN).map((element) => element.props.children);
}

test('the search ignores case and accents', async () => {
  await renderLibrary();
  fireEvent.changeText(screen.getByLabelText('Search title or artist'), 'ISKELE');
  expect(getListedTitles()).toEqual(['İskele']);
});

test('a search without matches shows the no-results state', async () => {
  await renderLibrary();
  fireEvent.changeText(screen.getByLabelText('Search title or artist'), 'polka');
  expect(screen.getByText('No title or artist matches “polka”.')).toBeOnTheScreen();
});

test('an unreadable file is listed with its cause and does not stop the import', async () => {
  await renderImportOf([
    buildPickedFile('scan.pdf', '%PDF-'),
    buildPickedFile('Pier.txt', '[G]Out'),
  ]);
  expect(await screen.findByText('Tutti does not read this type of file.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Import 1 song')).toBeEnabled();
});

test('replacing a duplicate updates the existing song', async () => {
  await renderImportOf([buildPickedFile('River Road.cho', '{key: A}\n[A]Down the road')]);
  fireEvent.press(await screen.findByLabelText('Replace River Road'));
  await fireEventAsync.press(screen.getByText('Import 1 song'));
  fireEvent.press(await screen.findByText('Open the library'));
  expect(await screen.findByText('A · 96')).toBeOnTheScreen();
  expect(screen.getByText('2 songs')).toBeOnTheScreen();
});

test('an import over 50 MB is refused before a file is read', async () => {
  const readBytes = jest.fn();
  await renderImportOf([buildPickedFile('songs.zip', '', { size: 50_000_001, readBytes })]);
  expect(await screen.findByText(/takes up to 50 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

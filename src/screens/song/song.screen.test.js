import { fireEvent, screen } from '@testing-library/react-native';
import { seedBand } from '../../../dev/seed/seedDocuments';
import { buildSetItem, buildSetlist, buildSong } from '../../../tests/support/builders';
import { renderApp } from '../../../tests/support/renderApp';
import { pressButton } from '../../../tests/support/screenDriver';

async function chooseMenuItem(name) {
  await pressButton('Song options');
  await pressButton(name);
}

async function openSong({ song = buildSong(), instrument = 'guitar' } = {}) {
  const { members } = await seedBand({ members: [{ instrument }], songs: [song] });
  const services = await renderApp({ user: members[0] });
  await pressButton(/River Road/);
  const layout = { width: 390, height: 600 };
  fireEvent(screen.getByTestId('chart-viewport'), 'layout', { nativeEvent: { layout } });
  return services;
}

/** Opens River Road in a setlist whose next song, Amber Avenue in G, is played in Bb. */
async function openSetlistSong() {
  const songs = [buildSong(), buildSong({ title: 'Amber Avenue' })];
  const items = [
    buildSetItem({ songId: songs[0].id }),
    buildSetItem({ songId: songs[1].id, key: 'Bb' }),
  ];
  const { members } = await seedBand({ songs, setlists: [buildSetlist({ items })] });
  await renderApp({ user: members[0] });
  fireEvent.press(screen.getByLabelText('Setlists'));
  fireEvent.press(await screen.findByText('Friday at the Pier'));
  await pressButton(/River Road/);
}

test("a song opens in the member's default role", async () => {
  await openSong({ instrument: 'drums' });
  expect(await screen.findByRole('radio', { name: 'Drums', checked: true })).toBeOnTheScreen();
});

test("Reset returns a personal transpose to the band's key", async () => {
  await openSong();
  await pressButton('Transpose up');
  await pressButton('Reset');
  expect(screen.getByLabelText('Key: G')).toBeOnTheScreen();
});

test("Save for the band makes the personal key the band's key", async () => {
  await openSong();
  await pressButton('Transpose up');
  await chooseMenuItem(/Save for the band/);
  await pressButton('Change the key');
  expect(await screen.findByLabelText('Key: Ab')).toBeOnTheScreen();
  expect(screen.getAllByTestId('chart-chord')[1]).toHaveTextContent('Eb/G');
});

test('a private note appears with the chart', async () => {
  await openSong();
  await chooseMenuItem('Private note');
  fireEvent.changeText(await screen.findByDisplayValue(''), 'Neck pickup');
  await pressButton('Done');
  expect(screen.getByText('Neck pickup')).toBeOnTheScreen();
});

test('a larger text size enlarges the lyrics', async () => {
  await openSong();
  await chooseMenuItem('Text size');
  await pressButton('Larger text');
  await pressButton('Done');
  // 17 pt at 110% and the system font scale of Jest's preset, which is 2.
  expect(screen.getAllByTestId('chart-lyric')[0]).toHaveStyle({ fontSize: 37 });
});

test('autoscroll pauses when nothing is left to scroll', async () => {
  await openSong();
  await chooseMenuItem('Autoscroll');
  expect(await screen.findByRole('button', { name: 'Resume autoscroll' })).toBeOnTheScreen();
});

test('Print takes the chords as displayed', async () => {
  const { printer } = await openSong({ song: buildSong({ capo: 2 }) });
  await chooseMenuItem('Print');
  expect(printer.showPrintPreview.mock.calls[0][0].html).toContain('>C/E<');
});

test.each([
  ['Export as ChordPro', 'River Road.cho', '[G]Down along'],
  ['Export as text', 'River Road.txt', '\nDown along the river road we ride'],
])('%s shares %s', async (menuItem, fileName, expectedText) => {
  const { sharing } = await openSong();
  await chooseMenuItem(menuItem);
  expect(sharing.shareFile.mock.calls[0][0]).toMatchObject({
    fileName,
    content: expect.stringContaining(expectedText),
  });
});

test('a damaged chart says that it cannot be read', async () => {
  await openSong({ song: { ...buildSong(), sections: '[{' } });
  expect(screen.getByText('This chart cannot be read')).toBeOnTheScreen();
});

test("the next song of a setlist opens in the setlist's key", async () => {
  await openSetlistSong();
  await pressButton('Next song: Amber Avenue');
  expect(screen.getByLabelText('Gig key: Bb')).toBeOnTheScreen();
});

test('leaving Stage mode shows the song that it reached', async () => {
  await openSetlistSong();
  await pressButton('Stage mode');
  await pressButton('Next page');
  await pressButton('Next page');
  await pressButton('Exit Stage mode');
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { seedBand } from '../../dev/seed/seedDocuments';
import { buildSong } from './builders';
import { renderApp } from './renderApp';

function countClosingSheets() {
  return screen.UNSAFE_queryAllByProps({ role: 'dialog' }).filter(isHiddenFromAccessibility).length;
}

/** Presses `element`, and waits out the exit animation of any sheet that this closes. */
export async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
  await waitFor(() => expect(countClosingSheets()).toBe(0));
}

export async function pressButton(label) {
  await pressElement(await screen.findByLabelText(label));
}

export async function pressRadio(name) {
  await pressElement(await screen.findByRole('radio', { name }));
}

/** Mounts the app with `renderOptions` and opens "River Road" in the Editor. */
export async function openSongEditor(renderOptions) {
  const services = await renderApp(renderOptions);
  fireEvent.press(await screen.findByText('River Road'));
  await pressButton('Edit');
  await screen.findByLabelText('Save');
  return services;
}

export async function openSeededSong({ song = buildSong(), setlists } = {}) {
  const { bandId, members } = await seedBand({ songs: [song], setlists });
  const { storage } = await openSongEditor({ user: members[0] });
  return { bandId, user: members[0], storage, songPath: `bands/${bandId}/songs/${song.id}` };
}

export async function openNewSong({ songs = [], ...serviceOverrides } = {}) {
  const { members } = await seedBand({ songs });
  await renderApp({ user: members[0], ...serviceOverrides });
  await screen.findByText(songs[0]?.title ?? 'No songs yet');
  await pressButton('Add song');
  await screen.findByLabelText('Save');
}

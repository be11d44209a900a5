import { fireEvent, screen } from '@testing-library/react-native';
import { seedBand } from '../../dev/seed/seedDocuments';
import { buildSong } from './builders';
import { renderApp } from './renderApp';
import { pressLabel } from './screenDriver';

/** Mounts the app with `renderOptions` and opens "River Road" in the Editor. */
export async function openSongEditor(renderOptions) {
  const services = await renderApp(renderOptions);
  fireEvent.press(await screen.findByText('River Road'));
  await pressLabel('Edit');
  await screen.findByLabelText('Save');
  return services;
}

export async function openSeededSong({ song = buildSong(), setlists, ...serviceOverrides } = {}) {
  const { bandId, members } = await seedBand({ songs: [song], setlists });
  const { storage } = await openSongEditor({ user: members[0], ...serviceOverrides });
  return { bandId, user: members[0], storage, songPath: `bands/${bandId}/songs/${song.id}` };
}

export async function openNewSong({ songs = [], ...serviceOverrides } = {}) {
  const { members } = await seedBand({ songs });
  await renderApp({ user: members[0], ...serviceOverrides });
  await screen.findByText(songs[0]?.title ?? 'No songs yet');
  await pressLabel('Add song');
  await screen.findByLabelText('Save');
}

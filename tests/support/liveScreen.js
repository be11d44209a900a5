import { act, screen, waitFor } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { seedBand } from '../../dev/seed/seedDocuments';
import { buildSetlist } from './builders';
import { buildItems, buildPosition, LIVE_SONGS } from './liveBuilders';
import { renderApp } from './renderApp';
import { pressButton } from './screenDriver';
import { seedLiveSession } from './seedLiveSession';

export const ADMIN_INDEX = 0;
export const LEADER_INDEX = 1;
export const MEMBER_INDEX = 2;

export const getPastTime = (minutes) => Timestamp.fromMillis(Date.now() - minutes * 60_000);

export function waitForSong(title) {
  return waitFor(() => expect(screen.getByTestId('live-song-title')).toHaveTextContent(title));
}

export async function renderBand(memberIndex, position) {
  const setlists = [
    buildSetlist({ items: buildItems() }),
    buildSetlist({ name: 'Rehearsal', items: buildItems('x') }),
  ];
  const band = await seedBand({
    members: [{ displayName: 'Singer' }, {}, {}],
    songs: LIVE_SONGS,
    setlists,
  });
  const leaderId = band.members[LEADER_INDEX].userId;
  const { sessionId } = await seedLiveSession(band, { ...position, leaderId });
  const sessionReference = adminFirestore.doc(`bands/${band.bandId}/sessions/${sessionId}`);
  const services = await renderApp({ user: band.members[memberIndex] });
  return {
    ...band,
    services,
    updateSession: (fields) => act(() => sessionReference.update(fields)),
  };
}

export async function joinSession(memberIndex, position = buildPosition('a')) {
  const band = await renderBand(memberIndex, position);
  await pressButton('Join the show');
  await waitFor(() => expect(screen.queryAllByText(/^Reconnecting/).length).toBe(0));
  return band;
}

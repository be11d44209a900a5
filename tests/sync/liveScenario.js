import { adminFirestore } from '../../dev/seed/adminClients';
import { seedBand } from '../../dev/seed/seedDocuments';
import { buildSetlist } from '../support/builders';
import { buildItems, buildPosition, LIVE_SONGS } from '../support/liveBuilders';
import { seedLiveSession } from '../support/seedLiveSession';
import { startSignedInClient } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';
import { SETLIST_ID } from './scenario';

export const getLive = (client) => client.stores.live.getState();
export const getSetlist = (client) => client.library.setlistsById[SETLIST_ID];
export const sendAction = (client, type, itemId) =>
  getLive(client).dispatchAction({ type, itemId });

export function waitForItem(client, itemId) {
  return waitUntil(() => getLive(client).liveSession?.currentItemId === itemId);
}

/**
 * Seeds the setlist of `buildItems` and, unless `position` is null, a session. Starts a client for
 * its `leader` and, with `hasFollower`, one for a `follower`, who is the band's admin.
 */
export async function startLiveBand({
  position = buildPosition('a'),
  hasFollower = false,
  timing,
} = {}) {
  const band = await seedBand({
    members: hasFollower ? [{}, {}] : [{}],
    songs: LIVE_SONGS,
    setlists: [buildSetlist({ id: SETLIST_ID, items: buildItems() })],
  });
  const leaderId = band.members.at(-1).userId;
  const { sessionId } = position ? await seedLiveSession(band, { ...position, leaderId }) : {};
  const clients = await Promise.all(
    band.members.map((member) =>
      startSignedInClient(member, { timing: { doubleTapMs: 0, ...timing } }),
    ),
  );
  await Promise.all(clients.map((client) => client.connection.waitForServerClock()));
  await waitUntil(() => clients.every((client) => getLive(client).isListening));
  const sessionReference = adminFirestore.doc(`bands/${band.bandId}/sessions/${sessionId}`);
  return {
    bandId: band.bandId,
    sessionId,
    leader: clients.at(-1),
    follower: clients[0],
    readServerSession: async () => (await sessionReference.get()).data(),
  };
}

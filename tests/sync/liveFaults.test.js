import { stopTestClients } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';
import { getLive, getSetlist, sendAction, startLiveBand, waitForItem } from './liveScenario';
import { SETLIST_ID, waitUntilSettled } from './scenario';

afterEach(stopTestClients);

const isConnected = (client) => client.connection.isOnline && getLive(client).isListening;

async function disconnectClient(client) {
  client.proxy.resetConnections();
  await client.connection.checkConnection();
}

async function reconnectClient(client) {
  client.proxy.restoreNetwork();
  await waitUntil(() => isConnected(client));
}

test('a Next that the network holds past its deadline never lands', async () => {
  const { leader, readServerSession } = await startLiveBand({ timing: { liveDeadlineMs: 1500 } });
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  leader.proxy.holdNextCommit();
  await expect(sendAction(leader, 'next')).rejects.toMatchObject({ reason: 'timeout' });
  const commitIndex = fetchSpy.mock.calls.findIndex(([url]) => String(url).includes(':commit'));
  const commitResponse = fetchSpy.mock.results[commitIndex].value;
  fetchSpy.mockRestore();

  leader.proxy.restoreNetwork();

  expect((await commitResponse).status).toBe(403);
  expect(await readServerSession()).toMatchObject({ currentItemId: 'a', version: 1 });
});

test('a Next whose reply is lost succeeds and advances once', async () => {
  const { leader, readServerSession } = await startLiveBand();
  leader.proxy.loseNextCommitReply().then(leader.proxy.restoreNetwork);

  await sendAction(leader, 'next');

  expect(await readServerSession()).toMatchObject({ currentItemId: 'b', version: 2 });
});

test('a Next that fails offline is not sent after reconnecting', async () => {
  const { leader, readServerSession } = await startLiveBand();
  await disconnectClient(leader);

  await expect(sendAction(leader, 'next')).rejects.toThrow();
  await reconnectClient(leader);

  expect(await readServerSession()).toMatchObject({ currentItemId: 'a', version: 1 });
});

test('a Next that is in flight during a takeover is refused', async () => {
  const { leader, follower, sessionId } = await startLiveBand({ hasFollower: true });
  const takeover = leader.proxy
    .holdNextCommit()
    .then(() => getLive(follower).takeOverLiveSession(sessionId))
    .then(leader.proxy.restoreNetwork);

  await expect(sendAction(leader, 'next')).rejects.toMatchObject({ reason: 'notLeader' });
  await takeover;
});

test('queueSong keeps an edit that a bandmate saves during its transaction', async () => {
  const { leader, follower } = await startLiveBand({
    hasFollower: true,
    timing: { liveDeadlineMs: 20_000 },
  });
  const commitHeld = leader.proxy.holdNextCommit();
  const queueing = getLive(leader).queueSong('song-x', 'next');
  await commitHeld;
  const content = { ...getSetlist(follower), venue: 'The Barn' };
  await follower.library.saveDocuments([
    { collectionName: 'setlists', id: SETLIST_ID, content, baseVersion: 1 },
  ]);
  await waitUntilSettled(follower);

  leader.proxy.restoreNetwork();
  await queueing;

  const { venue, items } = getSetlist(leader);
  expect([venue, items[2].songId]).toEqual(['The Barn', 'song-x']);
});

test('a follower catches up after a silent drop', async () => {
  const { leader, follower } = await startLiveBand({ hasFollower: true });
  const stopMonitoring = follower.connection.startMonitoring();
  follower.proxy.dropTraffic();
  await sendAction(leader, 'next');
  await waitUntil(() => !isConnected(follower));

  follower.proxy.restoreNetwork();
  await waitForItem(follower, 'b');
  stopMonitoring();

  expect(getLive(follower).liveSession.version).toBe(2);
});

test('a relaunch without a network has the session', async () => {
  const { leader } = await startLiveBand();
  await sendAction(leader, 'next');
  leader.proxy.resetConnections();

  await leader.restartApp();
  await waitUntil(() => getLive(leader).isLoaded);

  expect(getLive(leader)).toMatchObject({
    isListening: false,
    liveSession: { currentItemId: 'b' },
  });
});

test('ending the session records the songs that the leader played offline', async () => {
  const { leader, sessionId, readServerSession } = await startLiveBand();
  await disconnectClient(leader);
  ['b', 'c'].forEach(getLive(leader).setLocalItem);
  await reconnectClient(leader);

  await getLive(leader).endLiveSession(sessionId);

  const { playedItems } = await readServerSession();
  expect(playedItems.map(({ itemId }) => itemId)).toEqual(['a', 'b', 'c']);
});

describe('a song chosen offline', () => {
  async function chooseSongOffline(itemId) {
    const band = await startLiveBand({ hasFollower: true });
    await disconnectClient(band.follower);
    getLive(band.follower).setLocalItem(itemId);
    await reconnectClient(band.follower);
    return band;
  }

  test('stays on screen while the session is behind it', async () => {
    const { leader, follower } = await chooseSongOffline('c');

    await sendAction(leader, 'next');
    await waitForItem(follower, 'b');

    expect(getLive(follower).localPosition.itemId).toBe('c');
  });

  test('gives way to the session once that reaches it', async () => {
    const { leader, follower } = await chooseSongOffline('c');

    await sendAction(leader, 'jump', 'c');
    await waitForItem(follower, 'c');

    expect(getLive(follower).localPosition).toBeNull();
  });
});

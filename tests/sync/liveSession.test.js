import { Timestamp } from 'firebase-admin/firestore';
import { createSetItem, removeItem, splitSet } from '../../src/domain/setlist/editItems';
import { buildItems, buildPosition, formatItemIds } from '../support/liveBuilders';
import { stopTestClients } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';
import { getLive, getSetlist, sendAction, startLiveBand, waitForItem } from './liveScenario';
import { SETLIST_ID } from './scenario';

afterEach(stopTestClients);

test('the rules accept every action of a whole session', async () => {
  const { leader } = await startLiveBand({ position: null });
  await getLive(leader).createLiveSession({ setlistId: SETLIST_ID });

  const actionTypes = 'start break resume next next previous break resume previous jump';
  const positions = [];
  for (const type of actionTypes.split(' ')) {
    await sendAction(leader, type, 'd');
    const { state, currentItemId } = getLive(leader).liveSession;
    positions.push(`${state} ${currentItemId}`);
  }

  expect(positions.join(', ')).toBe(
    'playing a, break a, playing a, playing b, break break1, playing b, break break1, playing c, break break1, playing d',
  );
});

test('a double tap advances once although the first write has completed', async () => {
  const { leader, readServerSession } = await startLiveBand({ timing: { doubleTapMs: 600 } });
  const secondTap = new Promise((resolve) => {
    const cancelSubscription = leader.stores.live.subscribe(({ liveSession }) => {
      if (liveSession.currentItemId !== 'b') return;
      cancelSubscription();
      resolve(sendAction(leader, 'next'));
    });
  });

  await Promise.all([sendAction(leader, 'next'), secondTap]);

  expect(await readServerSession()).toMatchObject({ currentItemId: 'b', version: 2 });
});

test('of two members who go live at once, one is refused', async () => {
  const { leader, follower } = await startLiveBand({ position: null, hasFollower: true });

  const results = await Promise.allSettled(
    [leader, follower].map((client) =>
      getLive(client).createLiveSession({ setlistId: SETLIST_ID }),
    ),
  );

  expect(results.flatMap(({ reason }) => reason?.details.reason ?? [])).toEqual([
    'liveSessionActive',
  ]);
});

describe('after a takeover', () => {
  async function takeOverSession() {
    const { leader, follower, sessionId } = await startLiveBand({ hasFollower: true });
    await getLive(follower).takeOverLiveSession(sessionId);
    await waitUntil(() => getLive(follower).liveSession.version === 2);
    return { formerLeader: leader, admin: follower };
  }

  test('the former leader follows the admin', async () => {
    const { formerLeader, admin } = await takeOverSession();

    await sendAction(admin, 'next');
    await waitForItem(formerLeader, 'b');

    expect(getLive(formerLeader).liveSession.leaderId).toBe(admin.account.user.id);
  });

  test('an action of the former leader is refused', async () => {
    const { formerLeader } = await takeOverSession();

    await expect(sendAction(formerLeader, 'next')).rejects.toMatchObject({ reason: 'notLeader' });
  });
});

test('an ended session stays available as latestSession', async () => {
  const { leader, sessionId } = await startLiveBand();

  await getLive(leader).endLiveSession(sessionId);
  await waitUntil(() => getLive(leader).liveSession === null);

  expect(getLive(leader).latestSession).toMatchObject({ id: sessionId, state: 'ended' });
});

test('a session that has been idle for 12 hours is not live', async () => {
  const updatedAt = Timestamp.fromMillis(Date.now() - 13 * 3_600_000);

  const { leader } = await startLiveBand({ position: buildPosition('a', { updatedAt }) });

  expect(getLive(leader).liveSession).toBeNull();
});

test('startedSessions omits a cancelled session', async () => {
  const { leader, sessionId } = await startLiveBand();
  await getLive(leader).endLiveSession(sessionId);
  await getLive(leader).createLiveSession({ setlistId: SETLIST_ID });
  await getLive(leader).endLiveSession(getLive(leader).liveSession.id);

  await getLive(leader).loadStartedSessions(10);

  expect(getLive(leader).startedSessions).toMatchObject([{ id: sessionId }]);
});

test('an invalid entry of playedItems is dropped', async () => {
  const position = buildPosition('a');
  position.playedItems.unshift(null);

  const { leader } = await startLiveBand({ position });

  expect(getLive(leader).liveSession.playedItems).toMatchObject([{ itemId: 'a' }]);
});

test('a follower who looks ahead online returns to the session when it moves', async () => {
  const { leader, follower } = await startLiveBand({ hasFollower: true });
  getLive(follower).setLocalItem('d');

  await sendAction(leader, 'next');
  await waitForItem(follower, 'b');

  expect(getLive(follower).localPosition).toBeNull();
});

describe('an edit of the live setlist', () => {
  test('is seen by a Next that is sent while it is in flight', async () => {
    const { leader, readServerSession } = await startLiveBand();

    await Promise.all([getLive(leader).queueSong('song-x', 'next'), sendAction(leader, 'next')]);

    expect(await readServerSession()).toMatchObject({ currentSongId: 'song-x', version: 3 });
  });

  test('reaches a follower without moving the current song', async () => {
    const { leader, follower } = await startLiveBand({ hasFollower: true });
    const setItem = createSetItem({ id: 'set3', kind: 'set' });

    await getLive(leader).editLiveItems((items) => splitSet(items, 'b', setItem));
    await waitUntil(() => getSetlist(follower).version === 2);

    expect(formatItemIds(getSetlist(follower).items)).toBe('set1 a set3 b break1 set2 c d');
    expect(getLive(follower).liveSession.currentItemId).toBe('a');
  });

  test('that removes the current item lets Next play the first unplayed song', async () => {
    const { leader } = await startLiveBand({ position: buildPosition('a c') });
    const content = { ...getSetlist(leader), items: removeItem(buildItems(), 'c') };

    await getLive(leader).saveLiveSetlist({ content, baseVersion: 1 });
    await sendAction(leader, 'next');

    expect(getLive(leader).liveSession.currentItemId).toBe('b');
  });

  test('is refused if the setlist changed after baseVersion', async () => {
    const { leader } = await startLiveBand();
    const content = getSetlist(leader);
    await getLive(leader).queueSong('song-x', 'next');

    const saving = getLive(leader).saveLiveSetlist({ content, baseVersion: 1 });

    await expect(saving).rejects.toMatchObject({ reason: 'conflict' });
  });

  test('is refused beyond 300 items', async () => {
    const { leader } = await startLiveBand();

    const editing = getLive(leader).editLiveItems((items) => Array(301).fill(items[1]));

    await expect(editing).rejects.toMatchObject({ reason: 'liveSetlistFull' });
  });
});

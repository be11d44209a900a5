import { Timestamp } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { invokeCallable } from '../support/callables';
import {
  getOutcome,
  getPastTimestamp,
  readDocument,
  seedLiveBand,
  stubAuthAccounts,
} from './bandFixture';

stubAuthAccounts();

const INACTIVE_SESSIONS = [
  ['ended', { state: 'ended' }],
  ['expired', { updatedAt: getPastTimestamp(12, 'hours') }],
];

/** Calls `name` on the band's session and returns the session as it is stored afterwards. */
async function controlSession(name, { bandId, sessionId, sessionPath }, user, input = {}) {
  await invokeCallable(name, { bandId, sessionId, ...input }, user);
  return readDocument(sessionPath);
}

function endSession(band, user = band.leader) {
  return controlSession('endLiveSession', band, user);
}

function takeOverSession(band) {
  return controlSession('takeOverLiveSession', band, band.admin);
}

function setGuestWindow(band, input, user = band.leader) {
  return controlSession('setGuestWindow', band, user, input);
}

describe('endLiveSession', () => {
  test.each(['leader', 'admin'])('lets the %s end the session', async (userKey) => {
    const band = await seedLiveBand();
    expect(await endSession(band, band[userKey])).toMatchObject({ state: 'ended', version: 2 });
  });

  test('sets endedAt to the time of the call', async () => {
    const band = await seedLiveBand({ updatedAt: getPastTimestamp(10, 'minutes') });
    const calledAtMs = Date.now();
    expect((await endSession(band)).endedAt.toMillis()).toBeGreaterThanOrEqual(calledAtMs);
  });

  test("sets an abandoned session's endedAt to its last activity", async () => {
    const updatedAt = getPastTimestamp(8, 'hours');
    const band = await seedLiveBand({ updatedAt });
    expect((await endSession(band)).endedAt).toEqual(updatedAt);
  });

  test("clears the band's activeSessionId", async () => {
    const band = await seedLiveBand();
    await endSession(band);
    expect((await readDocument(band.bandPath)).activeSessionId).toBeNull();
  });

  test('closes the guest window and deletes its token', async () => {
    const band = await seedLiveBand({ guestOpen: true });
    expect(await endSession(band)).toMatchObject({ guestOpen: false, guestToken: null });
    expect(await readDocument(`guestTokens/${band.guestToken}`)).toBeNull();
  });

  test('closes the open poll', async () => {
    const band = await seedLiveBand({ activePollId: 'poll' });
    await adminFirestore.doc(`${band.sessionPath}/polls/poll`).set({ open: true });
    expect((await endSession(band)).activePollId).toBeNull();
    expect(await readDocument(`${band.sessionPath}/polls/poll`)).toEqual({ open: false });
  });

  test('adds a running break to breakDurationMs', async () => {
    const updatedAt = getPastTimestamp(1, 'hour');
    const breakStartedAt = Timestamp.fromMillis(updatedAt.toMillis() - 120_000);
    const band = await seedLiveBand({
      state: 'break',
      breakDurationMs: 60_000,
      breakStartedAt,
      updatedAt,
    });
    expect(await endSession(band)).toMatchObject({
      breakDurationMs: 180_000,
      breakStartedAt: null,
    });
  });

  test('cancels a ready session without starting it', async () => {
    const band = await seedLiveBand({ state: 'ready' });
    expect(await endSession(band)).toMatchObject({ state: 'ended', startedAt: null });
  });

  test('counts a cancelled session that has a tip as started', async () => {
    const band = await seedLiveBand({ state: 'ready' });
    await adminFirestore.collection(`${band.sessionPath}/tips`).add({ status: 'pending' });
    expect((await endSession(band)).startedAt).toBeInstanceOf(Timestamp);
  });

  test('refuses a call that arrives after its deadline', async () => {
    const band = await seedLiveBand();
    const lateCall = controlSession('endLiveSession', band, band.leader, {
      deadlineMs: Date.now() - 1,
    });
    await expect(lateCall).rejects.toMatchObject({ details: { reason: 'timeout' } });
  });

  test('changes nothing when it is retried', async () => {
    const band = await seedLiveBand();
    const endedSession = await endSession(band);
    expect(await endSession(band)).toEqual(endedSession);
  });

  test('keeps a newer session active when it is retried', async () => {
    const band = await seedLiveBand();
    const { bandId, setlistId, member } = band;
    await endSession(band);
    const { sessionId } = await invokeCallable('createLiveSession', { bandId, setlistId }, member);
    await endSession(band);
    expect((await readDocument(band.bandPath)).activeSessionId).toBe(sessionId);
  });
});

describe('takeOverLiveSession', () => {
  test('makes the admin the leader at the same position', async () => {
    const band = await seedLiveBand({ currentItemId: 'item' });
    expect(await takeOverSession(band)).toMatchObject({
      leaderId: band.admin.userId,
      state: 'playing',
      currentItemId: 'item',
      version: 2,
    });
  });

  test('changes nothing when it is retried', async () => {
    const band = await seedLiveBand();
    const session = await takeOverSession(band);
    expect(await takeOverSession(band)).toEqual(session);
  });

  test.each(INACTIVE_SESSIONS)('refuses an %s session', async (_, sessionFields) => {
    const band = await seedLiveBand(sessionFields);
    expect(await getOutcome(takeOverSession(band))).toBe('sessionEnded');
  });
});

describe('setGuestWindow', () => {
  test.each(['leader', 'admin'])(
    'lets the %s open the window, keeping token and version',
    async (userKey) => {
      const band = await seedLiveBand();
      expect(await setGuestWindow(band, { isOpen: true }, band[userKey])).toMatchObject({
        guestOpen: true,
        guestOpenedAt: expect.any(Timestamp),
        guestToken: band.guestToken,
        version: 1,
      });
    },
  );

  test('revokes the token on closing', async () => {
    const band = await seedLiveBand({ guestOpen: true });
    expect((await setGuestWindow(band, { isOpen: false })).guestOpen).toBe(false);
    expect(await readDocument(`guestTokens/${band.guestToken}`)).toBeNull();
  });

  test('issues a token for the next opening on closing', async () => {
    const band = await seedLiveBand({ guestOpen: true });
    const { guestToken } = await setGuestWindow(band, { isOpen: false });
    expect(await readDocument(`guestTokens/${guestToken}`)).toEqual({
      bandId: band.bandId,
      sessionId: band.sessionId,
    });
  });

  test.each([true, false])('changes nothing when guestOpen is already %s', async (isOpen) => {
    const band = await seedLiveBand({ guestOpen: isOpen });
    const session = await readDocument(band.sessionPath);
    expect(await setGuestWindow(band, { isOpen })).toEqual(session);
  });

  test.each(INACTIVE_SESSIONS)('refuses an %s session', async (_, sessionFields) => {
    const band = await seedLiveBand(sessionFields);
    expect(await getOutcome(setGuestWindow(band, { isOpen: true }))).toBe('sessionEnded');
  });
});

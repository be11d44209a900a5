import { Timestamp } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { invokeCallable } from '../support/callables';
import {
  getOutcome,
  getPastTimestamp,
  readDocument,
  seedLiveBand,
  seedTestBand,
  stubAuthAccounts,
} from './bandFixture';

stubAuthAccounts();

function createLiveSession({ bandId, setlistId }, user, overrides = {}) {
  return invokeCallable('createLiveSession', { bandId, setlistId, ...overrides }, user);
}

describe('with no active session', () => {
  let band;

  beforeEach(async () => {
    band = await seedTestBand();
  });

  test('the caller leads a ready session whose guest window is closed', async () => {
    const { sessionId } = await createLiveSession(band, band.member);
    expect(await readDocument(`${band.bandPath}/sessions/${sessionId}`)).toEqual({
      setlistId: band.setlistId,
      setlistName: 'Friday at the Pier',
      venue: 'The Pier',
      leaderId: band.member.userId,
      state: 'ready',
      currentItemId: null,
      currentSongId: null,
      breakStartedAt: null,
      breakDurationMs: 0,
      playedItems: [],
      activePollId: null,
      guestOpen: false,
      guestToken: expect.stringMatching(/^[0-9a-f]{24}$/),
      guestOpenedAt: null,
      createdAt: expect.any(Timestamp),
      startedAt: null,
      endedAt: null,
      version: 1,
      updatedAt: expect.any(Timestamp),
      lastMutationId: null,
      deadlineAt: null,
    });
  });

  test("the session becomes the band's active one", async () => {
    const { sessionId } = await createLiveSession(band, band.member);
    expect((await readDocument(band.bandPath)).activeSessionId).toBe(sessionId);
  });

  test('the guest token leads to the session', async () => {
    const { sessionId } = await createLiveSession(band, band.member);
    const { guestToken } = await readDocument(`${band.bandPath}/sessions/${sessionId}`);
    expect(await readDocument(`guestTokens/${guestToken}`)).toEqual({
      bandId: band.bandId,
      sessionId,
    });
  });

  test('a retried call returns the same session', async () => {
    const { sessionId } = await createLiveSession(band, band.member);
    expect(await createLiveSession(band, band.member)).toEqual({ sessionId });
  });

  test('an unknown setlist is refused', async () => {
    const call = createLiveSession(band, band.member, { setlistId: 'unknown' });
    expect(await getOutcome(call)).toBe('setlistNotFound');
  });

  test('a soft-deleted setlist is refused', async () => {
    const setlistPath = `${band.bandPath}/setlists/${band.setlistId}`;
    await adminFirestore.doc(setlistPath).update({ deletedAt: Timestamp.now() });
    expect(await getOutcome(createLiveSession(band, band.member))).toBe('setlistNotFound');
  });
});

describe('with an active session', () => {
  test('it cannot be replaced after 29 idle minutes', async () => {
    const band = await seedLiveBand({ updatedAt: getPastTimestamp(29, 'minutes') });
    const call = createLiveSession(band, band.admin, { replacedSessionId: band.sessionId });
    await expect(call).rejects.toMatchObject({
      details: { reason: 'liveSessionActive', sessionId: band.sessionId, isReplaceable: false },
    });
  });

  test.each([null, 'otherSession'])(
    'replacedSessionId %s does not replace it after 30 idle minutes',
    async (replacedSessionId) => {
      const band = await seedLiveBand({ updatedAt: getPastTimestamp(30, 'minutes') });
      const call = createLiveSession(band, band.member, { replacedSessionId });
      await expect(call).rejects.toMatchObject({
        details: { reason: 'liveSessionActive', sessionId: band.sessionId, isReplaceable: true },
      });
    },
  );

  test('any member replaces it by its id after 30 idle minutes', async () => {
    const band = await seedLiveBand({ updatedAt: getPastTimestamp(30, 'minutes') });
    const { sessionId } = await createLiveSession(band, band.member, {
      replacedSessionId: band.sessionId,
    });
    expect((await readDocument(band.bandPath)).activeSessionId).toBe(sessionId);
    expect((await readDocument(band.sessionPath)).state).toBe('ended');
  });

  test('after 12 idle hours it ends at its last activity, without a confirmation', async () => {
    const updatedAt = getPastTimestamp(12, 'hours');
    const band = await seedLiveBand({ updatedAt });
    await createLiveSession(band, band.member);
    expect(await readDocument(band.sessionPath)).toMatchObject({
      state: 'ended',
      endedAt: updatedAt,
    });
  });

  test("the caller's own expired ready session is not taken for a retry", async () => {
    const band = await seedLiveBand({ state: 'ready', updatedAt: getPastTimestamp(12, 'hours') });
    const { sessionId } = await createLiveSession(band, band.leader);
    expect(sessionId).not.toBe(band.sessionId);
  });
});

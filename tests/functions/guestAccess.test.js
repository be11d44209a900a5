import { Timestamp } from 'firebase-admin/firestore';
import { invokeCallable } from '../support/callables';
import { setUpGuestServer } from '../support/guestServer';
import { listStoredDocuments, seedGuestSession, seedPoll } from '../support/guestSession';
import { stubAuthAccounts } from './bandFixture';

stubAuthAccounts();

const HOUR_MS = 60 * 60 * 1000;
const connectDevice = setUpGuestServer();

test('acceptance 10: a request to a closed window gets 403 and is not stored', async () => {
  const guestSession = await seedGuestSession({ sessionFields: { guestOpen: false } });

  const response = await connectDevice(guestSession).sendRequest();

  expect(response).toMatchObject({ status: 403, body: { reason: 'windowClosed' } });
  expect(await listStoredDocuments(guestSession.sessionReference, 'requests')).toEqual([]);
});

test('a vote to a closed window gets 403 and is not stored', async () => {
  const guestSession = await seedGuestSession({ sessionFields: { guestOpen: false } });
  const pollReference = await seedPoll(guestSession);

  const response = await connectDevice(guestSession).sendVote({ pollId: pollReference.id });

  expect(response.status).toBe(403);
  expect(await listStoredDocuments(pollReference, 'votes')).toEqual([]);
});

test('a tip to a closed window gets 403 and is not stored', async () => {
  const guestSession = await seedGuestSession({ sessionFields: { guestOpen: false } });

  expect((await connectDevice(guestSession).sendTip()).status).toBe(403);
  expect(await listStoredDocuments(guestSession.sessionReference, 'tips')).toEqual([]);
});

test.each([
  ['closed window', { guestOpen: false }],
  ['ended session', { state: 'ended' }],
  ['session idle for 13 hours', { updatedAt: Timestamp.fromMillis(Date.now() - 13 * HOUR_MS) }],
])('the state of a %s reveals nothing', async (_, sessionFields) => {
  const device = connectDevice(await seedGuestSession({ sessionFields }));

  expect((await device.getSharedState()).body).toEqual({ isOpen: false });
});

test.each(['unknown', '__name__', 'a%2Fb'])('the token %s reads as closed', async (guestToken) => {
  expect((await connectDevice({ guestToken }).getSharedState()).body).toEqual({ isOpen: false });
});

test('a token with invalid percent-encoding gets 400', async () => {
  expect((await connectDevice({ guestToken: '%E0' }).getPage()).status).toBe(400);
});

test('a rotated token stays refused after the window reopens', async () => {
  const guestSession = await seedGuestSession();
  const { band, sessionId } = guestSession;
  for (const isOpen of [false, true]) {
    const input = { bandId: band.bandId, sessionId, isOpen };
    await invokeCallable('setGuestWindow', input, band.members[0]);
  }

  expect((await connectDevice(guestSession).sendRequest()).status).toBe(403);
});

describe('headers', () => {
  let device;

  beforeAll(async () => {
    device = connectDevice(await seedGuestSession());
  });

  test.each([
    ['getPage', 200, 'public, max-age=0, s-maxage=3'],
    ['getSharedState', 200, 'public, max-age=0, s-maxage=3'],
    ['getDeviceState', 200, 'private, no-store'],
    ['sendRequest', 200, 'private, no-store'],
    ['reportTipFailure', 400, 'private, no-store'],
  ])('%s answers %i with Cache-Control "%s"', async (methodName, status, cacheControl) => {
    expect(await device[methodName]()).toMatchObject({
      status,
      headers: { 'cache-control': cacheControl },
    });
  });

  test('the page sends no referrer', async () => {
    expect((await device.getPage()).headers['referrer-policy']).toBe('no-referrer');
  });

  test('the page admits scripts and styles only from its own origin', async () => {
    expect((await device.getPage()).headers['content-security-policy']).toContain(
      "default-src 'none'; script-src 'self'; style-src 'self';",
    );
  });
});

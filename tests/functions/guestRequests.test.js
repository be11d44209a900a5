import { randomUUID } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { countParallelStatuses, setUpGuestServer } from '../support/guestServer';
import { listStoredDocuments, seedGuestDocuments, seedGuestSession } from '../support/guestSession';
import { stubAuthAccounts } from './bandFixture';

stubAuthAccounts();

const MINUTE_MS = 60_000;
const connectDevice = setUpGuestServer();
let guestSession;
let device;

beforeEach(async () => {
  guestSession = await seedGuestSession();
  device = connectDevice(guestSession);
});

function listRequests({ sessionReference } = guestSession) {
  return listStoredDocuments(sessionReference, 'requests');
}

async function getRateLimitReference() {
  const [{ deviceHash }] = await listRequests();
  return adminFirestore.doc(`rateLimits/requests_${deviceHash}`);
}

async function seedRequestAges(agesMin) {
  await device.sendRequest();
  const writeTimesMs = agesMin.map((ageMin) => Date.now() - ageMin * MINUTE_MS);
  await (await getRateLimitReference()).update({ writeTimesMs });
}

test('a request is stored as new, with its whitespace normalized', async () => {
  await device.sendRequest({ songText: ' Çınar \n Altında 🎸', guestName: ' ' });

  expect(await listRequests()).toEqual([
    {
      sessionId: guestSession.sessionId,
      songText: 'Çınar Altında 🎸',
      guestName: null,
      state: 'new',
      deviceHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      createdAt: expect.any(Timestamp),
    },
  ]);
});

test('a request at both length limits is accepted', async () => {
  const input = { songText: 'x'.repeat(80), guestName: 'x'.repeat(30) };

  expect((await device.sendRequest(input)).status).toBe(200);
});

test.each([
  ['songText', 'is blank', ' '],
  ['songText', 'has 81 characters', 'x'.repeat(81)],
  ['songText', 'is an object', { text: 'x' }],
  ['songText', 'has an unpaired surrogate', 'x\ud83c'],
  ['guestName', 'has 31 characters', 'x'.repeat(31)],
  ['idempotencyKey', 'is missing', undefined],
])('the 400 response names %s when it %s', async (field, _, value) => {
  expect(await device.sendRequest({ [field]: value })).toMatchObject({
    status: 400,
    body: { reason: 'invalidInput', field },
  });
});

test('a request without a device id gets 400', async () => {
  const response = await connectDevice(guestSession, '').sendRequest();

  expect(response).toMatchObject({ status: 400, body: { field: 'deviceId' } });
});

test('an oversized body gets 413', async () => {
  expect((await device.sendRequest({ padding: 'x'.repeat(2048) })).status).toBe(413);
});

test('20 parallel requests from one device store exactly 3', async () => {
  expect(await countParallelStatuses(20, device.sendRequest)).toEqual({ 200: 3, 429: 17 });
  expect(await listRequests()).toHaveLength(3);
});

test('parallel retries of one request all succeed and store it once', async () => {
  const input = { idempotencyKey: randomUUID() };

  expect(await countParallelStatuses(5, () => device.sendRequest(input))).toEqual({ 200: 5 });
  expect(await listRequests()).toHaveLength(1);
});

test('the fourth request in 10 minutes gets 429 with the time until the first expires', async () => {
  await seedRequestAges([8, 2, 1]);

  const { status, body, headers } = await device.sendRequest();

  expect(status).toBe(429);
  expect(Math.ceil(body.retryAfterSec / 60)).toBe(2);
  expect(headers['retry-after']).toBe(String(body.retryAfterSec));
});

test('a request older than 10 minutes no longer counts', async () => {
  await seedRequestAges([11, 2, 1]);

  expect((await device.sendRequest()).status).toBe(200);
});

test('the limit of one device does not affect another', async () => {
  await seedRequestAges([3, 2, 1]);

  expect((await connectDevice(guestSession).sendRequest()).status).toBe(200);
});

test('the rate-limit document expires 10 minutes after the last request', async () => {
  await device.sendRequest();

  const { expiresAt, writeTimesMs } = (await (await getRateLimitReference()).get()).data();

  expect(expiresAt.toMillis() - writeTimesMs[0]).toBe(600_000);
});

test('1,000 requests block further ones until the window is opened again', async () => {
  await seedGuestDocuments(guestSession.sessionReference.collection('requests'), 1000);
  expect((await device.sendRequest()).body).toEqual({ reason: 'capacityReached' });

  await guestSession.sessionReference.update({ guestOpenedAt: FieldValue.serverTimestamp() });

  expect((await device.sendRequest()).status).toBe(200);
});

test('the device state lists only the requests of that device, newest first', async () => {
  await device.sendRequest({ songText: 'First' });
  await connectDevice(guestSession).sendRequest({ songText: 'Other device' });
  await device.sendRequest({ songText: 'Second' });

  const { requests } = (await device.getDeviceState()).body;

  expect(requests.map(({ songText }) => songText)).toEqual(['Second', 'First']);
});

test('one device has a different hash in each session', async () => {
  const deviceId = randomUUID();
  const otherSession = await seedGuestSession();
  await connectDevice(guestSession, deviceId).sendRequest();
  await connectDevice(otherSession, deviceId).sendRequest();

  const [[request], [otherRequest]] = await Promise.all([
    listRequests(),
    listRequests(otherSession),
  ]);

  expect(request.deviceHash).not.toBe(otherRequest.deviceHash);
});

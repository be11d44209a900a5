import { randomUUID } from 'node:crypto';
import { countParallelStatuses, setUpGuestServer } from '../support/guestServer';
import { listStoredDocuments, seedGuestSession } from '../support/guestSession';
import { stubAuthAccounts } from './bandFixture';

stubAuthAccounts();

const connectDevice = setUpGuestServer();
let guestSession;
let device;

beforeEach(async () => {
  guestSession = await seedGuestSession();
  device = connectDevice(guestSession);
});

function listTips() {
  return listStoredDocuments(guestSession.sessionReference, 'tips');
}

async function createPendingTip() {
  return (await device.sendTip()).body.latestTip.id;
}

test.each([
  [1, 100],
  [500, 50_000],
])('a tip of %i is stored as pending with amountMinor %i', async (amount, amountMinor) => {
  await device.sendTip({ amount });

  expect(await listTips()).toMatchObject([{ amountMinor, currency: 'EUR', status: 'pending' }]);
});

test('a guest cannot choose the status or currency of a tip', async () => {
  await device.sendTip({ status: 'paid', currency: 'TRY' });

  expect(await listTips()).toMatchObject([{ currency: 'EUR', status: 'pending' }]);
});

test('a tip returns the payment details with its stored reference', async () => {
  const { body } = await device.sendTip();

  const [{ providerRef }] = await listTips();
  expect(providerRef).toMatch(/^TUTTI-[0-9A-F]{6}$/);
  expect(body.latestTip.paymentAction).toEqual({
    reference: providerRef,
    paymentLink: 'https://pay.example.com/sample-band',
    iban: 'DE89 3704 0044 0532 0130 00',
    accountName: 'Sample Band',
  });
});

test.each([0, 501, 2.5, '5'])('the 400 response names amount when it is %j', async (amount) => {
  expect(await device.sendTip({ amount })).toMatchObject({
    status: 400,
    body: { field: 'amount' },
  });
});

test('a tip gets 403 and is not stored while tipping is off', async () => {
  await guestSession.bandReference.update({ tipsEnabled: false });

  expect(await device.sendTip()).toMatchObject({ status: 403, body: { reason: 'tipsDisabled' } });
  expect(await listTips()).toEqual([]);
});

test('a pending tip has no payment details after tipping is turned off', async () => {
  await createPendingTip();
  await guestSession.bandReference.update({ tipsEnabled: false });

  expect((await device.getDeviceState()).body.latestTip.paymentAction).toBeNull();
});

test('8 parallel tips from one device store exactly 5', async () => {
  expect(await countParallelStatuses(8, device.sendTip)).toEqual({ 200: 5, 429: 3 });
  expect(await listTips()).toHaveLength(5);
});

test('a retried POST stores one tip', async () => {
  const input = { idempotencyKey: randomUUID() };

  expect(await countParallelStatuses(3, () => device.sendTip(input))).toEqual({ 200: 3 });
  expect(await listTips()).toHaveLength(1);
});

test('a failed tip stays failed and its retry is a new pending tip', async () => {
  await device.reportTipFailure({ tipId: await createPendingTip() });

  const { body } = await device.sendTip();

  expect(body.latestTip.status).toBe('pending');
  expect((await listTips()).map(({ status }) => status).sort()).toEqual(['failed', 'pending']);
});

test('a guest cannot fail the tip of another device', async () => {
  const tipId = await createPendingTip();

  expect((await connectDevice(guestSession).reportTipFailure({ tipId })).status).toBe(404);
  expect(await listTips()).toMatchObject([{ status: 'pending' }]);
});

test('a guest cannot read the tip of another device', async () => {
  await createPendingTip();

  expect((await connectDevice(guestSession).getDeviceState()).body.latestTip).toBeNull();
});

test('a guest cannot fail a paid tip', async () => {
  const tipId = await createPendingTip();
  await guestSession.sessionReference.collection('tips').doc(tipId).update({ status: 'paid' });

  expect((await device.reportTipFailure({ tipId })).status).toBe(409);
  expect(await listTips()).toMatchObject([{ status: 'paid' }]);
});

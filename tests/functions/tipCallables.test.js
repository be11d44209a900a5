import { adminFirestore } from '../../dev/seed/adminClients';
import { seedBand } from '../../dev/seed/seedDocuments';
import { invokeCallable } from '../support/callables';
import { TIP_SETTINGS } from '../support/guestSession';

const TIP_IDS = { sessionId: 'session-1', tipId: 'tip-1' };
let band;
let bandReference;

beforeAll(async () => {
  band = await seedBand({ members: [{}, {}] });
  bandReference = adminFirestore.doc(`bands/${band.bandId}`);
});

beforeEach(() => bandReference.update({ tipsEnabled: false, tipSettings: null }));

function invokeAsAdmin(name, input) {
  return invokeCallable(name, { bandId: band.bandId, ...input }, band.members[0]);
}

async function getStoredBand() {
  return (await bandReference.get()).data();
}

test('setTipSettings stores the settings and leaves tipping off', async () => {
  await invokeAsAdmin('setTipSettings', { tipSettings: TIP_SETTINGS });

  expect(await getStoredBand()).toMatchObject({ tipSettings: TIP_SETTINGS, tipsEnabled: false });
});

test('setTipSettings names an invalid field', async () => {
  const call = invokeAsAdmin('setTipSettings', { tipSettings: { ...TIP_SETTINGS, iban: 'DE00' } });

  await expect(call).rejects.toMatchObject({ details: { field: 'tipSettings.iban' } });
});

test('setTipSettings with null turns tipping off', async () => {
  await bandReference.update({ tipSettings: TIP_SETTINGS, tipsEnabled: true });

  await invokeAsAdmin('setTipSettings', { tipSettings: null });

  expect(await getStoredBand()).toMatchObject({ tipSettings: null, tipsEnabled: false });
});

test.each([true, false])('setTipsEnabled stores %s', async (isEnabled) => {
  await bandReference.update({ tipSettings: TIP_SETTINGS, tipsEnabled: !isEnabled });

  await invokeAsAdmin('setTipsEnabled', { isEnabled });

  expect((await getStoredBand()).tipsEnabled).toBe(isEnabled);
});

test('setTipsEnabled refuses to enable tips without settings', async () => {
  const call = invokeAsAdmin('setTipsEnabled', { isEnabled: true });

  await expect(call).rejects.toMatchObject({ details: { reason: 'tipSettingsMissing' } });
});

test.each([
  ['pending', 'paid'],
  ['pending', 'failed'],
  ['failed', 'paid'],
  ['paid', 'failed'],
])('recordTipResult changes a %s tip to %s', async (initialStatus, status) => {
  const tipReference = adminFirestore.doc(`${bandReference.path}/sessions/session-1/tips/tip-1`);
  await tipReference.set({ status: initialStatus });

  await invokeAsAdmin('recordTipResult', { ...TIP_IDS, status });

  expect((await tipReference.get()).get('status')).toBe(status);
});

test('recordTipResult refuses an unknown tip', async () => {
  const call = invokeAsAdmin('recordTipResult', { ...TIP_IDS, tipId: 'unknown', status: 'paid' });

  await expect(call).rejects.toMatchObject({ details: { reason: 'tipNotFound' } });
});

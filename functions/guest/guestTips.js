import { getFirestore } from 'firebase-admin/firestore';
import { MAX_TIP_AMOUNT, MIN_TIP_AMOUNT } from '../shared/limits.js';
import { convertToMajorUnits, convertToMinorUnits } from '../shared/tipSchema.js';
import { createPayment, recordPaymentResult } from '../tips/payments.js';
import { GuestError } from './guestError.js';
import { createWithinQuota, hashClientId, listDeviceDocuments } from './quotas.js';

const TIP_QUOTA = { collectionName: 'tips', maxCountPerDevice: 5, maxCountPerOpening: 1000 };
const DEFAULT_PRESET_AMOUNTS = [2, 5, 10, 20];
const PRESET_AMOUNTS_BY_CURRENCY = { TRY: [50, 100, 200, 500] };

/** Returns what the tip form needs, or null if `band` takes no tips. */
export function getTipOptions(band) {
  if (!band.tipsEnabled) {
    return null;
  }
  const { currency } = band.tipSettings;
  return {
    currency,
    minAmount: MIN_TIP_AMOUNT,
    maxAmount: MAX_TIP_AMOUNT,
    presetAmounts: PRESET_AMOUNTS_BY_CURRENCY[currency] ?? DEFAULT_PRESET_AMOUNTS,
  };
}

async function getEnabledTipSettings({ bandReference }) {
  const bandSnapshot = await bandReference.get();
  return bandSnapshot.get('tipsEnabled') ? bandSnapshot.get('tipSettings') : null;
}

/** Returns the `latestTip` part of the device state. Only a payable tip has a paymentAction. */
export async function getDeviceTip(guest) {
  const [tip] = await listDeviceDocuments(guest, TIP_QUOTA);
  if (!tip) {
    return { latestTip: null };
  }
  const { id, amountMinor, currency, status } = tip;
  const tipSettings = status === 'pending' ? await getEnabledTipSettings(guest) : null;
  const payment =
    tipSettings && (await createPayment({ tipId: id, amountMinor, currency, tipSettings }));
  const amount = convertToMajorUnits(amountMinor);
  return {
    latestTip: { id, amount, currency, status, paymentAction: payment?.paymentAction ?? null },
  };
}

export async function createTip(guest, { idempotencyKey, amount }) {
  const tipSettings = await getEnabledTipSettings(guest);
  if (!tipSettings) {
    throw new GuestError('tipsDisabled');
  }
  const tipId = hashClientId(guest.deviceHash, idempotencyKey);
  const amountMinor = convertToMinorUnits(amount);
  const { currency } = tipSettings;
  const { providerRef } = await createPayment({ tipId, amountMinor, currency, tipSettings });
  await createWithinQuota({
    guest,
    quota: TIP_QUOTA,
    documentId: tipId,
    fields: { amountMinor, currency, status: 'pending', providerRef },
  });
  return getDeviceTip(guest);
}

/** Fails the guest's own pending tip. Another device's tip is reported as missing. */
export async function reportTipFailure(guest, { tipId }) {
  const tipReference = guest.sessionReference.collection('tips').doc(tipId);
  await getFirestore().runTransaction(async (transaction) => {
    const tipSnapshot = await transaction.get(tipReference);
    if (tipSnapshot.get('deviceHash') !== guest.deviceHash) {
      throw new GuestError('notFound');
    }
    if (tipSnapshot.get('status') === 'paid') {
      throw new GuestError('tipAlreadyPaid');
    }
    recordPaymentResult(transaction, { tipReference, status: 'failed' });
  });
  return getDeviceTip(guest);
}

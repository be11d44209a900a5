import {
  createWithinQuota,
  getRetryAfterSec,
  hashClientId,
  listDeviceDocuments,
} from './quotas.js';

const REQUEST_QUOTA = {
  collectionName: 'requests',
  maxCountPerDevice: 3,
  maxCountPerOpening: 1000,
};

/** Returns the `requests` and `requestRetryAfterSec` parts of the device state. */
export async function getDeviceRequests(guest) {
  const [requests, requestRetryAfterSec] = await Promise.all([
    listDeviceDocuments(guest, REQUEST_QUOTA),
    getRetryAfterSec(guest, REQUEST_QUOTA),
  ]);
  return {
    requests: requests.map(({ id, songText, state }) => ({ id, songText, state })),
    requestRetryAfterSec,
  };
}

export async function createSongRequest(guest, { idempotencyKey, songText, guestName }) {
  await createWithinQuota({
    guest,
    quota: REQUEST_QUOTA,
    documentId: hashClientId(guest.deviceHash, idempotencyKey),
    fields: { songText, guestName, state: 'new' },
  });
  return getDeviceRequests(guest);
}

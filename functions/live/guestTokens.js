import { randomBytes } from 'node:crypto';
import { getGuestTokenReference } from '../callables/references.js';

/** 96 bits cannot be guessed, and 24 characters keep the QR code coarse enough for a dark room. */
const GUEST_TOKEN_BYTE_COUNT = 12;

/** Stores a new random token for the session and returns it. */
export function createGuestToken(transaction, { bandId, sessionId }) {
  const guestToken = randomBytes(GUEST_TOKEN_BYTE_COUNT).toString('hex');
  transaction.create(getGuestTokenReference(guestToken), { bandId, sessionId });
  return guestToken;
}

export function deleteGuestToken(transaction, guestToken) {
  transaction.delete(getGuestTokenReference(guestToken));
}

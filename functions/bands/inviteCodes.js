import { randomInt } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { INVITE_CODE_ALPHABET } from '../shared/bandSchema.js';
import { INVITE_CODE_LENGTH } from '../shared/limits.js';

export function getInviteCodeReference(inviteCode) {
  return getFirestore().collection('inviteCodes').doc(inviteCode);
}

/** Returns a random invite code that no band holds. It reads, so call it before any write. */
export async function findUnusedInviteCode(transaction) {
  const inviteCode = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  const snapshot = await transaction.get(getInviteCodeReference(inviteCode));
  return snapshot.exists ? findUnusedInviteCode(transaction) : inviteCode;
}

/** Revokes the code of the band in `bandSnapshot` and gives it `inviteCode`. */
export function rotateInviteCode(transaction, bandSnapshot, inviteCode) {
  transaction.delete(getInviteCodeReference(bandSnapshot.get('inviteCode')));
  transaction.create(getInviteCodeReference(inviteCode), { bandId: bandSnapshot.id });
  transaction.update(bandSnapshot.ref, { inviteCode });
}

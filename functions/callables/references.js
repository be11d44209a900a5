import { getFirestore } from 'firebase-admin/firestore';

export function getProfileReference(userId) {
  return getFirestore().collection('users').doc(userId);
}

export function getBandReference(bandId) {
  return getFirestore().collection('bands').doc(bandId);
}

export function getMembershipReference(bandId, userId) {
  return getBandReference(bandId).collection('memberships').doc(userId);
}

export function getSessionReference(bandId, sessionId) {
  return getBandReference(bandId).collection('sessions').doc(sessionId);
}

export function getGuestTokenReference(guestToken) {
  return getFirestore().collection('guestTokens').doc(guestToken);
}

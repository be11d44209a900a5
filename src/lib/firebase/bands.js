import { collection, collectionGroup, doc, query, where } from 'firebase/firestore';
import { subscribeToDocument, subscribeToQuery } from './subscriptions';

export function subscribeToBand({ firestore }, bandId, onBand) {
  return subscribeToDocument(doc(firestore, 'bands', bandId), onBand);
}

export function subscribeToMembers({ firestore }, bandId, onMembers) {
  return subscribeToQuery(collection(firestore, 'bands', bandId, 'memberships'), onMembers);
}

/** Calls `onBandId(bandId | null, { fromCache })` with the band that `userId` is a member of. */
export function subscribeToBandId({ firestore }, userId, onBandId) {
  return subscribeToQuery(
    query(collectionGroup(firestore, 'memberships'), where('userId', '==', userId)),
    (memberships, metadata) => onBandId(memberships[0]?.bandId ?? null, metadata),
  );
}

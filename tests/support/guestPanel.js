import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { createI18n } from '../../src/lib/i18n';
import { getButton, signInToBand } from './appDriver';

const DEFAULT_FIELDS = {
  requests: { songText: 'Slow Tide', guestName: null, state: 'new' },
  tips: { amountMinor: 1000, currency: 'EUR', status: 'pending', providerRef: 'TUTTI-35A0C8' },
};

/** Adds `documents`, oldest first, to the "requests" or "tips" of a `seedGuestSession` result. */
export function seedGuestCollection({ sessionId, sessionReference }, collectionName, documents) {
  const batch = adminFirestore.batch();
  const startMs = Date.now() - documents.length;
  documents.forEach((fields, index) =>
    batch.set(sessionReference.collection(collectionName).doc(), {
      sessionId,
      deviceHash: `device-${index}`,
      createdAt: Timestamp.fromMillis(startMs + index),
      ...DEFAULT_FIELDS[collectionName],
      ...fields,
    }),
  );
  return batch.commit();
}

/** Adds a member to the band of a `seedGuestSession` result and makes them its leader. */
export async function seedOtherLeader({ band, bandReference, sessionReference }) {
  const userId = 'otherLeader';
  await bandReference.collection('memberships').doc(userId).set({
    bandId: band.bandId,
    userId,
    role: 'admin',
    instrument: 'vocals',
    displayName: 'Singer',
    joinedAt: Timestamp.now(),
  });
  await sessionReference.update({ leaderId: userId, version: FieldValue.increment(1) });
}

/** Signs in as the leader of a `seedGuestSession` result and opens the loaded guest panel. */
export async function openGuestPanel(page, { band }, { t = createI18n('en').t, ports } = {}) {
  await signInToBand(page, band.members[0], { ports });
  await getButton(page, t('live.goLive.join.confirm')).tap();
  await page.getByRole('radio', { name: t('live.tabs.guests') }).tap();
  await page.getByRole('switch', { name: t('guests.tips.label') }).waitFor();
}

import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineAdminCallable, defineMemberCallable } from '../callables/bandCallables.js';
import { getBandReference } from '../callables/references.js';
import { documentIdSchema } from '../shared/documentIdSchema.js';
import { createGuestToken, deleteGuestToken } from './guestTokens.js';
import { assertLeaderOrAdmin, assertSessionActive, requireSession } from './sessionGuards.js';
import { endSession } from './sessions.js';

export const takeOverLiveSession = defineAdminCallable(
  { sessionId: documentIdSchema },
  async (transaction, { bandId, sessionId }, { userId }) => {
    const sessionSnapshot = await requireSession(transaction, { bandId, sessionId });
    assertSessionActive(sessionSnapshot);
    if (sessionSnapshot.get('leaderId') !== userId) {
      transaction.update(sessionSnapshot.ref, {
        leaderId: userId,
        version: sessionSnapshot.get('version') + 1,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  },
);

export const endLiveSession = defineMemberCallable(
  { sessionId: documentIdSchema },
  async (transaction, { bandId, sessionId }, membership) => {
    const sessionSnapshot = await requireSession(transaction, { bandId, sessionId });
    assertLeaderOrAdmin(sessionSnapshot, membership);
    if (sessionSnapshot.get('state') !== 'ended') {
      await endSession(transaction, sessionSnapshot);
      transaction.update(getBandReference(bandId), { activeSessionId: null });
    }
  },
);

// It keeps the version, so that it never invalidates a transition that the leader is sending.
export const setGuestWindow = defineMemberCallable(
  { sessionId: documentIdSchema, isOpen: z.boolean() },
  async (transaction, { bandId, sessionId, isOpen }, membership) => {
    const sessionSnapshot = await requireSession(transaction, { bandId, sessionId });
    assertLeaderOrAdmin(sessionSnapshot, membership);
    assertSessionActive(sessionSnapshot);
    if (isOpen === sessionSnapshot.get('guestOpen')) {
      return;
    }

    if (isOpen) {
      const guestOpenedAt = FieldValue.serverTimestamp();
      transaction.update(sessionSnapshot.ref, { guestOpen: true, guestOpenedAt });
    } else {
      deleteGuestToken(transaction, sessionSnapshot.get('guestToken'));
      const guestToken = createGuestToken(transaction, { bandId, sessionId });
      transaction.update(sessionSnapshot.ref, {
        guestOpen: false,
        guestOpenedAt: null,
        guestToken,
      });
    }
  },
);

import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { defineCallable } from '../callables/defineCallable.js';
import { getBandReference } from '../callables/references.js';
import { bandNameSchema } from '../shared/bandSchema.js';
import { findUnusedInviteCode, getInviteCodeReference } from './inviteCodes.js';
import {
  createAlreadyInBandError,
  createMembership,
  lockCurrentBandId,
  newMemberSchema,
} from './memberships.js';

export const createBand = defineCallable(
  newMemberSchema.extend({ name: bandNameSchema }),
  ({ input: { name, instrument, displayName }, userId }) =>
    getFirestore().runTransaction(async (transaction) => {
      const currentBandId = await lockCurrentBandId(transaction, userId);
      if (currentBandId) {
        const band = (await transaction.get(getBandReference(currentBandId))).data();
        const isRetry = band.createdBy === userId && band.name === name;
        if (!isRetry) {
          throw createAlreadyInBandError({ bandId: currentBandId, userId });
        }
        return { bandId: currentBandId };
      }

      const inviteCode = await findUnusedInviteCode(transaction);
      const bandReference = getFirestore().collection('bands').doc();
      const bandId = bandReference.id;
      transaction.create(bandReference, {
        name,
        inviteCode,
        createdBy: userId,
        createdAt: FieldValue.serverTimestamp(),
        tipsEnabled: false,
        tipSettings: null,
        activeSessionId: null,
      });
      transaction.create(getInviteCodeReference(inviteCode), { bandId });
      createMembership(transaction, { bandId, userId, role: 'admin', instrument, displayName });
      return { bandId };
    }),
);

import { z } from 'zod';
import { defineAdminCallable } from '../callables/bandCallables.js';
import { createCallableError } from '../callables/defineCallable.js';
import { getBandReference, getSessionReference } from '../callables/references.js';
import { documentIdSchema } from '../shared/documentIdSchema.js';
import { tipSettingsSchema } from '../shared/tipSchema.js';
import { recordPaymentResult } from './payments.js';

/** A `tipSettings` of null removes the payment details and turns tipping off. */
export const setTipSettings = defineAdminCallable(
  { tipSettings: tipSettingsSchema.nullable() },
  (transaction, { bandId, tipSettings }) => {
    const changes = tipSettings ? { tipSettings } : { tipSettings, tipsEnabled: false };
    transaction.update(getBandReference(bandId), changes);
  },
);

export const setTipsEnabled = defineAdminCallable(
  { isEnabled: z.boolean() },
  async (transaction, { bandId, isEnabled }) => {
    const bandSnapshot = await transaction.get(getBandReference(bandId));
    if (isEnabled && !bandSnapshot.get('tipSettings')) {
      const message = `tipSettings of bandId ${bandId} is null`;
      throw createCallableError('failed-precondition', 'tipSettingsMissing', message);
    }
    transaction.update(bandSnapshot.ref, { tipsEnabled: isEnabled });
  },
);

/** An admin can change any earlier result, since a transfer can arrive days after the session. */
export const recordTipResult = defineAdminCallable(
  { sessionId: documentIdSchema, tipId: documentIdSchema, status: z.enum(['paid', 'failed']) },
  async (transaction, { bandId, sessionId, tipId, status }) => {
    const tipReference = getSessionReference(bandId, sessionId).collection('tips').doc(tipId);
    if (!(await transaction.get(tipReference)).exists) {
      const message = `tipId ${tipId} is not in sessionId ${sessionId}`;
      throw createCallableError('not-found', 'tipNotFound', message);
    }
    recordPaymentResult(transaction, { tipReference, status });
  },
);

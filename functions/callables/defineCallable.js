import { HttpsError, onCall } from 'firebase-functions/v2/https';

/** Returns an HttpsError whose `details.reason` is a camelCase key that the app translates. */
export function createCallableError(code, reason, message, extraDetails = {}) {
  return new HttpsError(code, message, { reason, ...extraDetails });
}

/**
 * Defines a callable that refuses signed-out callers, a call past its optional `deadlineMs`, and
 * data that fails `inputSchema`.
 * `handleCall` receives `{ input, userId, auth }`, where `input` is the parsed data.
 */
export function defineCallable(inputSchema, handleCall) {
  return onCall(async ({ data, auth }) => {
    if (!auth) {
      throw createCallableError('unauthenticated', 'signedOut', 'The request has no ID token');
    }
    if (Number.isFinite(data?.deadlineMs) && Date.now() > data.deadlineMs) {
      const message = `deadlineMs ${data.deadlineMs} has passed`;
      throw createCallableError('deadline-exceeded', 'timeout', message);
    }
    // The client SDK sends null for a call without an argument.
    const parseResult = inputSchema.safeParse(data ?? {});
    if (!parseResult.success) {
      const [{ path, message }] = parseResult.error.issues;
      const field = path.join('.');
      throw createCallableError('invalid-argument', 'invalidInput', `${field}: ${message}`, {
        field,
      });
    }
    return handleCall({ input: parseResult.data, userId: auth.uid, auth });
  });
}

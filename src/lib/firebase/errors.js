const REASONS_BY_CODE = new Map([
  ['auth/invalid-credential', 'invalidCredentials'],
  ['auth/missing-password', 'invalidCredentials'],
  ['auth/user-not-found', 'invalidCredentials'],
  ['auth/wrong-password', 'invalidCredentials'],
  ['auth/email-already-in-use', 'emailInUse'],
  ['auth/invalid-email', 'invalidEmail'],
  ['auth/missing-email', 'invalidEmail'],
  ['auth/weak-password', 'weakPassword'],
  ['auth/password-does-not-meet-requirements', 'weakPassword'],
  ['auth/too-many-requests', 'tooManyAttempts'],
  ['auth/user-disabled', 'userDisabled'],
  ['auth/network-request-failed', 'network'],
  ['auth/timeout', 'timeout'],
  ['functions/deadline-exceeded', 'timeout'],
  ['functions/permission-denied', 'permissionDenied'],
  ['functions/unavailable', 'network'],
  ['deadline-exceeded', 'timeout'],
  ['permission-denied', 'permissionDenied'],
  ['unavailable', 'network'],
  // Firestore Lite gives this code to a request that got no response.
  ['unknown', 'network'],
]);

/** Returns the camelCase reason for `error`, which screens translate. */
export function getErrorReason(error) {
  // Only the HTTP status in the message tells an unreachable callable from one that crashed.
  if (error?.code === 'functions/internal' && error.message.endsWith('[0]')) return 'network';
  return error?.details?.reason ?? error?.reason ?? REASONS_BY_CODE.get(error?.code) ?? 'unknown';
}

/** Returns an Error for which `getErrorReason` returns `reason`. */
export function createReasonError(reason, message, cause) {
  return Object.assign(new Error(message, { cause }), { reason });
}

/** Returns whether `error` means that the server did not answer. */
export function isConnectionError(error) {
  return ['network', 'timeout'].includes(getErrorReason(error));
}

export function isPermissionError(error) {
  return getErrorReason(error) === 'permissionDenied';
}

/** Returns whether Firestore rejected a write that it would reject again. */
export function isRejectedWrite(error) {
  return isPermissionError(error) || ['invalid-argument', 'not-found'].includes(error?.code);
}

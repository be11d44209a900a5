import { logger } from 'firebase-functions/logger';

const HTTP_STATUS_BY_REASON = {
  invalidInput: 400,
  windowClosed: 403,
  tipsDisabled: 403,
  notFound: 404,
  pollClosed: 409,
  tipAlreadyPaid: 409,
  bodyTooLarge: 413,
  alreadyVoted: 429,
  rateLimited: 429,
  capacityReached: 429,
};

/** A refusal of a guest's call. The response body is `{ reason, ...details }`. */
export class GuestError extends Error {
  constructor(reason, details = {}) {
    super(`Guest call refused with reason ${reason}`);
    this.status = HTTP_STATUS_BY_REASON[reason];
    this.body = { reason, ...details };
  }
}

/** Returns `input` parsed by the object `schema`, or throws a GuestError that names the field. */
export function parseGuestInput(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (!success) {
    const [{ path, message }] = error.issues;
    throw new GuestError('invalidInput', { field: path[0] ?? 'body', message });
  }
  return data;
}

/** Express error middleware. */
export function sendErrorResponse(error, request, response, next) {
  if (response.headersSent) {
    next(error);
  } else if (error instanceof GuestError) {
    if (error.body.retryAfterSec) {
      response.set('Retry-After', String(error.body.retryAfterSec));
    }
    response.status(error.status).json(error.body);
  } else if (error instanceof URIError) {
    response.status(400).json({ reason: 'invalidInput', field: 'guestToken' });
  } else {
    logger.error('Guest call failed', error);
    response.status(500).json({ reason: 'internal' });
  }
}

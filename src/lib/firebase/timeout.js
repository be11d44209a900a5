import pTimeout from 'p-timeout';
import { createReasonError } from './errors';

/**
 * Rejects with the reason "timeout" unless `promise` settles within `timeoutMs`. The Firebase SDKs
 * wait for minutes when traffic is dropped. The request is not cancelled and can still succeed.
 */
export function withTimeout(promise, timeoutMs) {
  return pTimeout(promise, {
    milliseconds: timeoutMs,
    message: createReasonError('timeout', `No result within timeoutMs ${timeoutMs}`),
  });
}

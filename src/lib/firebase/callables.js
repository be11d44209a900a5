import { httpsCallable } from 'firebase/functions';
import { withTimeout } from './timeout';

/** Resolves with the result of the callable `name`. */
export async function callFunction({ functions }, name, input, timeoutMs) {
  // The SDK's own timeout starts only after it has an Auth token, which can take a request too.
  const request = httpsCallable(functions, name, { timeout: timeoutMs })(input);
  const { data } = await withTimeout(request, timeoutMs);
  return data;
}

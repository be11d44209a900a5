import { readStoredValue, writeStoredValue } from './storage.js';
import { setState } from './store.js';

const CALL_TIMEOUT_MS = 10_000;
const ENDPOINT_PATH = location.pathname.replace(/\/$/, '');

/** Returns 128 random bits. Unlike crypto.randomUUID, it works over HTTP on a local network. */
export function createRandomId() {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

const deviceId = readStoredValue('deviceId') ?? createRandomId();
writeStoredValue('deviceId', deviceId);

/**
 * Sends a GET, or a POST of `input`, and resolves to `{ data }` or `{ error: { reason } }`.
 * A lost connection and a closed window also go into the store.
 */
export async function callEndpoint(route, input) {
  let response, body;
  try {
    response = await fetch(`${ENDPOINT_PATH}/${route}`, {
      method: input ? 'POST' : 'GET',
      headers: { 'Content-Type': 'application/json', 'X-Device-Id': deviceId },
      body: JSON.stringify(input),
      // Safari 15 has no AbortSignal.timeout.
      signal: AbortSignal.timeout?.(CALL_TIMEOUT_MS),
    });
    body = await response.json();
  } catch {
    setState({ isOffline: true });
    return { error: { reason: 'offline' } };
  }
  setState({ isOffline: response.status >= 500 });
  if (body.reason === 'windowClosed') {
    setState({ shared: { isOpen: false } });
  }
  return response.ok ? { data: body } : { error: body };
}

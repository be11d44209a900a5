import { getState, readStoredValue, setState, writeStoredValue } from './store.js';

const CALL_TIMEOUT_MS = 10_000;
const ENDPOINT_PATH = location.pathname.replace(/\/$/, '');
const SHARED_POLL_INTERVAL_MS = 3000;
/** Longer, because the CDN cannot cache the device state. */
const DEVICE_POLL_INTERVAL_MS = 10_000;

let isRefreshing = false;
let deviceFetchedAtMs = 0;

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

export function mergeDeviceState({ requestRetryAfterSec, ...parts }) {
  setState({ device: { ...getState().device, ...parts } });
  if (requestRetryAfterSec) {
    setState({ requestRetryAtMs: Date.now() + requestRetryAfterSec * 1000 });
  }
}

export async function refreshDeviceState() {
  const deviceBeforeCall = getState().device;
  const calledAtMs = Date.now();
  const { data } = await callEndpoint('device');
  // A write that finished during the call has returned newer state.
  if (data && getState().device === deviceBeforeCall) {
    deviceFetchedAtMs = calledAtMs;
    mergeDeviceState(data);
  }
}

function isDeviceStateDue({ shared, device }) {
  const isAwaitingBand =
    device.latestTip?.status === 'pending' || device.requests.some(({ state }) => state === 'new');
  const isStale = Date.now() - deviceFetchedAtMs >= DEVICE_POLL_INTERVAL_MS;
  return shared.isOpen && (deviceFetchedAtMs === 0 || (isAwaitingBand && isStale));
}

async function refreshState() {
  if (document.hidden || isRefreshing) {
    return;
  }
  isRefreshing = true;
  const { data } = await callEndpoint('state');
  if (data) {
    setState({ shared: data });
    if (isDeviceStateDue(getState())) {
      await refreshDeviceState();
    }
  }
  isRefreshing = false;
}

export function startPolling() {
  setInterval(refreshState, SHARED_POLL_INTERVAL_MS);
  document.addEventListener('visibilitychange', refreshState);
  window.addEventListener('online', refreshState);
  if (isDeviceStateDue(getState())) {
    refreshDeviceState();
  }
}

import { callEndpoint } from './api.js';
import { getState, setState } from './store.js';

const SHARED_POLL_INTERVAL_MS = 3000;
/** Longer, because the CDN cannot cache the device state. */
const DEVICE_POLL_INTERVAL_MS = 10_000;

let isRefreshing = false;
let deviceFetchedAtMs = 0;

export function mergeDeviceState({ requestRetryAfterSec, ...parts }) {
  setState({ device: { ...getState().device, ...parts } });
  if (requestRetryAfterSec) {
    setState({ requestRetryAtMs: Date.now() + requestRetryAfterSec * 1000 });
  }
}

export async function refreshDeviceState() {
  const deviceBeforeCall = getState().device;
  const { data } = await callEndpoint('device');
  // A write that finished during the call has returned newer state.
  if (data && getState().device === deviceBeforeCall) {
    deviceFetchedAtMs = Date.now();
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

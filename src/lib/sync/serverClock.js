import { callFunction } from '../firebase/callables';
import { DEVICE_TABLES } from './storedFormats';

/** A sample is off by up to half of its round trip, which a function's cold start makes long. */
const MAX_PRECISE_ROUND_TRIP_MS = 1000;

/** Estimates the server's time as the device's time plus a measured, persisted offset. */
export function createServerClock({ firebase, database, timing }) {
  let offsetMs = null;
  let hasMeasured = false;
  let pendingRefresh = null;

  async function takeSample() {
    const startMs = Date.now();
    const result = await callFunction(firebase, 'getServerTime', {}, timing.callableTimeoutMs);
    const roundTripMs = Date.now() - startMs;
    return { roundTripMs, offsetMs: Math.round(result.serverTimeMs - startMs - roundTripMs / 2) };
  }

  async function measureOffset() {
    let sample = await takeSample();
    if (sample.roundTripMs > MAX_PRECISE_ROUND_TRIP_MS) sample = await takeSample();
    offsetMs = sample.offsetMs;
    hasMeasured = true;
    database.bufferSingleRecord(DEVICE_TABLES.clockOffset, offsetMs);
  }

  function refreshOffset() {
    pendingRefresh ??= measureOffset().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {
    refreshOffset,

    async loadOffset() {
      const storedOffsetMs = await database.readRecord(DEVICE_TABLES.clockOffset);
      offsetMs ??= storedOffsetMs;
    },

    getServerTimeMs: () => Date.now() + (offsetMs ?? 0),

    /** Returns the server time `timeoutMs` from now, or null while only a stored offset is known. */
    getDeadlineMs: (timeoutMs) => (hasMeasured ? Date.now() + offsetMs + timeoutMs : null),

    /** Resolves once an offset is known, and rejects if the first measurement fails. */
    async waitForServerClock() {
      if (offsetMs === null) await refreshOffset();
    },
  };
}

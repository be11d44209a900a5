import { setTimeout as sleepFor } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

/** Polls `getValue`, which may be async, and resolves with its first truthy result. */
export async function waitUntil(getValue, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await sleepFor(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy result within timeoutMs ${timeoutMs} from: ${getValue}`);
}

/** The timeouts and intervals of the data layer. `services.timingOverrides` replaces them. */
export const DEFAULT_TIMING = {
  authTimeoutMs: 15_000,
  requestTimeoutMs: 10_000,
  /** Allows for the cold start of a Cloud Function. */
  callableTimeoutMs: 30_000,
  /** For a request that carries many songs. */
  bulkTimeoutMs: 60_000,
  /** The interval plus the timeout is the longest time for which a silent drop goes unnoticed. */
  probeIntervalMs: 1500,
  probeTimeoutMs: 3000,
  minRetryDelayMs: 1000,
  maxRetryDelayMs: 30_000,
  /** From a download to the check that it missed no concurrent commit. */
  verifyDelayMs: 5000,
  /** Changes from the server reach the library store at most once in this interval. */
  publishIntervalMs: 50,
};

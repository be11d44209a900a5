import { MAX_BPM, MIN_BPM } from '../../../functions/shared/limits';
import { MS_PER_MINUTE } from '../timeUnits';

const MAX_TAP_INTERVAL_MS = MS_PER_MINUTE / MIN_BPM;
const MAX_TAP_COUNT = 8;

/** Returns the recent `tapTimesMs` with `timeMs` added. A long pause starts a new series. */
export function recordTap(tapTimesMs, timeMs) {
  const isSameSeries = timeMs - tapTimesMs.at(-1) <= MAX_TAP_INTERVAL_MS;
  return isSameSeries ? [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT) : [timeMs];
}

/** Returns the mean tempo of `tapTimesMs`, or null before the second tap. */
export function getTappedBpm(tapTimesMs) {
  if (tapTimesMs.length < 2) return null;
  const intervalMs = (tapTimesMs.at(-1) - tapTimesMs[0]) / (tapTimesMs.length - 1);
  return Math.min(MAX_BPM, Math.round(MS_PER_MINUTE / intervalMs));
}

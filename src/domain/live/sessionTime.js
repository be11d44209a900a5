import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import { MS_PER_MINUTE } from '../timeUnits';

dayjs.extend(duration);

/** @example formatClock(312_000) // '05:12' */
export function formatClock(durationMs) {
  const time = dayjs.duration(Math.max(0, durationMs));
  const hours = Math.floor(time.asHours());
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('mm:ss');
}

/**
 * Returns a break's `{ phase, clockMs }`. A break of `breakMin` minutes counts down ("remaining")
 * and then up ("overrun"). Without `breakMin` it counts up ("elapsed").
 */
export function getBreakClock({ elapsedMs, breakMin }) {
  if (!breakMin) return { phase: 'elapsed', clockMs: elapsedMs };
  const remainingMs = breakMin * MS_PER_MINUTE - elapsedMs;
  return { phase: remainingMs < 0 ? 'overrun' : 'remaining', clockMs: Math.abs(remainingMs) };
}

/**
 * Returns `{ endedAt, playingMs, breakMs }` for a past session. One that expired without being
 * ended counts up to its last activity.
 */
export function getSessionTimes(session) {
  const endedAt = session.endedAt ?? session.updatedAt;
  const breakMs = session.breakDurationMs + (endedAt - (session.breakStartedAt ?? endedAt));
  return { endedAt, breakMs, playingMs: Math.max(0, endedAt - session.startedAt - breakMs) };
}

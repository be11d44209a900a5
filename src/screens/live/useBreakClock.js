import { useTranslation } from 'react-i18next';
import { formatClock, getBreakClock } from '../../domain/live/sessionTime';
import { useElapsedMs } from './useServerTime';

/** Returns the running break's `{ time, caption, color }`. It renders its caller each second. */
export function useBreakClock({ session, breakEntry }) {
  const { t } = useTranslation();
  const elapsedMs = useElapsedMs(session.breakStartedAt);
  const { phase, clockMs } = getBreakClock({ elapsedMs, breakMin: breakEntry?.item.breakMin });
  const isOverrun = phase === 'overrun';
  return {
    time: `${isOverrun ? '+' : ''}${formatClock(clockMs)}`,
    caption: t(`live.breakClock.${phase}`),
    color: isOverrun ? 'chordText' : 'textPrimary',
  };
}

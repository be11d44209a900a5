import { getSessionTimes } from '../../domain/live/sessionTime';
import { MS_PER_MINUTE } from '../../domain/timeUnits';
import { formatDateTime, formatMinutes, joinDetails } from '../../lib/formatting';

export const formatDurationMs = (durationMs, t) => formatMinutes(durationMs / MS_PER_MINUTE, t);

/** @example formatSessionTotals(pastSession, t) // '12 songs · 48 min' */
export function formatSessionTotals(session, t) {
  return joinDetails([
    t('common.songCount', { count: session.playedItems.length }),
    formatDurationMs(getSessionTimes(session).playingMs, t),
  ]);
}

/** @example formatStartAndVenue(pastSession, 'en') // 'Fri 15 Jan, 21:05 · The Pier' */
export function formatStartAndVenue({ startedAt, venue }, language) {
  return joinDetails([formatDateTime(startedAt, language), venue]);
}

/** Returns the title of the song that the band is playing, or else the reason for no song. */
export function formatLiveStatus({ session, currentEntry }, t) {
  const isPlaying = session.state === 'playing' && currentEntry;
  return isPlaying ? currentEntry.song.title : t(`live.standby.${session.state}.title`);
}

import 'dayjs/locale/tr';
import dayjs from 'dayjs';
import { ESTIMATED_SONG_DURATION_SEC } from '../domain/setlist/resolveSetlist';

const DATE_FORMATS = {
  en: { withoutYear: 'ddd D MMM', withYear: 'ddd D MMM YYYY' },
  tr: { withoutYear: 'D MMM ddd', withYear: 'D MMM YYYY ddd' },
};

/**
 * Formats `date`, a YYYY-MM-DD calendar day or a time in milliseconds. A calendar day reads the
 * same in every time zone. By default the current year is omitted.
 *
 * @example formatCalendarDate('2027-01-15', 'en') // 'Fri 15 Jan'
 */
export function formatCalendarDate(date, language, { isYearRequired = false } = {}) {
  const day = dayjs(date).locale(language);
  const { withYear, withoutYear } = DATE_FORMATS[language];
  return day.format(isYearRequired || !day.isSame(dayjs(), 'year') ? withYear : withoutYear);
}

/** Returns the local calendar day of the Date `date` as YYYY-MM-DD, the form that is stored. */
export function formatIsoDate(date) {
  return dayjs(date).format('YYYY-MM-DD');
}

/** @example formatDateTime(timeMs, 'en') // 'Fri 15 Jan, 21:05' */
export function formatDateTime(timeMs, language) {
  return `${formatCalendarDate(timeMs, language)}, ${dayjs(timeMs).format('HH:mm')}`;
}

/** @example formatMinutes(125, t) // '2 h 5 min' */
export function formatMinutes(totalMinutes, t) {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return t('setlists.duration.minutes', { minutes });
  if (minutes === 0) return t('setlists.duration.hours', { hours });
  return t('setlists.duration.hoursAndMinutes', { hours, minutes });
}

/** Joins the truthy `details` into one line, as in "Fri 15 Jan · The Pier". */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/** Formats the length of a `resolveSetlist` result or entry. An estimate reads "~39 min". */
export function formatSetlistDuration({ durationSec, isEstimated }, t) {
  return `${isEstimated ? '~' : ''}${formatMinutes(durationSec / 60, t)}`;
}

/** Returns the typed name of `set`, an entry of `resolveSetlist`, or else its number: "Set 2". */
export function formatSetName(set, t) {
  return set.item?.title || t('setlists.setName', { number: set.setNumber });
}

/** Formats a `resolveSetlist` result or one of its sets as "3 songs · 11 min". */
export function formatSongSummary(group, t) {
  const count = group.songEntries.length;
  return joinDetails([
    t('common.songCount', { count }),
    count > 0 && formatSetlistDuration(group, t),
  ]);
}

/** Formats a break entry of `resolveSetlist` as "Break · 15 min". */
export function formatBreak(entry, t) {
  return joinDetails([
    t('setlists.break'),
    entry.durationSec > 0 && formatSetlistDuration(entry, t),
  ]);
}

/** Formats a setlist's date and venue. `dateOptions` are those of `formatCalendarDate`. */
export function formatDateAndVenue({ date, venue }, language, dateOptions) {
  return joinDetails([date && formatCalendarDate(date, language, dateOptions), venue]);
}

/** Explains the "~" in the lengths of a `resolveSetlist` result, or returns null if they have none. */
export function formatEstimateNote({ songEntries }, t) {
  const count = songEntries.filter((entry) => entry.isEstimated).length;
  const duration = formatMinutes(ESTIMATED_SONG_DURATION_SEC / 60, t);
  return count > 0 ? t('setlists.estimateNote', { count, duration }) : null;
}

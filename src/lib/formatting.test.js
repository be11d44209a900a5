import {
  formatCalendarDate,
  formatDateTime,
  formatMinutes,
  formatSetlistDuration,
} from './formatting';
import { createI18n } from './i18n';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 9) }));
afterAll(() => jest.useRealTimers());

test.each([
  ['2027-01-15', 'en', 'Fri 15 Jan'],
  ['2026-08-01', 'en', 'Sat 1 Aug 2026'],
  ['2027-02-12', 'tr', '12 Şub Cum'],
])('formatCalendarDate writes %s in %s as "%s"', (date, language, expectedText) => {
  expect(formatCalendarDate(date, language)).toBe(expectedText);
});

test('formatDateTime adds the local time', () => {
  expect(formatDateTime(new Date(2027, 0, 15, 21, 5).getTime(), 'en')).toBe('Fri 15 Jan, 21:05');
});

test.each([
  [39, 'en', '39 min'],
  [59.6, 'en', '1 h'],
  [125, 'en', '2 h 5 min'],
  [125, 'tr', '2 sa 5 dk'],
])('formatMinutes writes %d in %s as "%s"', (minutes, language, expectedText) => {
  expect(formatMinutes(minutes, createI18n(language).t)).toBe(expectedText);
});

test('formatSetlistDuration marks an estimate', () => {
  expect(formatSetlistDuration({ durationSec: 240, isEstimated: true }, createI18n('en').t)).toBe(
    '~4 min',
  );
});

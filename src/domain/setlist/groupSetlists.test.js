import { buildSetlist } from '../../../tests/support/builders';
import { groupSetlists } from './groupSetlists';

const TODAY = '2027-01-15';

function groupDates(dates) {
  const setlists = dates.map((date) => buildSetlist({ date }));
  return groupSetlists(setlists, TODAY, 'en').map((group) => [
    group.name,
    group.setlists.map(({ date }) => date),
  ]);
}

test('upcoming setlists come soonest first, and past ones last, latest first', () => {
  expect(groupDates(['2026-03-01', '2027-02-01', null, '2027-01-14', '2027-01-16'])).toEqual([
    ['upcoming', ['2027-01-16', '2027-02-01']],
    ['undated', [null]],
    ['past', ['2027-01-14', '2026-03-01']],
  ]);
});

test('a setlist dated today is upcoming', () => {
  expect(groupDates(['2027-01-15'])).toEqual([['upcoming', ['2027-01-15']]]);
});

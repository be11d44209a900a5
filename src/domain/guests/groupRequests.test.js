import { buildSong } from '../../../tests/support/builders';
import { groupRequests } from './groupRequests';
import { createSongMatcher } from './matchSongs';

const LIBRARY_SONG = buildSong({ title: 'River Road', artist: 'Sample Band' });

function buildGroups(requestOverrides) {
  const requests = requestOverrides.map((overrides, index) => ({
    id: index,
    songText: 'River Road',
    guestName: null,
    state: 'new',
    ...overrides,
  }));
  return groupRequests(requests, createSongMatcher([LIBRARY_SONG]));
}

function groupIndexes(songTexts) {
  return buildGroups(songTexts.map((songText) => ({ songText }))).map((group) => group.requestIds);
}

test.each([
  [['river road', 'Sample Band - River Road']],
  [['Ilık Rüzgâr', 'ILIK RUZGAR!']],
  [['Paper Kite - Sample Trio', 'sample trio – paper kite']],
  [['paper kite', 'Paper Kite - Sample Trio']],
  [['Sample Trio - Paper Kite', 'Paper Kite']],
  [['Paper Kite - Sample Trio', 'paper kite by sample trio']],
])('groupRequests merges %j', (songTexts) => {
  expect(groupIndexes(songTexts)).toEqual([[0, 1]]);
});

test.each([
  [['Paper Kite - Sample Trio', 'Paper Kite - Sample Quartet']],
  [['Sample Trio - Paper Kite', 'Sample Trio - Slow Tide']],
  [['River Road', 'River Road - Sample Trio']],
  [['Down by the Pier', 'Down']],
  [['Half-Light', 'Light']],
  [['🎂', '🎸']],
])('groupRequests keeps %j apart', (songTexts) => {
  expect(groupIndexes(songTexts)).toEqual([[0], [1]]);
});

test('groupRequests orders groups by count and then by age', () => {
  expect(groupIndexes(['First', 'Second', 'Third', 'Third'])).toEqual([[2, 3], [0], [1]]);
});

test('a group for a library song takes that song and its title', () => {
  expect(buildGroups([{ songText: 'river road!' }])).toMatchObject([
    { song: LIBRARY_SONG, title: 'River Road' },
  ]);
});

test('any other group takes the text of its oldest request', () => {
  expect(buildGroups([{ songText: 'Slow Tide' }, { songText: 'SLOW TIDE' }])).toMatchObject([
    { song: null, title: 'Slow Tide' },
  ]);
});

test('a group lists each guest name once', () => {
  const [group] = buildGroups(['Table 6', null, 'Bar', 'Bar'].map((guestName) => ({ guestName })));
  expect(group.guestNames).toEqual(['Table 6', 'Bar']);
});

test.each([
  [['dismissed', 'accepted', 'new'], 'accepted'],
  [['dismissed', 'new'], 'new'],
  [['dismissed', 'dismissed'], 'dismissed'],
])('a group of requests in the states %j is %s', (states, expectedState) => {
  const [group] = buildGroups(states.map((state) => ({ state })));
  expect(group.state).toBe(expectedState);
});

import { getKeyDirection, getSwipeDirection, resolveTurn } from './pageTurns';

test.each([
  ['ArrowRight', 1],
  ['ArrowDown', 1],
  ['PageDown', 1],
  ['Space', 1],
  ['ArrowLeft', -1],
  ['ArrowUp', -1],
  ['PageUp', -1],
  ['Enter', null],
])('the key %s has direction %s', (key, expectedDirection) => {
  expect(getKeyDirection({ key, repeat: false })).toBe(expectedDirection);
});

test('a key repeat has no direction', () => {
  expect(getKeyDirection({ key: 'PageDown', repeat: true })).toBeNull();
});

test.each([
  ['left', 1, { translationX: -80, translationY: 40 }],
  ['right', -1, { translationX: 80 }],
  ['up', 1, { translationX: 40, translationY: -80 }],
  ['that is short and fast', 1, { translationX: -12, velocityX: -900 }],
  ['that is short and slow', null, { translationX: -12, velocityX: -50 }],
])('a swipe %s has direction %s', (_, expectedDirection, fields) => {
  const swipe = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...fields };
  expect(getSwipeDirection(swipe)).toBe(expectedDirection);
});

test.each([
  ['before the last page', 'turnPage', { pageIndex: 1 }],
  ['past the last page', 'announce', {}],
  ['past an announcement', 'changeSong', { announcedDirection: 1 }],
  ['against an announcement', 'dismiss', { direction: -1, announcedDirection: 1 }],
  ['past the end of the last song', 'none', { hasAdjacentSong: false }],
  ['back from the first page', 'announce', { direction: -1, pageIndex: 0 }],
])('a turn %s resolves to %s', (_, expectedResult, fields) => {
  const turn = { direction: 1, pageIndex: 2, pageCount: 3, announcedDirection: null };
  expect(resolveTurn({ ...turn, hasAdjacentSong: true, ...fields })).toBe(expectedResult);
});

import fc from 'fast-check';
import {
  buildItems,
  buildPosition,
  PLANNED_BREAK,
  READY_POSITION,
  UNPLANNED_BREAK,
} from '../../../tests/support/liveBuilders';
import { reduceSession } from './reduceSession';

const NOW_MS = 61_000;
const ACTION_TYPES = ['start', 'next', 'previous', 'jump', 'break', 'resume'];

function reduceAction(session, type, { itemId = 'd', items = buildItems() } = {}) {
  return reduceSession(session, { type, itemId }, { items, nowMs: NOW_MS });
}

function applyAction(session, type, options) {
  return { breakStartedAt: NOW_MS, ...session, ...reduceAction(session, type, options) };
}

const formatPlayedIds = ({ playedItems }) => playedItems.map(({ itemId }) => itemId).join(' ');

describe.each([
  ['ready', READY_POSITION, { start: 'playing', jump: 'playing' }],
  [
    'playing',
    buildPosition('a c'),
    { next: 'playing', previous: 'playing', jump: 'playing', break: 'break' },
  ],
  [
    'an unplanned break',
    UNPLANNED_BREAK,
    { resume: 'playing', previous: 'playing', jump: 'playing' },
  ],
  ['a planned break', PLANNED_BREAK, { resume: 'playing', previous: 'playing', jump: 'playing' }],
])('from %s', (name, session, statesByAction) => {
  test.each(Object.entries(statesByAction))('%s leads to %s', (type, expectedState) => {
    expect(reduceAction(session, type).state).toBe(expectedState);
  });

  test.each(ACTION_TYPES.filter((type) => !statesByAction[type]))('%s is refused', (type) => {
    expect(reduceAction(session, type)).toBeNull();
  });
});

test.each(ACTION_TYPES)('%s is refused once the session has ended', (type) => {
  expect(reduceAction(buildPosition('a c', { state: 'ended' }), type)).toBeNull();
});

test('start plays the first song and records it with its key', () => {
  const items = [{ ...buildItems('a')[0], key: 'Bb' }];

  expect(reduceAction(READY_POSITION, 'start', { items })).toEqual({
    state: 'playing',
    currentItemId: 'a',
    currentSongId: 'song-a',
    playedItems: [{ itemId: 'a', songId: 'song-a', key: 'Bb', startedAtMs: 61_000 }],
    breakDurationMs: 0,
  });
});

test.each([
  ['start skips a leading break', READY_POSITION, 'start', 'break1 set1 a', 'a', 'a'],
  ['next plays the following song', buildPosition('a'), 'next', 'a b', 'b', 'a b'],
  ['next crosses a set heading', buildPosition('a'), 'next', 'a set2 b', 'b', 'a b'],
  ['next enters a planned break', buildPosition('a'), 'next', 'a break1 b', 'break1', 'a'],
  [
    'next after a removed item plays the first unplayed song',
    buildPosition('a c'),
    'next',
    'a b d',
    'b',
    'a c b',
  ],
  [
    'next after a removed item ignores an earlier skipped song',
    buildPosition('a c z'),
    'next',
    'a b c d',
    'd',
    'a c z d',
  ],
  ['break stays on the current song', buildPosition('a'), 'break', 'a b', 'a', 'a'],
  [
    'break at the end of a set enters the planned break',
    buildPosition('a'),
    'break',
    'a break1 b',
    'break1',
    'a',
  ],
  ['resume returns to the interrupted song', UNPLANNED_BREAK, 'resume', 'a b', 'a', 'a'],
  [
    'resume returns to an interrupted song that was removed',
    UNPLANNED_BREAK,
    'resume',
    'b',
    'a',
    'a',
  ],
  [
    'resume after a planned break starts the next set',
    PLANNED_BREAK,
    'resume',
    'a b break1 set2 c',
    'c',
    'a b c',
  ],
  ['resume skips a second break', PLANNED_BREAK, 'resume', 'a b break1 break2 c', 'c', 'a b c'],
  [
    'resume after a removed break plays the first unplayed song',
    PLANNED_BREAK,
    'resume',
    'a b c',
    'c',
    'a b c',
  ],
  ['previous undoes next', buildPosition('a b'), 'previous', 'a b', 'a', 'a'],
  ['previous undoes a jump', buildPosition('a d'), 'previous', 'a b c d', 'a', 'a'],
  [
    'previous undoes entering a planned break',
    PLANNED_BREAK,
    'previous',
    'a b break1 c',
    'b',
    'a b',
  ],
  [
    'previous undoes leaving a planned break',
    buildPosition('a b'),
    'previous',
    'a break1 b',
    'break1',
    'a',
  ],
  ['jump leaves the skipped songs unplayed', buildPosition('a'), 'jump', 'a b c d', 'd', 'a d'],
  ['jump records a repeated song again', buildPosition('d a'), 'jump', 'd a', 'd', 'd a d'],
])('%s', (title, session, type, itemIds, expectedItemId, expectedPlayedIds) => {
  const result = applyAction(session, type, { items: buildItems(itemIds) });

  expect([result.currentItemId, formatPlayedIds(result)]).toEqual([
    expectedItemId,
    expectedPlayedIds,
  ]);
});

test.each([
  ['start without songs', READY_POSITION, 'start', 'set1 break1'],
  ['next on the last song', buildPosition('a'), 'next', 'a'],
  ['next into a break that no song follows', buildPosition('a'), 'next', 'a break1 set2'],
  ['previous on the first played song', buildPosition('b'), 'previous', 'a b'],
  ['jump to the current song', buildPosition('d'), 'jump', 'a d'],
  ['jump to a removed item', buildPosition('a'), 'jump', 'a b'],
  ['resume with no song left', PLANNED_BREAK, 'resume', 'a b break1'],
])('%s is refused', (title, session, type, itemIds) => {
  expect(reduceAction(session, type, { items: buildItems(itemIds) })).toBeNull();
});

test.each(['resume', 'previous', 'jump'])('%s adds the break to breakDurationMs', (type) => {
  const session = { ...PLANNED_BREAK, breakDurationMs: 5000 };

  expect(reduceAction(session, type).breakDurationMs).toBe(65_000);
});

test('jump records the songs that were played offline, with their start times', () => {
  const offlineItems = [
    { itemId: 'b', startedAtMs: 10 },
    { itemId: 'c', startedAtMs: 20 },
  ];
  const action = { type: 'jump', itemId: 'c', offlineItems };

  const patch = reduceSession(READY_POSITION, action, { items: buildItems(), nowMs: NOW_MS });

  expect(patch.playedItems).toMatchObject(offlineItems);
});

test('a clock behind breakStartedAt adds no negative duration', () => {
  const session = { ...PLANNED_BREAK, breakStartedAt: 62_000 };

  expect(reduceAction(session, 'resume').breakDurationMs).toBe(0);
});

test('playedItems keeps the newest 600 entries', () => {
  const { playedItems } = reduceAction(buildPosition(Array(600).fill('a').join(' ')), 'next');

  expect([playedItems.length, playedItems.at(-1).itemId]).toEqual([600, 'b']);
});

test('after any actions, a playing session is on its last played item', () => {
  const actionArbitrary = fc.tuple(
    fc.constantFrom(...ACTION_TYPES),
    fc.constantFrom('a', 'b', 'c', 'd', 'set2', 'break1'),
  );

  fc.assert(
    fc.property(fc.array(actionArbitrary, { maxLength: 30 }), (actions) => {
      const session = actions.reduce(
        (current, [type, itemId]) => applyAction(current, type, { itemId }),
        buildPosition('a'),
      );
      const { currentItemId, currentSongId, playedItems } = applyAction(session, 'resume');

      expect(playedItems.at(-1)).toMatchObject({ itemId: currentItemId, songId: currentSongId });
    }),
  );
});

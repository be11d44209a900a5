import { buildSetItem } from '../../../tests/support/builders';
import {
  buildItems,
  buildPosition,
  formatItemIds,
  PLANNED_BREAK,
  READY_POSITION,
  UNPLANNED_BREAK,
} from '../../../tests/support/liveBuilders';
import { queueSongItem } from './queueSongItem';

function queueSong(session, songId, placement, items = buildItems()) {
  return queueSongItem(session, items, buildSetItem({ id: 'new', songId }), placement);
}

test.each([
  ['next', 'before the start', READY_POSITION, 'set1 new a b break1 set2 c d'],
  ['next', 'in a set', buildPosition('a'), 'set1 a new b break1 set2 c d'],
  ['next', 'before a break', buildPosition('a b'), 'set1 a b new break1 set2 c d'],
  ['next', 'in a planned break', PLANNED_BREAK, 'set1 a b break1 set2 new c d'],
  ['next', 'in an unplanned break', UNPLANNED_BREAK, 'set1 a new b break1 set2 c d'],
  ['next', 'on the last song', buildPosition('d'), 'set1 a b break1 set2 c d new'],
  ['next', 'on a removed item', buildPosition('a z'), 'set1 a new b break1 set2 c d'],
  ['endOfSet', 'in a set', buildPosition('a'), 'set1 a b new break1 set2 c d'],
  ['endOfSet', 'in a planned break', PLANNED_BREAK, 'set1 a b break1 set2 c d new'],
])('placement %s inserts a new song %s', (placement, title, session, expectedIds) => {
  expect(formatItemIds(queueSong(session, 'song-x', placement))).toBe(expectedIds);
});

test.each([
  ['next', 'set1 a d b break1 set2 c'],
  ['endOfSet', 'set1 a b d break1 set2 c'],
])('placement %s moves a song that is still to come', (placement, expectedIds) => {
  expect(formatItemIds(queueSong(buildPosition('a'), 'song-d', placement))).toBe(expectedIds);
});

test('a song that was played is added again', () => {
  const items = queueSong(buildPosition('d a'), 'song-d', 'next');

  expect(formatItemIds(items)).toBe('set1 a new b break1 set2 c d');
});

describe('an item with a key, a note and a segue', () => {
  const item = buildSetItem({ songId: 'song-x', key: 'A', note: 'Slow', hasSegue: true });

  test('loses only its segue when it moves', () => {
    const items = queueSong(buildPosition('a'), 'song-x', 'next', [...buildItems('a b'), item]);

    expect(items[1]).toMatchObject({ key: 'A', note: 'Slow', hasSegue: false });
  });

  test('gives its key and note to the new item of a skipped song', () => {
    const items = queueSong(buildPosition('a'), 'song-x', 'next', [item, ...buildItems('a')]);

    expect(items[2]).toMatchObject({ id: 'new', key: 'A', note: 'Slow' });
  });

  test('keeps its segue when it is already next', () => {
    const items = queueSong(buildPosition('a'), 'song-x', 'next', [...buildItems('a'), item]);

    expect(items[1].hasSegue).toBe(true);
  });
});

test('an unknown placement is refused', () => {
  expect(() => queueSong(READY_POSITION, 'song-x', 'last')).toThrow('placement last is neither');
});

import { buildSong } from '../../../tests/support/builders';
import { canMoveEntry, mergeSet, moveEntry, updateEntry } from './editEntries';
import {
  canSplitSet,
  createSetItem,
  insertItemsAtSetEnd,
  moveItemAfter,
  removeItem,
  splitSet,
  updateItem,
} from './editItems';
import { resolveSetlist } from './resolveSetlist';

const SONGS_BY_ID = Object.fromEntries([...'abcdef'].map((id) => [id, buildSong({ id })]));

/** Builds items from ids: "set1" is a heading, "break" a break, and any other id a song. */
function parseItems(ids) {
  return ids.split(' ').map((id) => {
    const kind = id.match(/^(set|break)/)?.[0] ?? 'song';
    return createSetItem({ id, kind, songId: kind === 'song' ? id : null });
  });
}

const formatIds = (items) => items.map(({ id }) => id).join(' ');
const getEntries = (items) => resolveSetlist(items, SONGS_BY_ID).entries;

test('splitSet at song 4 of 6 leaves two sets of 3 in the original order', () => {
  const items = splitSet(parseItems('set1 a b c d e f'), 'd', parseItems('set2')[0]);
  expect(formatIds(items)).toBe('set1 a b c set2 d e f');
});

test('canSplitSet holds for every song but the first of a set', () => {
  const entries = getEntries(parseItems('set1 a b break c d'));
  expect(formatIds(entries.filter(canSplitSet))).toBe('b d');
});

test.each([
  ['a', 'a f b'],
  [null, 'f a b'],
])('moveItemAfter %s gives "%s"', (previousItemId, expectedIds) => {
  expect(formatIds(moveItemAfter(parseItems('a b f'), 'f', previousItemId))).toBe(expectedIds);
});

test.each([
  ['set1', 'set1 a b f break set2'],
  ['a', 'set1 a b f break set2'],
  ['set2', 'set1 a b break set2 f'],
])('insertItemsAtSetEnd of %s gives "%s"', (itemId, expectedIds) => {
  const items = insertItemsAtSetEnd(parseItems('set1 a b break set2'), itemId, parseItems('f'));
  expect(formatIds(items)).toBe(expectedIds);
});

test('updateItem changes only the named item', () => {
  const items = updateItem(parseItems('a b'), 'b', { key: 'D' });
  expect(items.map(({ key }) => key)).toEqual([null, 'D']);
});

test('an unknown itemId throws a RangeError that names it', () => {
  expect(() => removeItem(parseItems('a b'), 'z')).toThrow('itemId z is not in items');
});

test.each([
  ['within a set', 'set1 a b c', 'a', 2, 'set1 b c a'],
  ['into the next set', 'set1 a b set2 c d', 'a', 3, 'set1 b set2 c a d'],
  ['down past a break', 'set1 a b break set2 c', 'b', 1, 'set1 a break set2 b c'],
  ['up past a break', 'set1 a break set2 b c', 'b', -1, 'set1 a b break set2 c'],
  ['up out of a set without a heading', 'a break b c', 'b', -1, 'a b break c'],
  ['no higher than the first heading', 'set1 a b', 'b', -2, 'set1 b a'],
  ['behind a final break', 'set1 a b break', 'b', 1, 'set1 a break b'],
  ['past the item of a missing song', 'set1 missing a b', 'a', 1, 'set1 missing b a'],
  ['into a set without a heading', 'a break b c', 'break', 1, 'a b break c'],
])('moveEntry moves %s', (title, ids, entryId, offset, expectedIds) => {
  const items = parseItems(ids);
  expect(formatIds(moveEntry(items, getEntries(items), entryId, offset))).toBe(expectedIds);
});

test.each([
  ['a', -1, false],
  ['a', 1, true],
  ['b', -1, true],
  ['b', 1, false],
])('canMoveEntry of %s by %i is %s', (entryId, offset, isExpected) => {
  expect(canMoveEntry(getEntries(parseItems('set1 a set2 b')), entryId, offset)).toBe(isExpected);
});

test.each([
  ['set1 a set2 b', 'set1 a b'],
  ['set1 a break1 set2 b break2', 'set1 a b break2'],
])('mergeSet turns "%s" into "%s"', (ids, expectedIds) => {
  const items = parseItems(ids);
  expect(formatIds(mergeSet(items, getEntries(items), 'set2'))).toBe(expectedIds);
});

test('updateEntry gives a heading to a set that has none', () => {
  const items = parseItems('a');
  expect(updateEntry(items, getEntries(items)[0], { title: 'Encore' }, 'set1')).toMatchObject([
    { id: 'set1', kind: 'set', title: 'Encore' },
    { id: 'a' },
  ]);
});

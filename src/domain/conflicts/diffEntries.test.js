import { diffEntries } from './diffEntries';

const buildEntries = (signatures) => [...signatures].map((signature) => ({ signature }));

/** Returns each hunk as "mine/theirs", with changed entries in upper case. */
function diffLetters(myLetters, theirLetters, options) {
  const formatSide = (entries) =>
    entries
      .map(({ signature, isChanged }) => (isChanged ? signature.toUpperCase() : signature))
      .join('');
  return diffEntries(buildEntries(myLetters), buildEntries(theirLetters), options).map(
    ({ mine, theirs }) => `${formatSide(mine)}/${formatSide(theirs)}`,
  );
}

test.each([
  ['equal lists', 'abc', 'abc', []],
  ['a replacement', 'abc', 'axyc', ['B/XY']],
  ['an entry that only I have', 'abc', 'ac', ['B/']],
  ['an entry that only they have', 'ac', 'abc', ['/B']],
  ['two separate changes', 'abc', 'xby', ['A/X', 'C/Y']],
  ['an empty list', '', 'ab', ['/AB']],
])('diffEntries finds the hunks of %s', (_, mine, theirs, expectedHunks) => {
  expect(diffLetters(mine, theirs)).toEqual(expectedHunks);
});

test('contextCount adds unchanged neighbours', () => {
  expect(diffLetters('abcde', 'abde', { contextCount: 1 })).toEqual(['bCd/bd']);
});

test('changes that share a neighbour form one hunk', () => {
  expect(diffLetters('abc', 'xby', { contextCount: 1 })).toEqual(['AbC/XbY']);
});

test('a run of more than 8 changes is split', () => {
  expect(diffLetters('abcdefghij', '')).toEqual(['ABCDEFGH/', 'IJ/']);
});

test('lists that are too different to align are compared by index', () => {
  const signatures = Array.from({ length: 20_000 }, (_, index) => String(index));

  const hunks = diffEntries(buildEntries(signatures), buildEntries(signatures).reverse());

  expect(hunks).toHaveLength(2500);
  expect([hunks[0].mine[0].signature, hunks[0].theirs[0].signature]).toEqual(['0', '19999']);
});

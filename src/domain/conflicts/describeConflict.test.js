import { buildSetlist, buildSong } from '../../../tests/support/builders';
import { getChoiceOutcome, isSongRestored, listDifferences } from './describeConflict';

const EDITED = { deletedAt: null };
const DELETED = { deletedAt: 1000 };

test.each([
  ['mine', 'overwrite', EDITED, EDITED],
  ['theirs', 'discard', EDITED, EDITED],
  ['mine', 'delete', DELETED, EDITED],
  ['theirs', 'cancelDeletion', DELETED, EDITED],
  ['mine', 'restore', EDITED, DELETED],
  ['theirs', 'acceptDeletion', EDITED, DELETED],
  ['mine', 'overwrite', DELETED, DELETED],
])('keeping %s is "%s" when mine is %j and theirs is %j', (side, expected, mine, theirs) => {
  expect(getChoiceOutcome({ mine, theirs }, side)).toBe(expected);
});

test.each([
  ['songs', 'mine', EDITED, DELETED, true],
  ['songs', 'theirs', DELETED, EDITED, true],
  ['songs', 'theirs', EDITED, DELETED, false],
  ['songs', 'mine', EDITED, EDITED, false],
  ['setlists', 'mine', EDITED, DELETED, false],
])(
  'isSongRestored in %s for %s of %j and %j is %s',
  (collectionName, side, mine, theirs, isExpected) => {
    expect(isSongRestored({ collectionName, mine, theirs }, side)).toBe(isExpected);
  },
);

test.each([
  ['songs', buildSong, 'bpm', 96, null],
  ['songs', buildSong, 'capo', 0, 2],
  ['setlists', buildSetlist, 'venue', 'The Pier', 'Orchard House'],
])(
  'listDifferences lists a changed field of %s',
  (collectionName, buildContent, name, mine, theirs) => {
    const conflict = {
      collectionName,
      mine: buildContent({ [name]: mine, version: 1 }),
      theirs: buildContent({ [name]: theirs, version: 2 }),
    };

    expect(listDifferences(conflict, {})).toEqual([
      { kind: 'field', fieldName: name, mine, theirs },
    ]);
  },
);

test('an empty field does not differ from an absent one', () => {
  const [mine, theirs] = ['', null].map((notes) => buildSong({ notes }));

  expect(listDifferences({ collectionName: 'songs', mine, theirs }, {})).toEqual([]);
});

import { buildLine, buildSection } from '../../../tests/support/builders';
import { expandSectionReferences } from './expandSections';

const LINES = [buildLine('Carry me home')];

function expandReference(type, writtenLabel, referenceLabel) {
  return expandSectionReferences([
    buildSection({ type, label: writtenLabel, lines: LINES }),
    buildSection({ type, label: referenceLabel, lines: [] }),
  ])[1].lines;
}

test.each([
  ['chorus', 'Chorus', 'CHORUS'],
  ['chorus', 'Nakarat', null],
  ['chorus', 'Nakarat', 'Nak.'],
  ['chorus', 'Chorus 1', 'Repeat chorus'],
  ['other', 'Horn line', 'horn line'],
])('the %s %s is written out again for the reference %s', (type, writtenLabel, referenceLabel) => {
  expect(expandReference(type, writtenLabel, referenceLabel)).toEqual(LINES);
});

test.each([
  ['verse', 'Verse 1', 'Verse 2'],
  ['verse', '', ''],
  ['solo', 'Guitar solo', 'Drum solo'],
  ['other', 'Tag', 'Interlude'],
])('the %s "%s" does not fill the empty section "%s"', (type, writtenLabel, emptyLabel) => {
  expect(expandReference(type, writtenLabel, emptyLabel)).toEqual([]);
});

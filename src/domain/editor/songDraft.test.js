import { buildLine, buildSection, buildSong } from '../../../tests/support/builders';
import { listChords } from '../chart/capo';
import {
  canTransposeDraft,
  createDraft,
  EMPTY_DRAFT,
  maskDuration,
  parseStoredDraft,
  serializeDraft,
  setField,
  transposeDraft,
  validateDraft,
} from './songDraft';

const { id, ...CONTENT } = buildSong();
const DRAFT = createDraft(CONTENT);

test('an unedited draft gives the content of its song', () => {
  expect(validateDraft(DRAFT).content).toEqual(CONTENT);
});

test('a title alone is a valid song', () => {
  expect(validateDraft(setField(EMPTY_DRAFT, 'title', ' Jam ')).content).toEqual({
    title: 'Jam',
    artist: null,
    key: 'C',
    bpm: null,
    timeSig: '4/4',
    durationSec: null,
    capo: 0,
    notes: null,
    sections: '[]',
  });
});

test.each([
  ['title', '  ', ['title']],
  ['bpm', '19', ['bpm']],
  ['bpm', '20', []],
  ['bpm', '300', []],
  ['bpm', '301', ['bpm']],
  ['bpm', '1e2', ['bpm']],
  ['bpm', '96.5', ['bpm']],
  ['duration', '3', ['durationSec']],
  ['duration', '3:60', ['durationSec']],
  ['duration', '120:01', ['durationSec']],
])('%s "%s" gives the invalid fields %j', (name, text, expectedFields) => {
  expect(validateDraft(setField(DRAFT, name, text)).invalidFields).toEqual(expectedFields);
});

test('sections over the size limit are invalid', () => {
  const sections = [buildSection({ lines: [buildLine('a'.repeat(200_000))] })];
  expect(validateDraft({ ...DRAFT, sections }).invalidFields).toEqual(['sections']);
});

test('a song without a chosen key takes the key of its chords', () => {
  const lines = [buildLine('la la la la', { 0: 'Am', 3: 'Dm', 6: 'E', 9: 'Am' })];
  const draft = { ...setField(DRAFT, 'key', null), sections: [buildSection({ lines })] };
  expect(validateDraft(draft).content.key).toBe('Am');
});

test('transposeDraft spells the chords in the new key', () => {
  expect(listChords(transposeDraft(DRAFT, 'Eb').sections)).toEqual(['Eb', 'Bb/D']);
});

test.each([
  ['A', true],
  ['Em', false],
])('canTransposeDraft from G to %s is %s', (key, expected) => {
  expect(canTransposeDraft(DRAFT, key)).toBe(expected);
});

test.each([
  ['34', '34'],
  ['340', '3:40'],
  ['1:205', '12:05'],
])('maskDuration turns %s into %s', (text, expectedText) => {
  expect(maskDuration(text)).toBe(expectedText);
});

test('a stored draft keeps its base version', () => {
  expect(parseStoredDraft(serializeDraft(DRAFT, 3))).toEqual({ draft: DRAFT, baseVersion: 3 });
});

test.each([null, { ...serializeDraft(DRAFT, 1), sections: '[{' }])(
  'a missing or damaged stored draft gives null (%#)',
  (value) => {
    expect(parseStoredDraft(value)).toBeNull();
  },
);

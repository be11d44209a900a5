import transposeCases from '../../../tests/fixtures/charts/transpose-cases.json';
import { transposeChord } from './transposeChord';

test.each(transposeCases)(
  '$chord moved by $semitones with $accidentalPreference is $expected',
  ({ chord, semitones, accidentalPreference, expected }) => {
    expect(transposeChord(chord, semitones, accidentalPreference)).toBe(expected);
  },
);

import { inferKey } from './inferKey';

test.each([
  ['G D Em C', 'G'],
  ['C G D G', 'G'],
  ['Am G F E', 'Am'],
  ['Dm Am E Am', 'Am'],
  ['Dm7 G7 Cmaj7', 'C'],
  ['A7 D7 A7 E7 D7 A7', 'A'],
  ['D C G D', 'D'],
  ['Gb Cb Db Gb', 'Gb'],
  ['N.C. H7', null],
])('inferKey of %s is %s', (chords, expected) => {
  expect(inferKey(chords.split(' '))).toBe(expected);
});

import { buildLine } from '../../../tests/support/builders';
import { isTablatureLine } from './tablature';

test.each([
  'e|--3--2h4--|',
  'A|-----------|',
  'Bb|--5/7--7\\5--| let ring',
  'A 0--2--3--5',
  'e|-3-|   |-2-|',
  '|--0--2--|',
  'D------------',
])('%s is tablature', (text) => {
  expect(isTablatureLine(buildLine(text))).toBe(true);
});

test.each(['A----men', 'Ah-ah-ah-ah', '----------', 'E--- A--- B---', '1-2-3-4 go', ''])(
  '"%s" is not tablature',
  (text) => {
    expect(isTablatureLine(buildLine(text))).toBe(false);
  },
);

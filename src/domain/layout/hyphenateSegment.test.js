import { buildLine } from '../../../tests/support/builders';
import { createChartMetrics } from './chartMetrics';
import { hyphenateSegment } from './hyphenateSegment';
import { layoutLine } from './layoutLine';

const metrics = createChartMetrics();

test.each([
  ['a word that two chords force apart gets a hyphen', 'ışıklar', { 0: 'Cmaj7', 1: 'D' }, 'ı-'],
  ['a word with room for both chords stays whole', 'remembers', { 0: 'C', 5: 'D' }, 'remem'],
  ['a gap between two words gets no hyphen', 'I am', { 0: 'Cmaj7', 2: 'D' }, 'I '],
  ['a chord after the last word gets no hyphen', 'I', { 0: 'Cmaj7', 1: 'D' }, 'I'],
])('%s', (_, text, chords, expectedText) => {
  const [{ segments }] = layoutLine({ line: buildLine(text, chords), width: 360, metrics });

  expect(hyphenateSegment(segments[0], segments[1], metrics)).toBe(expectedText);
});

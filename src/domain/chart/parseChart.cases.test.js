import chartCases from '../../../tests/fixtures/charts/chart-cases.json';
import { parseChart } from './parseChart';

function trimLineEnds(sections) {
  return sections.map((section) => ({
    ...section,
    lines: section.lines.map((line) => ({ ...line, text: line.text.trimEnd() })),
  }));
}

describe.each(chartCases)('$name', ({ chartText, expected }) => {
  test('gives the expected sections', () => {
    expect(trimLineEnds(parseChart(chartText).sections)).toMatchObject(expected.sections);
  });

  test('gives only the stated fields', () => {
    const { notes, ...fields } = parseChart(chartText).metadata;
    expect(fields).toEqual(expected.metadata);
  });
});

import { findOptionError, pollSchema, summarizePoll } from './polls';

test('pollSchema trims the texts and drops blank extra options', () => {
  expect(pollSchema.parse({ question: ' Encore? ', options: ['Yes ', ' ', 'No'] })).toEqual({
    question: 'Encore?',
    options: ['Yes', 'No'],
  });
});

test.each([
  ['a blank question', { question: ' ' }],
  ['a question of 121 characters', { question: 'a'.repeat(121) }],
  ['one filled option', { options: ['Yes', ''] }],
  ['five options', { options: ['1', '2', '3', '4', '5'] }],
])('pollSchema refuses %s', (_, overrides) => {
  const poll = { question: 'Encore?', options: ['Yes', 'No'], ...overrides };
  expect(pollSchema.safeParse(poll).success).toBe(false);
});

test.each([
  ['required', ' '],
  ['duplicate', 'ISKELE '],
  ['tooLong', 'a'.repeat(201)],
  [null, '🎸'.repeat(200)],
])('findOptionError returns %s for the second option', (expectedReason, option) => {
  expect(findOptionError(['İskele', option], 1)).toBe(expectedReason);
});

test('summarizePoll gives each option its share of the votes', () => {
  expect(summarizePoll(['A', 'B', 'C'], [1, 0, 3])).toEqual({
    totalCount: 4,
    results: [
      { option: 'A', voteCount: 1, fraction: 0.25 },
      { option: 'B', voteCount: 0, fraction: 0 },
      { option: 'C', voteCount: 3, fraction: 0.75 },
    ],
    winner: { option: 'C', voteCount: 3, fraction: 0.75 },
  });
});

test('a poll without votes has empty bars', () => {
  expect(summarizePoll(['A', 'B']).results).toMatchObject([{ fraction: 0 }, { fraction: 0 }]);
});

test('a tied poll has no winner', () => {
  expect(summarizePoll(['A', 'B', 'C'], [2, 2, 1]).winner).toBeNull();
});

import { z } from 'zod';
import {
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MAX_POLL_QUESTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
} from '../../../functions/shared/limits';
import { foldText } from '../text/foldText';

export function listFilledOptions(options) {
  return options.map((option) => option.trim()).filter(Boolean);
}

/** Returns `options` followed by as many blank ones as a poll still needs. */
export function padOptions(options) {
  const length = Math.max(options.length, MIN_POLL_OPTION_COUNT);
  return Array.from({ length }, (_, index) => options[index] ?? '');
}

/** Returns "required", "tooLong", "duplicate" or null for the typed option at `index`. */
export function findOptionError(options, index) {
  const option = options[index].trim();
  if (option === '') {
    return listFilledOptions(options).length < MIN_POLL_OPTION_COUNT ? 'required' : null;
  }
  if ([...option].length > MAX_POLL_OPTION_LENGTH) return 'tooLong';
  return options.slice(0, index).map(foldText).includes(foldText(option)) ? 'duplicate' : null;
}

/** A poll as the leader types it. Blank options beyond the required ones are dropped. */
export const pollSchema = z.object({
  question: z.string().trim().min(1).max(MAX_POLL_QUESTION_LENGTH),
  options: z
    .array(z.string())
    .min(MIN_POLL_OPTION_COUNT)
    .max(MAX_POLL_OPTION_COUNT)
    .refine((options) => options.every((_, index) => !findOptionError(options, index)))
    .transform(listFilledOptions),
});

/**
 * Returns `{ totalCount, results, winner }` from the votes per option. Each of `results` is
 * `{ option, voteCount, fraction }`. `winner` is the one with the most votes, or null on a tie.
 */
export function summarizePoll(options, voteCounts = options.map(() => 0)) {
  const totalCount = voteCounts.reduce((sum, voteCount) => sum + voteCount, 0);
  const results = voteCounts.map((voteCount, index) => ({
    option: options[index],
    voteCount,
    fraction: totalCount === 0 ? 0 : voteCount / totalCount,
  }));
  const topResults = results.filter(({ voteCount }) => voteCount === Math.max(...voteCounts));
  return { totalCount, results, winner: topResults.length === 1 ? topResults[0] : null };
}

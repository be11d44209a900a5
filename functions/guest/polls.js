import { z } from 'zod';
import { MAX_POLL_OPTION_COUNT, MIN_POLL_OPTION_COUNT } from '../shared/limits.js';
import { countDocuments } from './quotas.js';

/** How long guests see a closed poll's result, unless another poll opens. */
const CLOSED_POLL_TTL_MS = 10 * 60 * 1000;

const storedPollSchema = z.object({
  question: z.string(),
  options: z.array(z.string()).min(MIN_POLL_OPTION_COUNT).max(MAX_POLL_OPTION_COUNT),
  open: z.boolean(),
});

/** Returns `{ question, options, open }`, or null if the poll is missing or invalid. */
export function parsePoll(pollSnapshot) {
  return storedPollSchema.safeParse(pollSnapshot.data()).data ?? null;
}

/** Closing is the only change that a poll admits, so updateTime is when it closed. */
function isResultExpired(closedPollSnapshot) {
  return Date.now() - closedPollSnapshot.updateTime.toMillis() >= CLOSED_POLL_TTL_MS;
}

/**
 * Returns the session's newest poll as `{ id, question, isOpen, options: [{ text, voteCount }] }`.
 * Returns null if there is none, if its result has expired, or if it closed without a vote.
 */
export async function getVisiblePoll({ sessionReference }) {
  const newestPollQuery = sessionReference
    .collection('polls')
    .orderBy('createdAt', 'desc')
    .limit(1);
  const [pollSnapshot] = (await newestPollQuery.get()).docs;
  const poll = pollSnapshot && parsePoll(pollSnapshot);
  if (!poll || (!poll.open && isResultExpired(pollSnapshot))) {
    return null;
  }
  const votes = pollSnapshot.ref.collection('votes');
  const options = await Promise.all(
    poll.options.map(async (text, optionIndex) => ({
      text,
      voteCount: await countDocuments(votes.where('optionIndex', '==', optionIndex)),
    })),
  );
  if (!poll.open && options.every(({ voteCount }) => voteCount === 0)) {
    return null;
  }
  return { id: pollSnapshot.id, question: poll.question, isOpen: poll.open, options };
}

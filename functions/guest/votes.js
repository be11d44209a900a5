import { FieldValue, getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';
import { MAX_POLL_OPTION_COUNT, MIN_POLL_OPTION_COUNT } from '../shared/limits.js';
import { GuestError } from './guestError.js';
import { assertCapacity, countDocuments } from './quotas.js';
import { createTtlCache } from './ttlCache.js';

const MAX_VOTE_COUNT_PER_POLL = 5000;
const CAPACITY_CHECK_TTL_MS = 2000;

const capacityCheckCache = createTtlCache(CAPACITY_CHECK_TTL_MS);

const openPollSchema = z.object({
  question: z.string(),
  options: z.array(z.string()).min(MIN_POLL_OPTION_COUNT).max(MAX_POLL_OPTION_COUNT),
  open: z.literal(true),
});

function getActivePollReference({ sessionReference, session }) {
  return session.activePollId && sessionReference.collection('polls').doc(session.activePollId);
}

/** Returns the open poll as `{ id, question, options: [{ text, voteCount }] }`, or null. */
export async function getOpenPoll(guestWindow) {
  const pollReference = getActivePollReference(guestWindow);
  if (!pollReference) {
    return null;
  }
  const { data: poll } = openPollSchema.safeParse((await pollReference.get()).data());
  if (!poll) {
    return null;
  }
  const votes = pollReference.collection('votes');
  const options = await Promise.all(
    poll.options.map(async (text, optionIndex) => ({
      text,
      voteCount: await countDocuments(votes.where('optionIndex', '==', optionIndex)),
    })),
  );
  return { id: pollReference.id, question: poll.question, options };
}

/** Returns the `vote` part of the device state: the vote in the active poll, or null. */
export async function getDeviceVote(guest) {
  const pollReference = getActivePollReference(guest);
  if (!pollReference) {
    return { vote: null };
  }
  const vote = (await pollReference.collection('votes').doc(guest.deviceHash).get()).data();
  return { vote: vote ? { pollId: vote.pollId, optionIndex: vote.optionIndex } : null };
}

/** A burst of votes shares one count of `votes`, whose cost grows with the poll. */
function assertVoteCapacity(votes) {
  let capacityCheck = capacityCheckCache.getValue(votes.path);
  if (!capacityCheck) {
    capacityCheck = assertCapacity(votes, MAX_VOTE_COUNT_PER_POLL);
    capacityCheckCache.setValue(votes.path, capacityCheck);
  }
  return capacityCheck;
}

/** Stores one document per vote, named by deviceHash, so voters share no written document. */
export async function castVote(guest, { pollId, optionIndex }) {
  const { session, deviceHash } = guest;
  if (pollId !== session.activePollId) {
    throw new GuestError('pollClosed');
  }
  const pollReference = getActivePollReference(guest);
  const votes = pollReference.collection('votes');
  await assertVoteCapacity(votes);
  try {
    await getFirestore().runTransaction(async (transaction) => {
      const pollSnapshot = await transaction.get(pollReference);
      const { data: poll } = openPollSchema.safeParse(pollSnapshot.data());
      if (!poll) {
        throw new GuestError('pollClosed');
      }
      if (optionIndex >= poll.options.length) {
        const message = `optionIndex ${optionIndex} is not below ${poll.options.length}`;
        throw new GuestError('invalidInput', { field: 'optionIndex', message });
      }
      const createdAt = FieldValue.serverTimestamp();
      transaction.create(votes.doc(deviceHash), { pollId, deviceHash, optionIndex, createdAt });
    });
  } catch (error) {
    throw error.code === GrpcStatus.ALREADY_EXISTS ? new GuestError('alreadyVoted') : error;
  }
  return { vote: { pollId, optionIndex } };
}

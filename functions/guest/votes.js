import { FieldValue, getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import { GuestError } from './guestError.js';
import { parsePoll } from './polls.js';
import { assertCapacity } from './quotas.js';
import { createTtlCache } from './ttlCache.js';

const MAX_VOTE_COUNT_PER_POLL = 5000;
const CAPACITY_CHECK_TTL_MS = 2000;

const capacityCheckCache = createTtlCache(CAPACITY_CHECK_TTL_MS);

function getActivePollReference({ sessionReference, session }) {
  return session.activePollId && sessionReference.collection('polls').doc(session.activePollId);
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
      const poll = parsePoll(await transaction.get(pollReference));
      if (!poll?.open) {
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

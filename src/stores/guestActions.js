import { writeClosedPoll, writeNewPoll, writeRequestState } from '../lib/firebase/guests';
import { splitIntoChunks } from '../lib/sync/splitIntoChunks';
import { DEFAULT_TIMING } from '../lib/sync/timing';
import { waitForState } from './waitForState';

/** The leader's writes run one at a time, so Next song waits for at most this many requests. */
const REQUESTS_PER_WRITE = 250;

/**
 * Returns the band's actions on guest data. Requests and polls are written together with the
 * session, whose deadline keeps a delayed write from landing after it was reported as failed.
 */
export function createGuestActions({ band, live }, createId) {
  const { callBandFunction } = band.getState();
  const { writeLiveSession } = live.getState();
  const { requestTimeoutMs } = DEFAULT_TIMING;

  return {
    async setRequestState(requestIds, state) {
      for (const chunkIds of splitIntoChunks(requestIds, REQUESTS_PER_WRITE)) {
        await writeLiveSession((write) => {
          chunkIds.forEach((requestId) => writeRequestState(write, requestId, state));
          return {};
        });
      }
    },

    /** Opens `poll` (`{ question, options }`), and closes the open one if there is one. */
    createPoll(poll) {
      const pollId = createId();
      return writeLiveSession((write) => {
        if (write.session.activePollId) writeClosedPoll(write, write.session.activePollId);
        writeNewPoll(write, pollId, poll);
        return { activePollId: pollId };
      });
    },

    closePoll: (pollId) =>
      writeLiveSession((write) => {
        if (write.session.activePollId !== pollId) return null;
        writeClosedPoll(write, pollId);
        return { activePollId: null };
      }),

    async setGuestWindow(sessionId, isOpen) {
      await callBandFunction('setGuestWindow', { sessionId, isOpen });
      const isDelivered = ({ latestSession }) => latestSession?.guestOpen === isOpen;
      await waitForState(live, isDelivered, requestTimeoutMs);
    },

    async setTipsEnabled(isEnabled) {
      await callBandFunction('setTipsEnabled', { isEnabled });
      await waitForState(band, (state) => state.band?.tipsEnabled === isEnabled, requestTimeoutMs);
    },

    /** `status` is "paid" or "failed". */
    recordTipResult: ({ id, sessionId }, status) =>
      callBandFunction('recordTipResult', { sessionId, tipId: id, status }),
  };
}

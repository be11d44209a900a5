import pLimit from 'p-limit';
import { createReasonError, isConnectionError } from '../lib/firebase/errors';
import { withTimeout } from '../lib/firebase/timeout';

/** The rules refuse a write that reaches the server later than this after the leader's tap. */
const DEFAULT_DEADLINE_MS = 4000;
/** Covers the error of the server clock, so that no write lands after it is reported as failed. */
const DEADLINE_MARGIN_MS = 500;
/** Firestore's answers to a commit when a document has changed since the transaction read it. */
const CONTENTION_CODES = ['permission-denied', 'failed-precondition', 'aborted'];
const MAX_ATTEMPT_COUNT = 2;

function assertWritable(session, { userId, session: baseSession }) {
  if (!session || session.state === 'ended') {
    throw createReasonError('sessionEnded', 'The band has no active session');
  }
  if (session.leaderId !== userId) {
    throw createReasonError('notLeader', `userId ${userId} is not leaderId ${session.leaderId}`);
  }
  if (session.version !== baseSession.version) {
    const message = `version ${session.version} is not baseSession.version ${baseSession.version}`;
    throw createReasonError('sessionChanged', message);
  }
}

/**
 * Returns `writeSession(createPatch, afterCommit?)`, the one path of the leader's writes. They run
 * one at a time, each against the version in `getSession()`. `onSession` receives what the server
 * holds afterwards, and the next write waits for `afterCommit`.
 */
export function createLiveWriter(context, { api, userId, getSession, onSession }) {
  const { connectionStore, connectionMonitor, createId, timing } = context;
  const { liveDeadlineMs = DEFAULT_DEADLINE_MS, probeTimeoutMs, requestTimeoutMs } = timing;
  const { getServerTimeMs, waitForServerClock } = connectionStore.getState();
  const runInOrder = pLimit(1);

  function commitWrite(write, createPatch) {
    const nowMs = getServerTimeMs();
    const request = api.updateSession({ ...write, nowMs }, createPatch);
    const timeoutMs = Math.max(0, write.deadlineMs - nowMs) + DEADLINE_MARGIN_MS;
    return connectionMonitor.watchRequest(withTimeout(request, timeoutMs));
  }

  async function sendWrite(write, createPatch, attemptCount = 1) {
    try {
      onSession(await commitWrite(write, createPatch));
    } catch (error) {
      const isContended = CONTENTION_CODES.includes(error.code);
      if (!isContended && !isConnectionError(error)) throw error;

      const session = await withTimeout(api.fetchSession(write.session.id), probeTimeoutMs);
      onSession(session);
      if (session?.lastMutationId === write.mutationId) return;
      assertWritable(session, write);
      if (getServerTimeMs() >= write.deadlineMs) {
        throw createReasonError('timeout', `deadlineMs ${write.deadlineMs} has passed`, error);
      }
      if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await sendWrite(write, createPatch, attemptCount + 1);
    }
  }

  return async function writeSession(createPatch, afterCommit) {
    await withTimeout(waitForServerClock(), requestTimeoutMs);
    const deadlineMs = getServerTimeMs() + liveDeadlineMs;
    await runInOrder(async () => {
      const session = getSession();
      const write = {
        userId,
        deadlineMs,
        mutationId: createId(),
        session,
      };
      assertWritable(session, write);
      await sendWrite(write, createPatch);
      await afterCommit?.();
    });
  };
}

import {
  getBandReference,
  getGuestTokenReference,
  getSessionReference,
} from '../callables/references.js';
import { documentIdSchema } from '../shared/documentIdSchema.js';
import { isSessionExpired } from '../shared/liveSession.js';

function isOpenToToken(session, guestToken) {
  return (
    session.guestOpen &&
    session.guestToken === guestToken &&
    session.state !== 'ended' &&
    !isSessionExpired({ updatedAtMs: session.updatedAt.toMillis(), nowMs: Date.now() })
  );
}

/**
 * Returns `{ bandReference, sessionReference, session }` for the open guest window of
 * `guestToken`. Returns null alike for a closed, rotated, ended, expired or unknown token.
 */
export async function findGuestWindow(guestToken) {
  if (!documentIdSchema.safeParse(guestToken).success) {
    return null;
  }
  const tokenSnapshot = await getGuestTokenReference(guestToken).get();
  if (!tokenSnapshot.exists) {
    return null;
  }
  const { bandId, sessionId } = tokenSnapshot.data();
  const bandReference = getBandReference(bandId);
  const sessionReference = getSessionReference(bandId, sessionId);
  const session = (await sessionReference.get()).data();
  if (!session || !isOpenToToken(session, guestToken)) {
    return null;
  }
  return { bandReference, sessionReference, session };
}

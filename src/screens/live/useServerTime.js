import { useSyncExternalStore } from 'react';
import { isSessionReplaceable } from '../../../functions/shared/liveSession';
import { useConnectionStore } from '../../contexts/StoresContext';

const SECOND_MS = 1000;
/** Shorter than a second, so that a late timer never makes a clock skip one. */
const CHECK_INTERVAL_MS = 250;

function subscribeToTime(onCheck) {
  const timer = setInterval(onCheck, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `selectValue(nowMs)`, and renders its caller whenever that changes. */
function useServerTime(selectValue) {
  const getServerTimeMs = useConnectionStore((state) => state.getServerTimeMs);
  return useSyncExternalStore(subscribeToTime, () => selectValue(getServerTimeMs()));
}

/** Returns the time since `startMs`, rounded down to a whole second. */
export function useElapsedMs(startMs) {
  return useServerTime(
    (nowMs) => Math.max(0, Math.floor((nowMs - startMs) / SECOND_MS)) * SECOND_MS,
  );
}

export function useIsReplaceable(session) {
  return useServerTime((nowMs) => isSessionReplaceable({ updatedAtMs: session.updatedAt, nowMs }));
}

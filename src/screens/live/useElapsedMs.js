import { useSyncExternalStore } from 'react';
import { useConnectionStore } from '../../contexts/StoresContext';

const SECOND_MS = 1000;
/** Shorter than a second, so that a late timer never makes a clock skip one. */
const CHECK_INTERVAL_MS = 250;

function subscribeToTime(onCheck) {
  const timer = setInterval(onCheck, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the server time since `startMs` in whole seconds, as ms. It renders its caller each second. */
export function useElapsedMs(startMs) {
  const getServerTimeMs = useConnectionStore((state) => state.getServerTimeMs);
  return useSyncExternalStore(
    subscribeToTime,
    () => Math.max(0, Math.floor((getServerTimeMs() - startMs) / SECOND_MS)) * SECOND_MS,
  );
}

import { useLibraryStore, usePreferencesStore } from '../../contexts/StoresContext';

/** Returns the number of unsent changes that need only a connection, and no decision. */
export function useQueuedCount() {
  const libraryCount = useLibraryStore((state) => state.pendingCount - state.conflicts.length);
  return libraryCount + usePreferencesStore((state) => state.pendingCount);
}

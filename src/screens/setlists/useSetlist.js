import { useLibraryStore } from '../../contexts/StoresContext';

/** Returns the setlist `setlistId`, or null if it is deleted or unknown. */
export function useSetlist(setlistId) {
  const setlist = useLibraryStore((state) => state.setlistsById[setlistId]);
  return setlist?.deletedAt === null ? setlist : null;
}

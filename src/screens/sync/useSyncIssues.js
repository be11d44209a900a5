import { useDeviceSettingsStore, useLibraryStore } from '../../contexts/StoresContext';

/** Returns what needs the user's attention, without the invalid documents that they dismissed. */
export function useSyncIssues() {
  const conflicts = useLibraryStore((state) => state.conflicts);
  const refusals = useLibraryStore((state) => state.refusals);
  const hasStorageError = useLibraryStore((state) => state.hasStorageError);
  const dismissedIds = useDeviceSettingsStore((state) => state.dismissedInvalidIds);
  const invalidDocuments = useLibraryStore((state) => state.invalidDocuments).filter(
    ({ documentId }) => !dismissedIds.includes(documentId),
  );
  const issueCount = conflicts.length + refusals.length + invalidDocuments.length;
  return { conflicts, refusals, invalidDocuments, issueCount, hasStorageError };
}

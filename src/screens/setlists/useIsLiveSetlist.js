import { useLiveStore } from '../../contexts/StoresContext';

export function useIsLiveSetlist(setlistId) {
  return useLiveStore((state) => state.liveSession?.setlistId === setlistId);
}

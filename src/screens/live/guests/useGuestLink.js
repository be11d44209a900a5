import { useServices } from '../../../contexts/ServicesContext';
import { useLiveStore } from '../../../contexts/StoresContext';

/** Returns the current URL of the live session's guest page, or null without a live session. */
export function useGuestLink() {
  const { guestOrigin } = useServices();
  const guestToken = useLiveStore((state) => state.liveSession?.guestToken);
  return guestToken ? `${guestOrigin}/g/${guestToken}` : null;
}

import { Banner } from '../../components/Banner';
import { useConnectionStore } from '../../contexts/StoresContext';

/** Shows `message`, the reason why a screen's server actions are disabled, while offline. */
export function OfflineNotice({ message, style }) {
  const isOnline = useConnectionStore((state) => state.isOnline);
  if (isOnline) return null;
  return <Banner tone="warning" icon="cloud-offline-outline" message={message} style={style} />;
}

import { useTranslation } from 'react-i18next';
import { useLiveStore } from '../../../contexts/StoresContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOverlays } from '../../../hooks/useOverlays';

const ICONS_BY_PLACEMENT = { next: 'play-skip-forward-outline', endOfSet: 'list-outline' };

/** Returns the menu items that put `song` into the live setlist, or none if `song` is null. */
export function useQueueMenuItems(song) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const queueSong = useLiveStore((state) => state.queueSong);
  const [queueAtPlacement] = useAsyncAction(async (placement) => {
    await queueSong(song.id, placement);
    // The next song is already on screen, and a toast would cover the current one.
    if (placement === 'endOfSet') {
      showToast({ message: t('guests.queuedAtSetEnd', { title: song.title }) });
    }
  });

  if (!song) return [];
  return Object.entries(ICONS_BY_PLACEMENT).map(([placement, icon]) => ({
    icon,
    label: t(`guests.queue.${placement}`),
    onPress: () => queueAtPlacement(placement),
  }));
}

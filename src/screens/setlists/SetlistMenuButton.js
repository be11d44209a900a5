import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { OptionsButton } from './OptionsButton';
import { useIsLiveSetlist } from './useIsLiveSetlist';

/** Opens the menu that duplicates or deletes `setlist`. */
export function SetlistMenuButton({ setlist, onDeleted, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openMenu, showToast } = useOverlays();
  const { deleteSetlist, restoreDocument } = useStores().library.getState();
  const isLive = useIsLiveSetlist(setlist.id);

  const [restoreSetlist] = useAsyncAction(() => restoreDocument('setlists', setlist.id));
  const [deleteWithUndo] = useAsyncAction(async () => {
    await deleteSetlist(setlist.id);
    onDeleted?.();
    showToast({
      message: t('setlists.menu.deleted', { name: setlist.name }),
      actionLabel: t('common.undo'),
      onAction: restoreSetlist,
    });
  });

  function openSetlistMenu() {
    openMenu({
      title: setlist.name,
      items: [
        {
          icon: 'copy-outline',
          label: t('setlists.menu.duplicate'),
          onPress: () => navigation.navigate('SetlistEdit', { sourceSetlistId: setlist.id }),
        },
        {
          icon: 'trash-outline',
          label: t('setlists.menu.delete'),
          isDestructive: true,
          disabled: isLive,
          onPress: deleteWithUndo,
        },
      ],
      subtitle: isLive ? t('setlists.menu.deleteWhileLive') : null,
    });
  }

  return <OptionsButton name={setlist.name} onPress={openSetlistMenu} {...buttonProps} />;
}

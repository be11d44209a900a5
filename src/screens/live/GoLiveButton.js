import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { useLibraryStore } from '../../contexts/StoresContext';
import { isSongItem } from '../../domain/live/position';
import { groupSetlists } from '../../domain/setlist/groupSetlists';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { formatDateAndVenue, formatIsoDate } from '../../lib/formatting';
import { useGoLive } from './useGoLive';

/** Asks for a setlist and goes live with it. If no setlist has a song, it opens a new setlist. */
export function GoLiveButton({ label, variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const [goLive, isPending] = useGoLive();
  const hasSynced = useLibraryStore((state) => state.hasSynced);
  const allSetlists = useLibraryStore((state) => state.setlists);
  const setlists = allSetlists.filter(({ items }) => items.some(isSongItem));

  const [chooseSetlist] = useAsyncAction(async () => {
    const setlistId = await openSheet(SetlistPickerSheet, { setlists });
    if (setlistId) await goLive(setlistId);
  });

  if (hasSynced && setlists.length === 0) {
    return (
      <Button
        variant={variant}
        icon="add"
        label={t('setlists.newSetlist')}
        onPress={() => navigation.navigate('SetlistEdit', {})}
      />
    );
  }
  return (
    <Button
      variant={variant}
      icon="radio-outline"
      label={label}
      isLoading={isPending}
      disabled={setlists.length === 0}
      onPress={() => chooseSetlist()}
    />
  );
}

/** Closes with the id of one of `setlists`. The nearest upcoming setlist comes first. */
function SetlistPickerSheet({ setlists, closeSheet }) {
  const { t, i18n } = useTranslation();
  const groups = groupSetlists(setlists, formatIsoDate(new Date()), i18n.language);
  return (
    <Sheet title={t('live.tab.pickSetlist')}>
      <RowGroup>
        {groups
          .flatMap((group) => group.setlists)
          .map((setlist) => (
            <ListRow
              key={setlist.id}
              title={setlist.name}
              subtitle={formatDateAndVenue(setlist, i18n.language)}
              hasChevron
              onPress={() => closeSheet(setlist.id)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { SPACING } from '../../constants/theme';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useGoLive } from '../live/useGoLive';
import { useIsLiveSetlist } from './useIsLiveSetlist';
import { useSetlistExport } from './useSetlistExport';

export function SetlistActionBar({ setlist, runningOrder, onOpenStage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const isLive = useIsLiveSetlist(setlist.id);
  const [goLive, isGoingLive] = useGoLive();
  const setlistExport = useSetlistExport(setlist, runningOrder);
  const hasSongs = runningOrder.songEntries.length > 0;
  const secondaryProps = { variant: 'secondary', isIconOnly: true, disabled: !hasSongs };

  return (
    <BottomBar>
      <Button
        {...secondaryProps}
        icon="share-outline"
        label={t('common.share')}
        isLoading={setlistExport.isSharing}
        onPress={setlistExport.openShareMenu}
      />
      <Button
        {...secondaryProps}
        icon="print-outline"
        label={t('common.print')}
        isLoading={setlistExport.isPrinting}
        onPress={setlistExport.openPrintSheet}
      />
      <Button
        {...secondaryProps}
        isIconOnly={!isTablet}
        icon="expand-outline"
        label={t('setlists.view.stageMode')}
        onPress={onOpenStage}
      />
      <Button
        icon="radio-outline"
        label={isLive ? t('setlists.view.openShow') : t('setlists.view.goLive')}
        isLoading={isGoingLive}
        disabled={!hasSongs && !isLive}
        style={styles.liveButton}
        onPress={() =>
          isLive ? navigation.navigate('LiveSession', undefined, { pop: true }) : goLive(setlist.id)
        }
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  liveButton: { flex: 1, paddingHorizontal: SPACING.sm },
});

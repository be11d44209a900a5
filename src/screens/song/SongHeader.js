import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import { SyncMark } from '../../components/SyncMark';
import { joinDetails } from '../../lib/formatting';

export function SongHeader({ chart: { song, role }, hasBackButton, onEdit, onOpenMenu }) {
  const { t } = useTranslation();
  const tempoDetails = [song.bpm && t('chart.bpm', { bpm: song.bpm }), song.timeSig];
  const details = [song.artist, ...(role === 'drums' ? [] : tempoDetails)];
  return (
    <StackHeader title={song.title} subtitle={joinDetails(details)} hasBackButton={hasBackButton}>
      <SyncMark syncState={song.syncState} />
      <IconButton icon="create-outline" label={t('common.edit')} onPress={onEdit} />
      <IconButton icon="ellipsis-horizontal" label={t('song.menu')} onPress={onOpenMenu} />
    </StackHeader>
  );
}

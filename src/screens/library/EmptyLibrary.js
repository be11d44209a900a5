import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FirstSyncGate } from '../../components/FirstSyncGate';

export function EmptyLibrary({ onAddSong, onImport }) {
  const { t } = useTranslation();
  return (
    <FirstSyncGate>
      <EmptyState
        icon="musical-notes-outline"
        title={t('library.empty.title')}
        message={t('library.empty.message')}
      >
        <Button icon="add" label={t('library.empty.addSong')} onPress={onAddSong} />
        <Button variant="secondary" label={t('library.empty.importFiles')} onPress={onImport} />
      </EmptyState>
    </FirstSyncGate>
  );
}

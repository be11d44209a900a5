import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useLibraryStore } from '../../contexts/StoresContext';
import { useLibraryExport } from '../../hooks/useLibraryExport';
import { ActionRow } from './ActionRow';

export function LibrarySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const songCount = useLibraryStore((state) => state.songs.length);
  const [shareLibrary, isExporting] = useLibraryExport();

  return (
    <>
      <SectionHeader title={t('common.tabs.library')} />
      <RowGroup>
        <ListRow
          hasChevron
          icon="download-outline"
          title={t('library.import.title')}
          onPress={() => navigation.navigate('Import')}
        />
        <ActionRow
          icon="share-outline"
          title={t('settings.library.export')}
          subtitle={
            songCount > 0
              ? t('settings.library.exportHint', { count: songCount })
              : t('settings.library.nothingToExport')
          }
          disabled={songCount === 0}
          isPending={isExporting}
          onPress={() => shareLibrary()}
        />
        <ListRow
          hasChevron
          icon="trash-outline"
          title={t('sync.deleted.title')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </RowGroup>
    </>
  );
}

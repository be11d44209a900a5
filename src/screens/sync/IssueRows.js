import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useStores } from '../../contexts/StoresContext';
import { getConflictKind } from '../../domain/conflicts/describeConflict';
import { useOverlays } from '../../hooks/useOverlays';
import { COLLECTION_ICONS, getDocumentName } from './documentLabels';
import { RefusalSheet } from './RefusalSheet';
import { useAuthorFormatter } from './useAuthorFormatter';

export function ConflictRow({ issue }) {
  const { collectionName, documentId, mine, theirs } = issue;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatAuthor = useAuthorFormatter(t('sync.authors.otherDevice'));
  return (
    <ListRow
      icon={COLLECTION_ICONS[collectionName]}
      title={getDocumentName(mine)}
      subtitle={t(`sync.conflict.summary.${getConflictKind(issue)}`, {
        name: formatAuthor(theirs.updatedBy),
      })}
      hasChevron
      onPress={() => navigation.navigate('SyncConflict', { collectionName, documentId })}
    />
  );
}

export function RefusalRow({ issue }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <ListRow
      icon={COLLECTION_ICONS[issue.collectionName]}
      title={getDocumentName(issue.content)}
      subtitle={t('sync.refusal.summary')}
      hasChevron
      onPress={() => openSheet(RefusalSheet, { refusal: issue })}
    />
  );
}

/** No device can repair an invalid document, so dismissing it only hides the report here. */
export function InvalidDocumentRow({ issue }) {
  const { t } = useTranslation();
  const { deviceSettings } = useStores();

  function dismissReport() {
    const { dismissedInvalidIds, updateDeviceSettings } = deviceSettings.getState();
    updateDeviceSettings({ dismissedInvalidIds: [...dismissedInvalidIds, issue.documentId] });
  }

  return (
    <ListRow
      icon={COLLECTION_ICONS[issue.collectionName]}
      title={t(`sync.invalid.title.${issue.collectionName}`)}
      subtitle={t('sync.invalid.summary')}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t('sync.invalid.hide')}
          onPress={dismissReport}
        />
      }
    />
  );
}

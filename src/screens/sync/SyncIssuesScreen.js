import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedRow } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useConnectionStore } from '../../contexts/StoresContext';
import { ConflictRow, InvalidDocumentRow, RefusalRow } from './IssueRows';
import { ReadableList } from './ReadableList';
import { useSyncIssues } from './useSyncIssues';
import { useQueuedCount } from './useQueuedCount';

const ROW_COMPONENTS = {
  conflicts: ConflictRow,
  refusals: RefusalRow,
  invalidDocuments: InvalidDocumentRow,
};

export function SyncIssuesScreen({ navigation }) {
  const { t } = useTranslation();
  const issues = useSyncIssues();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const queuedCount = useQueuedCount();

  return (
    <Screen>
      <StackHeader
        title={t('sync.issues.title')}
        subtitle={isOnline ? null : t('sync.status.offline', { count: queuedCount })}
      />
      {issues.issueCount > 0 || issues.hasStorageError ? (
        <ReadableList
          data={listRows(issues)}
          keyExtractor={(row) => row.id}
          getItemType={(row) => row.groupName}
          ListHeaderComponent={issues.hasStorageError ? StorageErrorBanner : null}
          renderItem={({ item }) => <IssueListRow {...item} />}
        />
      ) : (
        <EmptyState
          icon="cloud-done-outline"
          title={t('sync.issues.allClearTitle')}
          message={t('sync.issues.allClearMessage')}
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}

function listRows(issues) {
  return Object.keys(ROW_COMPONENTS).flatMap((groupName) =>
    issues[groupName].map((issue, index, group) => ({
      id: issue.id ?? `${groupName}/${issue.collectionName}/${issue.documentId}`,
      groupName,
      issue,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  );
}

function IssueListRow({ groupName, issue, isFirst, isLast }) {
  const { t } = useTranslation();
  const Row = ROW_COMPONENTS[groupName];
  return (
    <>
      {isFirst && <SectionHeader title={t(`sync.issues.groups.${groupName}`)} />}
      <GroupedRow isFirst={isFirst} isLast={isLast}>
        <Row issue={issue} />
      </GroupedRow>
    </>
  );
}

function StorageErrorBanner() {
  const { t } = useTranslation();
  return <Banner tone="error" icon="alert-circle" message={t('sync.issues.storageError')} />;
}

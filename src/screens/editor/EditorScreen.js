import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { SPACING } from '../../constants/theme';
import { SongEditor } from './SongEditor';
import { useEditorSession } from './useEditorSession';

export function EditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const songId = route.params?.songId;
  const { session, isMissing, discardDraft } = useEditorSession(songId);
  const title = songId ? t('editor.editTitle') : t('editor.newTitle');

  if (session) {
    return (
      <SongEditor key={session.id} title={title} session={session} onDiscardDraft={discardDraft} />
    );
  }
  return (
    <Screen>
      <StackHeader title={title} />
      {isMissing ? (
        <EmptyState
          icon="trash-outline"
          title={t('editor.missing.title')}
          message={t('editor.missing.message')}
        >
          <Button label={t('common.close')} onPress={() => navigation.popTo('Tabs')} />
        </EmptyState>
      ) : (
        <ListSkeleton rowCount={3} style={styles.skeleton} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: SPACING.lg },
});

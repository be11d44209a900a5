import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DocumentNotFound } from '../../components/DocumentNotFound';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { SPACING } from '../../constants/theme';
import { SongEditor } from './SongEditor';
import { useEditorSession } from './useEditorSession';

export function EditorScreen({ route }) {
  const { t } = useTranslation();
  const songId = route.params?.songId;
  const { session, isMissing, discardDraft } = useEditorSession(songId);
  const title = songId ? t('editor.editTitle') : t('editor.newTitle');

  if (session) return <SongEditor title={title} session={session} onDiscardDraft={discardDraft} />;
  if (isMissing) {
    return (
      <Screen>
        <DocumentNotFound documentType="song" />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title={title} />
      <ListSkeleton rowCount={3} style={styles.skeleton} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: SPACING.lg },
});

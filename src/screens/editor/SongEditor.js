import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SplitView } from '../../components/SplitView';
import { SPACING } from '../../constants/theme';
import { useStores } from '../../contexts/StoresContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { ChartActions } from './chart/ChartActions';
import { ChartList } from './chart/ChartList';
import { DeleteSongButton } from './DeleteSongButton';
import { DetailsCard } from './details/DetailsCard';
import { DetailsForm } from './details/DetailsForm';
import { EditorHeader } from './EditorHeader';
import { EditorNotices } from './EditorNotices';
import { hasUnsavedChanges } from './editorStore';
import { useDraftPersistence } from './useDraftPersistence';
import { useSongSave } from './useSongSave';

export function SongEditor({ title, session, onDiscardDraft }) {
  const { store, songId, isNew, draftKey } = session;
  const navigation = useNavigation();
  const { drafts } = useStores();
  const isTablet = useIsTablet();
  const listRef = useRef(null);
  const hasDraftFailed = useDraftPersistence(session);
  const removeDraft = () => drafts.removeDraft(draftKey);
  const disableGuard = useUnsavedChangesGuard(useStore(store, hasUnsavedChanges), removeDraft);

  async function closeEditor(navigationAction) {
    disableGuard();
    navigation.dispatch(navigationAction);
    await removeDraft();
  }

  function revealFields() {
    Keyboard.dismiss();
    if (!isTablet) listRef.current.scrollToTop({ animated: true });
  }

  const [saveSong, isSaving] = useSongSave({ session, closeEditor, onInvalidField: revealFields });

  const deleteButton = !isNew && <DeleteSongButton songId={songId} closeEditor={closeEditor} />;
  const chartPane = (
    <>
      <ChartList
        store={store}
        listRef={listRef}
        header={
          <>
            <EditorNotices session={session} onDiscardDraft={onDiscardDraft} />
            {!isTablet && <DetailsCard store={store} />}
          </>
        }
        footer={!isTablet && deleteButton}
      />
      <ChartActions store={store} />
    </>
  );

  return (
    <Screen>
      <EditorHeader
        title={title}
        store={store}
        hasDraftFailed={hasDraftFailed}
        isSaving={isSaving}
        onSave={saveSong}
      />
      {isTablet ? (
        <SplitView detail={chartPane}>
          <ScrollContent contentStyle={styles.detailsPane}>
            <DetailsForm store={store} />
            {deleteButton}
          </ScrollContent>
        </SplitView>
      ) : (
        chartPane
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  detailsPane: { gap: SPACING.xl, paddingTop: SPACING.xs },
});

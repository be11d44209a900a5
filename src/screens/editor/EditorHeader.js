import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import { SPACING } from '../../constants/theme';

export function EditorHeader({ title, store, hasDraftFailed, isSaving, onSave }) {
  const { t } = useTranslation();
  const canUndo = useStore(store, (state) => state.history.past.length > 0);
  const canRedo = useStore(store, (state) => state.history.future.length > 0);
  const { undoEdit, redoEdit } = store.getState();

  return (
    <>
      <StackHeader title={title}>
        <View style={styles.history}>
          <IconButton
            variant="plain"
            icon="arrow-undo-outline"
            label={t('common.undo')}
            disabled={!canUndo}
            onPress={undoEdit}
          />
          <IconButton
            variant="plain"
            icon="arrow-redo-outline"
            label={t('common.redo')}
            disabled={!canRedo}
            onPress={redoEdit}
          />
        </View>
        <Button
          size="small"
          label={t('common.save')}
          disabled={isSaving}
          onPress={() => onSave()}
        />
      </StackHeader>
      {hasDraftFailed && (
        <Banner
          tone="error"
          icon="alert-circle"
          message={t('editor.draft.writeFailed')}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  history: { flexDirection: 'row' },
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});

import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';
import { validateDraft } from '../../domain/editor/songDraft';
import { findDuplicateSong } from '../../domain/song/duplicateSongs';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { joinDetails } from '../../lib/formatting';
import { hasUnsavedChanges } from './editorStore';

/** Returns `[saveSong, isSaving]`. */
export function useSongSave({ session, closeEditor, onInvalidField }) {
  const { t } = useTranslation();
  const { library } = useStores();
  const { requestConfirmation, showToast } = useOverlays();
  const { store, songId, isNew, baseVersion, damagedSections } = session;

  function showErrors(invalidFields) {
    if (invalidFields.includes('sections')) {
      showToast({ tone: 'error', message: t('errors.tooLarge') });
      return;
    }
    store.setState({ invalidFields, isDetailsExpanded: true });
    onInvalidField();
  }

  function confirmDuplicate({ title, artist }) {
    const savedFields = store.getState().savedDraft.fields;
    const isRenamed = title !== savedFields.title || (artist ?? '') !== savedFields.artist;
    const duplicate =
      isRenamed && findDuplicateSong({ id: songId, title, artist }, library.getState().songs);
    if (!duplicate) return true;
    return requestConfirmation({
      title: t('editor.duplicate.title'),
      message: t('editor.duplicate.message', {
        song: joinDetails([duplicate.title, duplicate.artist]),
      }),
      confirmLabel: t('editor.duplicate.confirm'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
    });
  }

  function confirmOverwrite() {
    return requestConfirmation({
      title: t('editor.damaged.title'),
      message: t('editor.damaged.message'),
      confirmLabel: t('editor.damaged.confirm'),
      isDestructive: true,
    });
  }

  return useAsyncAction(async () => {
    const draft = store.getState().getDraft();
    const { content, invalidFields } = validateDraft(draft);
    if (!content) {
      showErrors(invalidFields);
      return;
    }
    if (!(await confirmDuplicate(content))) return;
    if (damagedSections !== null) {
      if (draft.sections.length === 0) content.sections = damagedSections;
      else if (!(await confirmOverwrite())) return;
    }
    if (hasUnsavedChanges(store.getState())) {
      const edit = { collectionName: 'songs', id: songId, content, baseVersion };
      await library.getState().saveDocuments([edit]);
    }
    await closeEditor(isNew ? StackActions.replace('Song', { songId }) : StackActions.pop());
  });
}

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../../../functions/shared/limits';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ScrollContent } from '../../../components/ScrollContent';
import { SplitView } from '../../../components/SplitView';
import { StackHeader } from '../../../components/StackHeader';
import { SPACING } from '../../../constants/theme';
import { useForm } from '../../../hooks/useForm';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { formatSongSummary } from '../../../lib/formatting';
import { useRunningOrder } from '../useRunningOrder';
import { AddItemsBar } from './AddItemsBar';
import { DetailsForm } from './DetailsForm';
import { EditableList } from './EditableList';
import { detailsSchema } from './setlistForm';
import { useItemEditor } from './useItemEditor';
import { useSaveSetlist } from './useSaveSetlist';

/** Edits `initialState`, the result of `createInitialState`, and calls `onSaved` after a save. */
export function SetlistEditor({ initialState, isNew, warning, onSaved }) {
  const { id, baseVersion, details: initialDetails, items: initialItems } = initialState;
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const listRef = useRef(null);
  const saveSetlist = useSaveSetlist();
  const [isFormExpanded, setIsFormExpanded] = useState(isNew || isTablet);
  const { items, canUndo, actions } = useItemEditor(initialItems);
  const runningOrder = useRunningOrder(items);

  const form = useForm({
    initialValues: initialDetails,
    schema: detailsSchema,
    errorMessages: {
      name: t('common.requiredLength', { maxLength: MAX_TITLE_LENGTH }),
      venue: t('common.maxLength', { maxLength: MAX_TITLE_LENGTH }),
      notes: t('common.maxLength', { maxLength: MAX_NOTES_LENGTH }),
    },
    onSubmit: submitSetlist,
  });
  const hasChanges =
    JSON.stringify([form.values, items]) !== JSON.stringify([initialDetails, initialItems]);
  const disableGuard = useUnsavedChangesGuard(hasChanges);

  async function submitSetlist(details) {
    // A save without changes would still conflict with a bandmate's edit.
    if (isNew || hasChanges) await saveSetlist({ id, baseVersion, content: { ...details, items } });
    disableGuard();
    onSaved();
  }

  function handleSave() {
    const hasFieldError = !detailsSchema.safeParse(form.values).success;
    if (hasFieldError) listRef.current.scrollToOffset({ offset: 0 });
    form.submitForm();
  }

  const detailsForm = (
    <DetailsForm form={form} isExpanded={isFormExpanded} onExpand={() => setIsFormExpanded(true)} />
  );
  const itemsPane = (
    <>
      <EditableList
        listRef={listRef}
        entries={runningOrder.entries}
        actions={actions}
        header={isTablet ? null : detailsForm}
      />
      <AddItemsBar actions={actions} />
    </>
  );
  const errorMessage = form.submitError ?? warning;

  return (
    <>
      <StackHeader
        title={isNew ? t('setlists.newSetlist') : t('setlists.editSetlist')}
        subtitle={formatSongSummary(runningOrder, t)}
      >
        <IconButton
          icon="arrow-undo-outline"
          label={t('common.undo')}
          disabled={!canUndo}
          onPress={actions.undoEdit}
        />
        <Button
          size="small"
          label={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={handleSave}
        />
      </StackHeader>
      {errorMessage && <Banner tone="error" message={errorMessage} style={styles.banner} />}
      {isTablet ? (
        <SplitView detail={itemsPane}>
          <ScrollContent contentStyle={styles.formPane}>{detailsForm}</ScrollContent>
        </SplitView>
      ) : (
        itemsPane
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  formPane: { paddingTop: 14 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { useServices } from '../../../contexts/ServicesContext';
import { addSection, isSectionEmpty } from '../../../domain/editor/sectionEdits';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOverlays } from '../../../hooks/useOverlays';
import { useDraft } from '../editorStore';
import { PasteSheet } from '../paste/PasteSheet';
import { SectionSheet } from './SectionSheet';
import { useSectionActions } from './useSectionActions';

/** The bar with Paste and Add section. */
export function ChartActions({ store }) {
  const { t } = useTranslation();
  const { clipboard, createId } = useServices();
  const { openSheet } = useOverlays();
  const { editLyrics } = useSectionActions(store);
  const hasSections = useDraft(store, (draft) => draft.sections.length > 0);
  const { getDraft, editDraft, editSections, revealSection } = store.getState();

  const [pasteChart] = useAsyncAction(async () => {
    // For a clipboard that cannot be read, the sheet asks for the text instead.
    const clipboardText = await clipboard.readText().catch(() => '');
    const draft = getDraft();
    const pastedDraft = await openSheet(PasteSheet, { clipboardText, draft });
    if (!pastedDraft) return;
    editDraft(() => pastedDraft);
    const firstSection = pastedDraft.sections.find((section) => !draft.sections.includes(section));
    if (firstSection) revealSection(firstSection.id);
  });

  const [createSection] = useAsyncAction(async () => {
    const verseCount = getDraft().sections.filter(({ type }) => type === 'verse').length;
    const label = `${t('chart.sectionTypes.verse')} ${verseCount + 1}`;
    const section = { type: 'verse', label, repeat: 1 };
    const properties = await openSheet(SectionSheet, { section, isNew: true });
    if (!properties) return;
    const id = createId();
    editSections((sections) => addSection(sections, { id, ...properties }));
    revealSection(id);
    if (isSectionEmpty(getDraft().sections, id)) editLyrics(id);
  });

  return (
    <BottomBar>
      <Button
        variant={hasSections ? 'secondary' : 'primary'}
        icon="clipboard-outline"
        label={t('editor.paste.action')}
        style={styles.button}
        onPress={() => pasteChart()}
      />
      <Button
        variant="secondary"
        icon="add"
        label={t('editor.section.add')}
        style={styles.button}
        onPress={() => createSection()}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});

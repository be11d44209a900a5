import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import {
  duplicateSection,
  findSection,
  insertChordLine,
  moveSection,
  removeSection,
  updateSection,
} from '../../../domain/editor/sectionEdits';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOverlays } from '../../../hooks/useOverlays';
import { LyricsSheet } from './LyricsSheet';
import { SectionSheet } from './SectionSheet';

/** Returns the actions of a section card, each a function of the section's id. */
export function useSectionActions(store) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { openSheet, openMenu } = useOverlays();
  const { getDraft, editSections } = store.getState();
  const getSection = (sectionId) => findSection(getDraft().sections, sectionId);

  const [editProperties] = useAsyncAction(async (sectionId) => {
    const properties = await openSheet(SectionSheet, { section: getSection(sectionId) });
    if (properties) editSections((sections) => updateSection(sections, sectionId, properties));
  });

  function editLyrics(sectionId) {
    openSheet(LyricsSheet, { store, section: getSection(sectionId) });
  }

  function addChordLine(sectionId) {
    const lineIndex = getSection(sectionId).lines.length;
    editSections((sections) => insertChordLine(sections, { sectionId, lineIndex }));
  }

  function openSectionMenu(sectionId, title) {
    const sectionIds = getDraft().sections.map(({ id }) => id);
    const items = [
      {
        label: t('editor.section.edit'),
        icon: 'options-outline',
        onPress: () => editProperties(sectionId),
      },
      {
        label: t('editor.section.moveUp'),
        icon: 'arrow-up-outline',
        disabled: sectionIds[0] === sectionId,
        onPress: () => editSections((sections) => moveSection(sections, sectionId, -1)),
      },
      {
        label: t('editor.section.moveDown'),
        icon: 'arrow-down-outline',
        disabled: sectionIds.at(-1) === sectionId,
        onPress: () => editSections((sections) => moveSection(sections, sectionId, 1)),
      },
      {
        label: t('editor.section.duplicate'),
        icon: 'copy-outline',
        onPress: () =>
          editSections((sections) => duplicateSection(sections, sectionId, createId())),
      },
      {
        label: t('editor.section.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => editSections((sections) => removeSection(sections, sectionId)),
      },
    ];
    openMenu({ title, items });
  }

  return { editProperties, editLyrics, addChordLine, openSectionMenu };
}

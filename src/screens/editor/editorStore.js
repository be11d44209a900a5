import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { findLine, findSection, replaceLine } from '../../domain/editor/sectionEdits';
import { setField } from '../../domain/editor/songDraft';
import { createHistory, recordEdit, redoEdit, undoEdit } from '../../domain/history/undoHistory';

/** The state of one open Editor. Its sheets render outside the screen, so it is a prop. */
export function createEditorStore({ savedDraft, initialDraft }) {
  return createStore((set, get) => {
    function editDraft(applyEdit, mergeKey) {
      const { history } = get();
      set({ history: recordEdit(history, applyEdit(history.present), mergeKey) });
    }

    function editSections(applyEdit, mergeKey) {
      editDraft((draft) => {
        const sections = applyEdit(draft.sections);
        return sections === draft.sections ? draft : { ...draft, sections };
      }, mergeKey);
    }

    function editLine(address, applyEdit) {
      editSections((sections) =>
        replaceLine(sections, address, applyEdit(findLine(sections, address))),
      );
    }

    return {
      savedDraft,
      history: createHistory(initialDraft),
      /** The picker's `{ sectionId, lineIndex, offset, chordIndex }`, null while it is closed. */
      selection: null,
      /** The names of the content fields that the last save refused. */
      invalidFields: [],
      isDetailsExpanded: savedDraft.fields.title === '',
      revealedSectionId: null,
      revealSection: (revealedSectionId) => set({ revealedSectionId, isDetailsExpanded: false }),
      getDraft: () => get().history.present,
      editDraft,
      editSections,
      editLine,
      editField: (name, value) => editDraft((draft) => setField(draft, name, value), name),
      undoEdit: () => set({ history: undoEdit(get().history) }),
      redoEdit: () => set({ history: redoEdit(get().history) }),
    };
  });
}

export function hasUnsavedChanges({ history: { present }, savedDraft }) {
  return present.sections !== savedDraft.sections || !shallow(present.fields, savedDraft.fields);
}

/** Subscribes to `selectValue(draft)`. */
export function useDraft(store, selectValue) {
  return useStore(store, (state) => selectValue(state.history.present));
}

/** Subscribes to `selectValue(section)` for the draft's section `sectionId`. */
export function useSection(store, sectionId, selectValue) {
  return useDraft(store, ({ sections }) => selectValue(findSection(sections, sectionId)));
}

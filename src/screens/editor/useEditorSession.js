import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useLibraryStore, useStores } from '../../contexts/StoresContext';
import { createDraft, EMPTY_DRAFT, parseStoredDraft } from '../../domain/editor/songDraft';
import { parseSections } from '../../domain/song/songSchema';
import { createEditorStore } from './editorStore';

function createEditorSession({ song, storedDraft, draftKey, createId }) {
  const savedDraft = song ? createDraft(song) : EMPTY_DRAFT;
  return {
    songId: song?.id ?? createId(),
    isNew: !song,
    isRestored: storedDraft !== null,
    draftKey,
    baseVersion: storedDraft?.baseVersion ?? song?.version ?? 0,
    /** The stored `sections` string if it cannot be parsed, and otherwise null. */
    damagedSections: song && !parseSections(song.sections) ? song.sections : null,
    store: createEditorStore({ savedDraft, initialDraft: storedDraft?.draft ?? savedDraft }),
  };
}

/**
 * Opens the song `songId`, or a new song, with its stored draft if there is one. `session` is null
 * while loading and while `isMissing`; an open session outlives the deletion of its song.
 * `discardDraft` starts a new session from the saved song.
 */
export function useEditorSession(songId) {
  const { drafts, library } = useStores();
  const { createId } = useServices();
  const isLoaded = useLibraryStore((state) => state.isLoaded);
  const isEditable = useLibraryStore(
    (state) => !songId || state.songsById[songId]?.deletedAt === null,
  );
  const [session, setSession] = useState(null);
  const needsSession = isLoaded && session === null;
  const draftKey = `songs/${songId ?? 'new'}`;

  useEffect(() => {
    if (!needsSession || !isEditable) return undefined;
    let isCurrent = true;
    drafts.readDraft(draftKey).then((storedValue) => {
      if (!isCurrent) return;
      const song = library.getState().songsById[songId];
      const storedDraft = parseStoredDraft(storedValue);
      setSession(createEditorSession({ song, storedDraft, draftKey, createId }));
    });
    return () => {
      isCurrent = false;
    };
  }, [createId, draftKey, drafts, isEditable, library, needsSession, songId]);

  async function discardDraft() {
    await drafts.removeDraft(draftKey);
    setSession(null);
  }

  return { session, isMissing: needsSession && !isEditable, discardDraft };
}

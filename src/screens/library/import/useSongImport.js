import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useStores } from '../../../contexts/StoresContext';
import { planImport } from '../../../domain/transfer/planImport';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { splitIntoChunks } from '../../../lib/sync/splitIntoChunks';

/** Songs saved per step of the progress bar. */
const SAVE_CHUNK_SIZE = 100;

/**
 * Runs an import. `state.step` is "idle"; "reading", "converting" or "saving" (with `doneCount` and
 * `totalCount`); "preview"; or "done" (with `songCount`). From the preview on, `plan` is
 * `{ entries, getNewSongId }`.
 */
export function useSongImport() {
  const { filePicker, createId } = useServices();
  const { library } = useStores();
  const [state, setState] = useState({ step: 'idle' });
  const [plan, setPlan] = useState(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function reportProgress(progress) {
    if (!isMountedRef.current) throw new Error('planImport is cancelled: the screen unmounted');
    setState(progress);
  }

  async function readPickedFiles() {
    const files = await filePicker.pickFiles();
    if (files.length === 0) return;

    setState({ step: 'reading', doneCount: 0, totalCount: files.length });
    const entries = await planImport(files, library.getState().songs, reportProgress);
    // Ids are fixed with the plan, so that a retry after a failed save creates no copies.
    const songIds = new Map(entries.map((entry) => [entry.id, createId()]));
    setPlan({ entries, getNewSongId: (entryId) => songIds.get(entryId) });
    setState({ step: 'preview' });
  }

  async function saveImportedSongs(songs) {
    const documents = songs.map((song) => ({ collectionName: 'songs', ...song }));
    for (const [index, chunk] of splitIntoChunks(documents, SAVE_CHUNK_SIZE).entries()) {
      setState({ step: 'saving', doneCount: index * SAVE_CHUNK_SIZE, totalCount: songs.length });
      await library.getState().saveDocuments(chunk);
    }
    setState({ step: 'done', songCount: songs.length });
  }

  const [pickFiles] = useAsyncAction(readPickedFiles, {
    onError: (errorMessage) => setState({ step: 'idle', errorMessage }),
  });
  const [saveSongs] = useAsyncAction(saveImportedSongs, {
    onError: (errorMessage) => setState({ step: 'preview', errorMessage }),
  });
  return { state, plan, pickFiles, saveSongs };
}

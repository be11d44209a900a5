import { useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useStores } from '../../../contexts/StoresContext';
import { planImport } from '../../../domain/transfer/planImport';
import { checkImportSize } from '../../../domain/transfer/unpackFiles';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { splitIntoChunks } from '../../../lib/sync/splitIntoChunks';

/** Files read, or songs saved, per step of the progress bar. */
const CHUNK_SIZE = 100;

/**
 * Runs an import. `state.step` is "idle", "reading" or "saving" (with `fraction`), "preview", or
 * "done" (with `songCount`). From the preview on, `plan` is `{ entries, getNewSongId }`.
 */
export function useSongImport() {
  const { filePicker, createId } = useServices();
  const { library } = useStores();
  const [state, setState] = useState({ step: 'idle' });
  const [plan, setPlan] = useState(null);

  async function processChunks(step, items, processChunk) {
    const chunks = splitIntoChunks(items, CHUNK_SIZE);
    for (const [index, chunk] of chunks.entries()) {
      setState({ step, fraction: index / chunks.length });
      await processChunk(chunk);
    }
  }

  async function readPickedFiles() {
    const pickedFiles = await filePicker.pickFiles();
    if (pickedFiles.length === 0) return;
    checkImportSize(pickedFiles);

    const files = [];
    const readFile = async ({ name, readBytes }) => ({ name, bytes: await readBytes() });
    await processChunks('reading', pickedFiles, async (chunk) => {
      files.push(...(await Promise.all(chunk.map(readFile))));
    });
    const entries = planImport(files, library.getState().songs);
    // Ids are fixed with the plan, so that a retry after a failed save creates no copies.
    const songIds = new Map(entries.map((entry) => [entry.id, createId()]));
    setPlan({ entries, getNewSongId: (entryId) => songIds.get(entryId) });
    setState({ step: 'preview' });
  }

  async function saveImportedSongs(songs) {
    const documents = songs.map((song) => ({ collectionName: 'songs', ...song }));
    await processChunks('saving', documents, library.getState().saveDocuments);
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

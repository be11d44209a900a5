import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { useServices } from '../../../contexts/ServicesContext';
import { useStores } from '../../../contexts/StoresContext';
import { createHistory } from '../../../domain/history/undoHistory';
import { useOverlays } from '../../../hooks/useOverlays';
import { createItemActions } from './itemActions';

/** Returns `{ items, canUndo, actions }` for an edit of `initialItems`. */
export function useItemEditor(initialItems) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const libraryStore = useStores().library;
  const overlays = useOverlays();
  const [historyStore] = useState(() => createStore(() => createHistory(initialItems)));
  const { present, past } = useStore(historyStore);
  const actions = useMemo(
    () => createItemActions({ historyStore, libraryStore, overlays, createId, t }),
    [historyStore, libraryStore, overlays, createId, t],
  );
  return { items: present, canUndo: past.length > 0, actions };
}

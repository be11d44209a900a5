import {
  MAX_ITEM_NOTE_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_SETLIST_ITEM_COUNT,
} from '../../../../functions/shared/limits';
import { KeyPickerSheet } from '../../../components/KeyPickerSheet';
import { SongPickerSheet } from '../../../components/songs/SongPickerSheet';
import { isMinorKey } from '../../../domain/chords/keys';
import { recordEdit, undoEdit } from '../../../domain/history/undoHistory';
import {
  getFirstItemId,
  mergeSet,
  moveEntry,
  updateEntry,
} from '../../../domain/setlist/editEntries';
import {
  createSetItem,
  insertItemsAtSetEnd,
  insertItemsBefore,
  removeItem,
  splitSet,
} from '../../../domain/setlist/editItems';
import { resolveSetlist } from '../../../domain/setlist/resolveSetlist';
import { formatSetName } from '../../../lib/formatting';
import { BreakLengthSheet } from './BreakLengthSheet';

/**
 * Returns the editor's commands, each one undo step of `historyStore`. They read the stores when
 * called, so they keep their identity and an edit re-renders only the rows that it changes.
 */
export function createItemActions({ historyStore, libraryStore, overlays, createId, t }) {
  const getItems = () => historyStore.getState().present;
  const getEntries = () => resolveSetlist(getItems(), libraryStore.getState().songsById).entries;
  const createItem = (kind, fields) => createSetItem({ id: createId(), kind, ...fields });

  function showLimitError() {
    const message = t('setlists.edit.full', { maxCount: MAX_SETLIST_ITEM_COUNT });
    overlays.showToast({ tone: 'error', message });
  }

  function setItems(items) {
    if (items.length > MAX_SETLIST_ITEM_COUNT) showLimitError();
    else historyStore.setState((history) => recordEdit(history, items));
  }

  function appendItems(newItems) {
    setItems([...getItems(), ...newItems]);
  }

  function setFields(entry, fields) {
    setItems(updateEntry(getItems(), entry, fields, createId()));
  }

  /** Resolves with the new song items, or with undefined if none are picked. */
  async function pickSongItems(title, reservedItemCount = 0) {
    const maxCount = MAX_SETLIST_ITEM_COUNT - getItems().length - reservedItemCount;
    if (maxCount < 1) return showLimitError();
    const listedSongIds = getItems().map((item) => item.songId);
    const songIds = await overlays.openSheet(SongPickerSheet, { title, maxCount, listedSongIds });
    return songIds?.map((songId) => createItem('song', { songId }));
  }

  async function pickBreakItem() {
    const breakMin = await overlays.openSheet(BreakLengthSheet, {});
    return breakMin && createItem('break', { breakMin });
  }

  async function editText(entry, fieldName, sheetProps) {
    const initialText = entry.item?.[fieldName] ?? '';
    const text = await overlays.requestText({ initialText, ...sheetProps });
    if (text !== undefined && text !== initialText) setFields(entry, { [fieldName]: text || null });
  }

  return {
    getEntries,
    undoEdit: () => historyStore.setState(undoEdit),
    moveEntry: (entry, offset) => setItems(moveEntry(getItems(), getEntries(), entry.id, offset)),
    removeEntry: (entry) => setItems(removeItem(getItems(), entry.id)),
    toggleSegue: (entry) => setFields(entry, { hasSegue: !entry.item.hasSegue }),
    splitSet: (entry) => setItems(splitSet(getItems(), entry.id, createItem('set'))),
    mergeSet: (set) => setItems(mergeSet(getItems(), getEntries(), set.id)),
    appendSet: () => appendItems([createItem('set')]),

    async appendSongs() {
      const lastKind = getItems().at(-1)?.kind;
      const headingItems = lastKind === 'set' || lastKind === 'song' ? [] : [createItem('set')];
      const songItems = await pickSongItems(t('setlists.addSongs'), headingItems.length);
      if (songItems) appendItems([...headingItems, ...songItems]);
    },

    async addSongsToSet(set) {
      const title = t('setlists.edit.addSongsTo', { name: formatSetName(set, t) });
      const songItems = await pickSongItems(title);
      if (songItems) setItems(insertItemsAtSetEnd(getItems(), getFirstItemId(set), songItems));
    },

    async appendBreak() {
      const breakItem = await pickBreakItem();
      if (breakItem) appendItems([breakItem]);
    },

    /** A break before a song also starts a new set. */
    async addBreakBefore(entry) {
      const breakItem = await pickBreakItem();
      if (!breakItem) return;
      const newItems = entry.kind === 'song' ? [breakItem, createItem('set')] : [breakItem];
      setItems(insertItemsBefore(getItems(), getFirstItemId(entry), newItems));
    },

    async editBreakLength(entry) {
      const initialBreakMin = entry.item.breakMin;
      const breakMin = await overlays.openSheet(BreakLengthSheet, { initialBreakMin });
      if (breakMin) setFields(entry, { breakMin });
    },

    async editKey(entry) {
      const { song, item } = entry;
      const key = await overlays.openSheet(KeyPickerSheet, {
        title: t('setlists.edit.key'),
        subtitle: song.title,
        selectedKey: entry.key,
        // Transposing cannot change a song's mode.
        modes: [isMinorKey(song.key) ? 'minor' : 'major'],
        clearLabel: item.key && t('setlists.edit.resetKey', { songKey: song.key }),
      });
      if (key !== undefined) setFields(entry, { key: key === song.key ? null : key });
    },

    editNote: (entry, subtitle) =>
      editText(entry, 'note', {
        title: t('setlists.edit.note'),
        subtitle,
        maxLength: MAX_ITEM_NOTE_LENGTH,
        multiline: true,
      }),

    renameSet: (set) =>
      editText(set, 'title', {
        title: t('setlists.edit.renameSet'),
        placeholder: t('setlists.setName', { number: set.setNumber }),
        maxLength: MAX_LABEL_LENGTH,
      }),
  };
}

import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { SPACING } from '../../../constants/theme';
import { EditableEntry } from './EditableEntry';

/** In screen heights. Every mounted row re-renders when an insertion shifts its index. */
const WINDOW_SIZE = 3;
const INITIAL_ROW_COUNT = 14;

const getEntryId = (entry) => entry.id;

/** The draggable `entries` below `header`. It scrolls to the entries that an edit appends. */
export function EditableList({ listRef, entries, actions, header }) {
  const measuredEntriesRef = useRef(entries);
  // The list's left margin stays free for the back swipe of iOS.
  const [panGesture] = useState(() => Gesture.Pan().hitSlop({ left: -SPACING.lg }));

  function handleContentSizeChange(width, height) {
    const lastEntryId = entries.at(-1)?.id;
    const isAppended =
      lastEntryId && !measuredEntriesRef.current.some(({ id }) => id === lastEntryId);
    measuredEntriesRef.current = entries;
    if (isAppended) listRef.current.scrollToOffset({ offset: height });
  }

  const renderEntry = useCallback(
    ({ item: entry }) => <EditableEntry entry={entry} actions={actions} />,
    [actions],
  );

  return (
    <ReorderableList
      ref={listRef}
      data={entries}
      keyExtractor={getEntryId}
      renderItem={renderEntry}
      panGesture={panGesture}
      windowSize={WINDOW_SIZE}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      onContentSizeChange={handleContentSizeChange}
      onReorder={({ from, to }) => actions.moveEntry(entries[from], to - from)}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});

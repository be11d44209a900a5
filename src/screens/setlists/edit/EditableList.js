import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { SPACING } from '../../../constants/theme';
import { EditableEntry } from './EditableEntry';
import { useDragWindow } from './useDragWindow';
import { useScrollToAppended } from './useScrollToAppended';

const INITIAL_ROW_COUNT = 14;

const getEntryId = (entry) => entry.id;

/** The draggable `entries` below `header`. */
export function EditableList({ listRef, entries, actions, header }) {
  const scrollProps = useScrollToAppended(listRef, entries);
  const { windowProps, resetWindow } = useDragWindow();
  // The list's left margin stays free for the back swipe of iOS.
  const [panGesture] = useState(() => Gesture.Pan().hitSlop({ left: -SPACING.lg }));

  function handleReorder({ from, to }) {
    actions.moveEntry(entries[from], to - from);
    resetWindow();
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
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      onReorder={handleReorder}
      {...scrollProps}
      {...windowProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});

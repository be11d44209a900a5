import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { FIXED_SCROLL_OFFSET } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useDraft } from '../editorStore';
import { useChordPicker } from '../picker/useChordPicker';
import { ChartHint } from './ChartHint';
import { createEditorMetrics } from './editorMetrics';
import { LineRow } from './LineRow';
import { SectionFooter } from './SectionFooter';
import { SectionHeading } from './SectionHeading';
import { useSectionReveal } from './useSectionReveal';

/** Each line is an item of its own, so that a long section is virtualized too. */
function listSectionItems(sectionId, lineCount) {
  return [
    { key: `${sectionId}/heading`, kind: 'heading', sectionId },
    ...Array.from({ length: lineCount }, (_, lineIndex) => ({
      key: `${sectionId}/${lineIndex}`,
      kind: 'line',
      sectionId,
      lineIndex,
    })),
    { key: `${sectionId}/footer`, kind: 'footer', sectionId },
  ];
}

/** Each row reads its own content from `store`, so an edit within a line renders only that row. */
function useItems(store) {
  const sectionIds = useDraft(
    store,
    useShallow(({ sections }) => sections.map(({ id }) => id)),
  );
  const lineCounts = useDraft(
    store,
    useShallow(({ sections }) => sections.map(({ lines }) => lines.length)),
  );
  return useMemo(
    () => sectionIds.flatMap((sectionId, index) => listSectionItems(sectionId, lineCounts[index])),
    [sectionIds, lineCounts],
  );
}

/** The editable chart, between the elements `header` and `footer`. */
export function ChartList({ store, listRef, header, footer }) {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const items = useItems(store);
  const metrics = useMemo(() => createEditorMetrics(fontScale), [fontScale]);
  const { openPicker, coveredHeight } = useChordPicker(store, listRef);
  useSectionReveal(store, listRef);
  const cardWidth = (size?.width ?? windowWidth) - 2 * SPACING.lg;

  function renderItem({ item: { kind, sectionId, lineIndex } }) {
    if (kind === 'heading') return <SectionHeading store={store} sectionId={sectionId} />;
    if (kind === 'footer') return <SectionFooter store={store} sectionId={sectionId} />;
    return (
      <LineRow
        store={store}
        sectionId={sectionId}
        lineIndex={lineIndex}
        cardWidth={cardWidth}
        metrics={metrics}
        onSelect={openPicker}
      />
    );
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        CellRendererComponent={OrderedCell}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={
          // The minimum height lets the last line scroll above the chord picker.
          <View style={[styles.footer, items.length > 0 && { minHeight: coveredHeight }]}>
            <ChartHint hasSections={items.length > 0} />
            {footer}
          </View>
        }
      />
    </View>
  );
}

/** Recycled cells paint in any order, and the drag preview must cover the rows above its own. */
function OrderedCell({ index, style, ...viewProps }) {
  return <View style={[style, { zIndex: index }]} {...viewProps} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.sm },
  footer: { gap: SPACING.xl, paddingVertical: SPACING.lg },
});

import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FIXED_SCROLL_OFFSET } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { expandSectionReferences } from '../../../domain/chart/expandSections';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useDraft } from '../editorStore';
import { useChordPicker } from '../picker/useChordPicker';
import { ChartHint } from './ChartHint';
import { createEditorMetrics } from './editorMetrics';
import { LineRow } from './LineRow';
import { SectionFooter } from './SectionFooter';
import { SectionHeading } from './SectionHeading';
import { useSectionReveal } from './useSectionReveal';

/**
 * Each line is an item of its own, so that a long section is virtualized too. An item's `props`
 * are equal until that part of the section changes.
 */
function listItems(sections) {
  const expandedSections = expandSectionReferences(sections);
  return sections.flatMap(({ id: sectionId, lines, ...properties }, sectionIndex) => [
    { key: `${sectionId}/heading`, kind: 'heading', props: { sectionId, ...properties } },
    ...lines.map((line, lineIndex) => ({
      key: `${sectionId}/${lineIndex}`,
      kind: 'line',
      props: { sectionId, lineIndex, line },
    })),
    {
      key: `${sectionId}/footer`,
      kind: 'footer',
      props: {
        sectionId,
        hasLyrics: lines.some((line) => !line.chordOnly),
        isReference: expandedSections[sectionIndex].lines !== lines,
      },
    },
  ]);
}

/** The editable chart, between the elements `header` and `footer`. */
export function ChartList({ store, listRef, header, footer }) {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const sections = useDraft(store, (draft) => draft.sections);
  const items = useMemo(() => listItems(sections), [sections]);
  const metrics = useMemo(() => createEditorMetrics(fontScale), [fontScale]);
  const { openPicker, coveredHeight } = useChordPicker(store, listRef);
  useSectionReveal(store, listRef);
  const cardWidth = (size?.width ?? windowWidth) - 2 * SPACING.lg;

  function renderItem({ item: { kind, props } }) {
    if (kind === 'heading') return <SectionHeading store={store} {...props} />;
    if (kind === 'footer') return <SectionFooter store={store} {...props} />;
    return (
      <LineRow
        store={store}
        cardWidth={cardWidth}
        metrics={metrics}
        onSelect={openPicker}
        {...props}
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

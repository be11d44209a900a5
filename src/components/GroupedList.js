import { FlashList } from '@shopify/flash-list';
import { GroupedRow } from './RowGroup';

// With FlashList's default, rows that a cleared search or a new sort puts first stay out of view.
const FIXED_SCROLL_OFFSET = { disabled: true };

/** A virtualized list drawn as one card. Each of `items` has an `id`. */
export function GroupedList({ items, renderRow, ...listProps }) {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      {...listProps}
    />
  );
}

import { FlashList } from '@shopify/flash-list';
import { FIXED_SCROLL_OFFSET } from '../constants/lists';
import { GroupedRow } from './RowGroup';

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

/**
 * A value for FlashList's `maintainVisibleContentPosition`. With the default, rows that are
 * inserted above the first visible row, as by a cleared search or a new sort, stay out of view.
 */
export const FIXED_SCROLL_OFFSET = { disabled: true };

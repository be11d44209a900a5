import { BREAK_COSTS, getColumnHeight } from './rows';

/** A column this full may end before a section or line that no column can hold whole. */
const MIN_COLUMN_FILL = 0.5;
/** An emptier column, such as one with only an intro, takes the start of the next section too. */
const MIN_FILL_TO_KEEP_SECTION_WHOLE = 1 / 3;

/** Balancing splits a section only if a column would otherwise exceed this share of the chart. */
const MAX_BALANCED_SHARE = 0.72;
const MIN_ROW_COUNT_TO_SPLIT_SECTION = 14;

/** Returns the index after the last row that fits in a column starting at `startIndex`. */
export function findOverflowIndex(rows, startIndex, height) {
  let usedHeight = rows[startIndex].height;
  for (let index = startIndex + 1; index < rows.length; index += 1) {
    usedHeight += rows[index].marginTop + rows[index].height;
    if (usedHeight > height) return index;
  }
  return rows.length;
}

function findLastBreak(rows, startIndex, endIndex, maxCost) {
  for (let index = endIndex; index > startIndex; index -= 1) {
    if (index === rows.length || rows[index].breakCost <= maxCost) return index;
  }
  return null;
}

function findColumnEnd(rows, startIndex, height) {
  const overflowIndex = findOverflowIndex(rows, startIndex, height);
  if (overflowIndex === rows.length) return overflowIndex;

  for (const maxCost of [BREAK_COSTS.section, BREAK_COSTS.line, BREAK_COSTS.wrappedRow]) {
    const breakIndex = findLastBreak(rows, startIndex, overflowIndex, maxCost);
    if (breakIndex === null) continue;
    const nextOverflowIndex = findOverflowIndex(rows, breakIndex, height);
    const avoidsSplit = findLastBreak(rows, breakIndex, nextOverflowIndex, maxCost) !== null;
    const fill = getColumnHeight(rows.slice(startIndex, breakIndex)) / height;
    const minFillToAvoidSplit =
      maxCost === BREAK_COSTS.section ? MIN_FILL_TO_KEEP_SECTION_WHOLE : 0;
    if (fill >= (avoidsSplit ? minFillToAvoidSplit : MIN_COLUMN_FILL)) return breakIndex;
  }
  return findLastBreak(rows, startIndex, overflowIndex, BREAK_COSTS.relatedRow) ?? overflowIndex;
}

/**
 * Splits `rows` from `layoutChart` into pages, at least one, of up to `columnCount` columns no
 * taller than `height`. A page is `{ columns, anchor }`; see `findPageIndex` for `anchor`.
 */
export function paginateChart({ rows, height, columnCount = 1 }) {
  if (rows.length === 0) return [{ columns: [], anchor: null }];

  const pages = [];
  let startIndex = 0;
  while (startIndex < rows.length) {
    if (startIndex === 0 || pages.at(-1).columns.length === columnCount) {
      const { sectionIndex, blockIndex, blockOffset } = rows[startIndex];
      pages.push({ columns: [], anchor: { sectionIndex, blockIndex, blockOffset } });
    }
    const endIndex = findColumnEnd(rows, startIndex, height);
    pages.at(-1).columns.push(rows.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return pages;
}

function compareAnchors(first, second) {
  return (
    first.sectionIndex - second.sectionIndex ||
    first.blockIndex - second.blockIndex ||
    first.blockOffset - second.blockOffset
  );
}

/**
 * Returns the index of the page that shows `anchor`, which may come from a pagination of the same
 * chart at another size. A null `anchor` is the first page.
 */
export function findPageIndex(pages, anchor) {
  if (anchor === null || pages.length === 1) return 0;
  const pageIndex = pages.findLastIndex((page) => compareAnchors(page.anchor, anchor) <= 0);
  return Math.max(0, pageIndex);
}

/** Returns the break nearest the middle, and the share of the height that its taller side has. */
function findMiddleBreak(rows, maxCost) {
  const totalHeight = getColumnHeight(rows);
  let bestBreak = { index: rows.length, share: 1 };
  let heightAbove = rows[0].height;
  for (let index = 1; index < rows.length; index += 1) {
    const share = Math.max(heightAbove, totalHeight - heightAbove) / totalHeight;
    if (rows[index].breakCost <= maxCost && share <= bestBreak.share) bestBreak = { index, share };
    heightAbove += rows[index].marginTop + rows[index].height;
  }
  return bestBreak;
}

/** Splits `rows` into up to two columns of similar height, between sections where it can. */
export function balanceColumns(rows) {
  if (rows.length === 0) return [];
  const sectionBreak = findMiddleBreak(rows, BREAK_COSTS.section);
  const splitsSection =
    sectionBreak.share > MAX_BALANCED_SHARE && rows.length >= MIN_ROW_COUNT_TO_SPLIT_SECTION;
  const { index } = splitsSection ? findMiddleBreak(rows, BREAK_COSTS.line) : sectionBreak;
  return index === rows.length ? [rows] : [rows.slice(0, index), rows.slice(index)];
}

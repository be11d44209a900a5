import { measureText } from '../../domain/layout/measureText';
import { appendSegueMark } from './markup';

/** The sizes that the floor copy's style sheet and its page fitting share. */
export const FLOOR_COPY_METRICS = {
  lineHeight: 1.15,
  rowPaddingEm: 0.08,
  positionWidthEm: 1.3,
  keyWidthEm: 2.6,
  noteSizePt: 13,
};

const MIN_TITLE_SIZE_PT = 24;
const TITLE_SIZES_PT = [44, 40, 36, 32, 28, 26];
/** The set's name above the songs and the break line below them. */
const HEADER_AND_FOOTER_HEIGHT_PT = 64;
/** Heights are estimates and the font differs by platform, so only this share of a page is filled. */
const USABLE_PAGE_FRACTION = 0.93;
/** Wrapping at words leaves the end of each line empty. */
const WRAPPED_LINE_FRACTION = 0.8;

function countLines(text, textStyle, lineWidth) {
  const lineCount = measureText(text ?? '', textStyle) / lineWidth;
  return Math.ceil(lineCount > 1 ? lineCount / WRAPPED_LINE_FRACTION : lineCount);
}

/** Returns the estimated `height` of a page in points, and its `wrappedTitleCount`. */
function measurePage({ songEntries, note }, titleSizePt, pageWidth) {
  const { lineHeight, rowPaddingEm, positionWidthEm, keyWidthEm, noteSizePt } = FLOOR_COPY_METRICS;
  const textWidth = pageWidth - (positionWidthEm + keyWidthEm) * titleSizePt;
  const titleStyle = { font: 'bold', fontSize: titleSizePt };
  const noteStyle = { font: 'regular', fontSize: noteSizePt };
  const measureNote = (text) => countLines(text, noteStyle, textWidth) * noteSizePt * lineHeight;

  let height = HEADER_AND_FOOTER_HEIGHT_PT + measureNote(note);
  let wrappedTitleCount = 0;
  for (const entry of songEntries) {
    const lineCount = countLines(appendSegueMark(entry.song.title, entry), titleStyle, textWidth);
    height += (lineCount * lineHeight + 2 * rowPaddingEm) * titleSizePt;
    height += measureNote(entry.item.note);
    if (lineCount > 1) wrappedTitleCount += 1;
  }
  return { height, wrappedTitleCount };
}

function splitEvenly({ songEntries, item }, pageCount) {
  const getStartIndex = (pageIndex) => Math.ceil((pageIndex * songEntries.length) / pageCount);
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    songEntries: songEntries.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1)),
    note: pageIndex === 0 ? item?.note : null,
  }));
}

/**
 * Returns `{ pages, titleSizePt }` for `set`; a page is `{ songEntries, note }`. The set takes as
 * few pages of `pageSize` as 24 pt titles allow, then the largest size that wraps no further title.
 */
export function paginateSet(set, pageSize) {
  const maxHeight = pageSize.height * USABLE_PAGE_FRACTION;

  function canUseSize(pages, titleSizePt) {
    return pages.every((page) => {
      const { height, wrappedTitleCount } = measurePage(page, titleSizePt, pageSize.width);
      const smallest = measurePage(page, MIN_TITLE_SIZE_PT, pageSize.width);
      return height <= maxHeight && wrappedTitleCount === smallest.wrappedTitleCount;
    });
  }

  let pages = splitEvenly(set, 1);
  while (pages.length < set.songEntries.length && !canUseSize(pages, MIN_TITLE_SIZE_PT)) {
    pages = splitEvenly(set, pages.length + 1);
  }
  const titleSizePt = TITLE_SIZES_PT.find((size) => canUseSize(pages, size)) ?? MIN_TITLE_SIZE_PT;
  return { pages, titleSizePt };
}

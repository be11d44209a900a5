import { createChartMetrics, getColumnWidth } from '../../domain/layout/chartMetrics';
import { layoutChart } from '../../domain/layout/layoutChart';
import { paginateChart } from '../../domain/layout/paginateChart';

/** Between the margins, A4 has this width and Letter this height, so a page fits both papers. */
export const PAGE_WIDTH_PX = 686;
const PAGE_HEIGHT_PX = 945;
/** Under a header that leaves less than this, the columns move to the next sheet of paper. */
const MIN_COLUMN_HEIGHT_PX = 300;

/** In order of preference. */
const PAGE_FORMATS = [
  { columnCount: 1, fontSize: 15 },
  { columnCount: 2, fontSize: 15 },
  { columnCount: 2, fontSize: 14 },
  { columnCount: 2, fontSize: 13 },
];

function paginateRows(rows, columnCount, headerHeights) {
  function paginateBelowHeader(pageRows, headerHeight) {
    const height = Math.max(PAGE_HEIGHT_PX - headerHeight, MIN_COLUMN_HEIGHT_PX);
    return paginateChart({ rows: pageRows, height, columnCount });
  }

  const [firstPage] = paginateBelowHeader(rows, headerHeights.firstPage);
  const remainingRows = rows.slice(firstPage.columns.flat().length);
  if (remainingRows.length === 0) return [firstPage];
  return [firstPage, ...paginateBelowHeader(remainingRows, headerHeights.laterPages)];
}

function compareLayouts(first, second) {
  return first.pages.length - second.pages.length || first.rows.length - second.rows.length;
}

/**
 * Returns the `{ rows, pages, metrics, columnWidth }` of the format that prints `sections` on the
 * fewest pages, and then with the fewest wrapped lines. `headerHeights` is
 * `{ firstPage, laterPages }` in pixels, and `pages` are those of `paginateChart`.
 */
export function layoutChartPages({ sections, role, headerHeights, t }) {
  function layoutFormat({ columnCount, fontSize }) {
    const metrics = createChartMetrics({ fontSize, role });
    const columnWidth = getColumnWidth(PAGE_WIDTH_PX, columnCount);
    const rows = layoutChart({ sections, width: columnWidth, metrics, t });
    return { rows, metrics, columnWidth, pages: paginateRows(rows, columnCount, headerHeights) };
  }

  return PAGE_FORMATS.map(layoutFormat).sort(compareLayouts)[0];
}

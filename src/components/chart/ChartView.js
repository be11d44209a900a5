import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  CHART_FONT_SIZE,
  createChartMetrics,
  getColumnWidth,
} from '../../domain/layout/chartMetrics';
import { layoutChart } from '../../domain/layout/layoutChart';
import { balanceColumns, findOverflowIndex } from '../../domain/layout/paginateChart';
import { ChartPage } from './ChartPage';

/** A column of this width holds a usual lyric line, about 40 characters, without wrapping. */
const MIN_COLUMN_WIDTH_EM = 20;

/**
 * The whole chart of `sections`, from `prepareSections`, for a scrolling parent. It uses two
 * columns where `width` allows unless `isSingleColumn`, and draws nothing until `width` is known.
 */
export function ChartView({
  sections,
  role,
  fontSize = CHART_FONT_SIZE,
  width,
  isSingleColumn = false,
}) {
  const { t } = useTranslation();
  const scaledFontSize = fontSize * useWindowDimensions().fontScale;
  const hasTwoColumns =
    !isSingleColumn && getColumnWidth(width, 2) >= MIN_COLUMN_WIDTH_EM * scaledFontSize;
  const columnWidth = getColumnWidth(width, hasTwoColumns ? 2 : 1);

  const metrics = useMemo(
    () => createChartMetrics({ fontSize: scaledFontSize, role }),
    [scaledFontSize, role],
  );
  const layout = useMemo(() => {
    if (!(columnWidth > 0)) return { columns: [], metrics, columnWidth };
    const rows = layoutChart({ sections, width: columnWidth, metrics, t });
    return { columns: hasTwoColumns ? balanceColumns(rows) : [rows], metrics, columnWidth };
  }, [sections, columnWidth, metrics, hasTwoColumns, t]);
  const columns = useDeferredColumns(layout);

  return <ChartPage columns={columns} metrics={metrics} columnWidth={columnWidth} />;
}

/**
 * Returns the columns of `layout`, whose first screenful updates at once and whose other rows
 * follow in a background render. So a long chart opens and transposes nearly as fast as a short
 * one.
 */
function useDeferredColumns(layout) {
  const { height } = useWindowDimensions();
  const deferredLayout = useDeferredValue(layout, { ...layout, columns: [] });

  return useMemo(() => {
    const isResized =
      deferredLayout.metrics !== layout.metrics ||
      deferredLayout.columnWidth !== layout.columnWidth;
    if (isResized) return layout.columns;
    return layout.columns.map((rows, index) => {
      if (rows.length === 0) return rows;
      const splitIndex = findOverflowIndex(rows, 0, height);
      const deferredRows = deferredLayout.columns[index] ?? [];
      return [...rows.slice(0, splitIndex), ...deferredRows.slice(splitIndex, rows.length)];
    });
  }, [layout, deferredLayout, height]);
}

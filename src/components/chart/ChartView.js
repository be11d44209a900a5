import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  CHART_FONT_SIZE,
  createChartMetrics,
  getColumnWidth,
} from '../../domain/layout/chartMetrics';
import { layoutChart } from '../../domain/layout/layoutChart';
import { balanceColumns } from '../../domain/layout/paginateChart';
import { ChartPage } from './ChartPage';

/** A column of this width holds a usual lyric line, about 40 characters, without wrapping. */
const MIN_COLUMN_WIDTH_EM = 20;

/**
 * The whole chart of `sections`, from `prepareSections`, for a scrolling parent. It uses two columns
 * where `width` allows unless `isSingleColumn`, and draws nothing until `width` is known.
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
  const columns = useMemo(() => {
    if (!(columnWidth > 0)) return [];
    const rows = layoutChart({ sections, width: columnWidth, metrics, t });
    return hasTwoColumns ? balanceColumns(rows) : [rows];
  }, [sections, columnWidth, metrics, hasTwoColumns, t]);

  return <ChartPage columns={columns} metrics={metrics} columnWidth={columnWidth} />;
}

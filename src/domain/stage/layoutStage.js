import { CHART_FONT_SIZE, createChartMetrics, getColumnWidth } from '../layout/chartMetrics';
import { layoutChart } from '../layout/layoutChart';
import { paginateChart } from '../layout/paginateChart';

/**
 * Returns the `{ pages, metrics, columnWidth }` of `sections` on pages of `size` at the font scale
 * `scale`. The text `notes`, which can be empty, comes first and is paginated with the chart.
 */
export function layoutStage({ sections, notes, role, scale, size, columnCount, t }) {
  const metrics = createChartMetrics({ fontSize: CHART_FONT_SIZE * scale, role, isStage: true });
  const columnWidth = getColumnWidth(size.width, columnCount);
  const notesSection = { type: 'other', label: '', repeat: 1, lines: [], note: notes };
  const rows = layoutChart({
    sections: [notesSection, ...sections],
    width: columnWidth,
    metrics,
    t,
  });
  return { pages: paginateChart({ rows, height: size.height, columnCount }), metrics, columnWidth };
}

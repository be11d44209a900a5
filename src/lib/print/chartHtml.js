import { joinDetails } from '../formatting';
import { CHART_COLUMN_CSS, renderChartColumn } from './chartColumnHtml';
import { CHART_HEADER_CSS, createChartHeader, formatChartDetails } from './chartHeaderHtml';
import { layoutChartPages } from './chartPages';

/**
 * Text wraps by Inter's widths; Helvetica, Arial and Roboto are narrower, so every row fits. Pages
 * and columns are explicit boxes, because WebKit ignores CSS columns when it prints.
 */
export const CHART_CSS = `${CHART_HEADER_CSS}${CHART_COLUMN_CSS}
.chart-page { font-family: Helvetica, Arial, Roboto, sans-serif; }
.chart-page + .chart-page { break-before: page; }
.chart-columns { display: flex; justify-content: space-between; break-inside: avoid; }
`;

/**
 * Returns the pages of `song`, styled by CHART_CSS. `sections` is the result of `prepareSections`
 * for the same `display` and `role`. The optional texts `context` and `cue` precede the title.
 */
export function renderChartHtml({ song, sections, display, role, context, cue, t }) {
  const { title, notes } = song;
  const details = formatChartDetails({ song, display, role, t });

  function createPageHeader(pageIndex) {
    if (pageIndex === 0) return createChartHeader({ context, cue, title, details, notes });
    const pageLabel = t('setlists.print.page', { number: pageIndex + 1 });
    return createChartHeader({ context: joinDetails([title, pageLabel]) });
  }

  const headerHeights = {
    firstPage: createPageHeader(0).height,
    laterPages: createPageHeader(1).height,
  };
  const layout = layoutChartPages({ sections, role, headerHeights, t });

  function renderPage({ columns }, pageIndex) {
    return `<article class="chart-page chart-${role}">
      ${createPageHeader(pageIndex).html}
      <div class="chart-columns">${columns.map((rows) => renderChartColumn(rows, layout)).join('')}</div>
    </article>`;
  }

  return layout.pages.map(renderPage).join('');
}

import { CHART_CSS } from './chartHtml';
import { renderChartPackHtml } from './chartPackHtml';
import { FLOOR_COPY_CSS, renderFloorCopyHtml } from './floorCopyHtml';
import { OVERVIEW_CSS, renderOverviewHtml } from './overviewHtml';
import { createPrintDocument } from './printDocument';

const LAYOUTS = {
  overview: { css: OVERVIEW_CSS, renderHtml: renderOverviewHtml },
  floorCopy: { css: FLOOR_COPY_CSS, renderHtml: renderFloorCopyHtml },
  chartPack: { css: CHART_CSS, renderHtml: renderChartPackHtml },
};

/**
 * Returns the print document of a setlist in `layout`: "overview", "floorCopy" or "chartPack".
 * `options` is `{ setlist, runningOrder, language, regionCode, t }`; a chart pack also reads
 * `role`, `spelling` and `songPreferencesById`.
 */
export function createSetlistDocument(layout, options) {
  const { setlist, language, regionCode } = options;
  const { css, renderHtml } = LAYOUTS[layout];
  const bodyHtml = renderHtml(options);
  return createPrintDocument({ title: setlist.name, bodyHtml, css, language, regionCode });
}

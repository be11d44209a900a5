import { prepareSections, resolveChartDisplay } from '../../domain/layout/chartDisplay';
import { createChartMetrics } from '../../domain/layout/chartMetrics';
import { layoutChart } from '../../domain/layout/layoutChart';
import { parseSections } from '../../domain/song/songSchema';
import { formatSetName, joinDetails } from '../formatting';
import { CHART_CSS, FONT_SIZE_PX, renderChartHtml } from './chartHtml';
import { renderText } from './markup';

/** Two of these and their gap fit between the margins of A4, the narrower paper. */
const COLUMN_WIDTH_PX = 335;
const COLUMN_SCALES = [1, 0.94, 0.88];

export const CHART_PACK_CSS = `${CHART_CSS}
.page + .page { break-before: page; }
.context, .cue { margin: 0 0 8pt; overflow-wrap: anywhere; }
.context { padding-bottom: 3pt; border-bottom: 0.5pt solid; font-size: 9pt; }
.cue { padding: 4pt 8pt; border: 1pt solid; font-weight: bold; white-space: pre-wrap; }
.two-columns .chart { column-count: 2; column-gap: 16px; column-fill: auto; }
.two-columns .chart-header { column-span: all; }
.two-columns .chart-section { zoom: var(--scale); }
.two-columns .chart-header + .chart-section { margin-top: 0 !important; }
`;

/** Returns the largest scale at which no line wraps in a column, or undefined if there is none. */
function findColumnScale(sections, role, t) {
  const metrics = createChartMetrics({ fontSize: FONT_SIZE_PX, role });
  const countRows = (width) => layoutChart({ sections, width, metrics, t }).length;
  const unwrappedRowCount = countRows(Number.MAX_SAFE_INTEGER);
  return COLUMN_SCALES.find((scale) => countRows(COLUMN_WIDTH_PX / scale) === unwrappedRowCount);
}

/** Two columns keep most songs on one page. A chart with long lines keeps the full width. */
function renderChart(chart) {
  const html = renderChartHtml(chart);
  const scale = findColumnScale(chart.sections, chart.role, chart.t);
  return scale ? `<div class="two-columns" style="--scale:${scale}">${html}</div>` : html;
}

function renderSongPage(entry, { setlist, runningOrder, role, spelling, songPreferencesById, t }) {
  const { song, item } = entry;
  const set = runningOrder.sets[entry.setNumber - 1];
  const songPreferences = songPreferencesById[song.id];
  const display = resolveChartDisplay({ song, role, songPreferences, spelling, setItem: item });
  const storedSections = parseSections(song.sections);
  const sections = prepareSections(storedSections ?? [], display, role);
  const context = joinDetails([
    setlist.name,
    formatSetName(set, t),
    `${entry.position}/${set.songEntries.length}`,
    t(`common.roles.${role}`),
  ]);
  const cue = joinDetails([item.note, item.hasSegue && t('setlists.segueMark')]);
  return `<section class="page">
    ${renderText('p', 'context', context)}
    ${renderText('p', 'cue', cue)}
    ${renderChart({ song, sections, display, role, t })}
    ${storedSections ? '' : renderText('p', 'cue', t('setlists.print.unreadableChart'))}
  </section>`;
}

/** Returns the chart of each song from a new page, in the setlist's key, styled by CHART_PACK_CSS. */
export function renderChartPackHtml(options) {
  return options.runningOrder.songEntries.map((entry) => renderSongPage(entry, options)).join('');
}

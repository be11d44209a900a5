import escapeHtml from 'escape-html';
import { splitAtBassNote } from '../../domain/layout/bassNote';
import {
  createChartMetrics,
  SECTION_INDENT,
  SECTION_RULE_WIDTH,
} from '../../domain/layout/chartMetrics';
import { layoutChart } from '../../domain/layout/layoutChart';
import { BREAK_COSTS, getColumnHeight, groupRowsBySection } from '../../domain/layout/rows';
import { joinDetails } from '../formatting';

/** 164 mm, which fits A4 and Letter with margins of up to 23 mm. */
const CHART_WIDTH_PX = 620;
export const FONT_SIZE_PX = 15;
/** A taller section may span pages, so that it leaves no page mostly empty. */
const MAX_UNBROKEN_SECTION_HEIGHT_PX = 450;

/** Rows wrap by Inter's widths. Helvetica, Arial and Roboto are narrower, so every row fits. */
export const CHART_CSS = `
.chart { color: #000; font-family: Helvetica, Arial, Roboto, sans-serif; }
.chart-header { margin-bottom: 16px; overflow-wrap: anywhere; break-after: avoid; }
.chart-header h1 { margin: 0 0 2px; font-size: 26px; }
.chart-header p { margin: 3px 0 0; font-size: 13px; white-space: pre-wrap; }
.chart-section {
  border-left: ${SECTION_RULE_WIDTH}px solid #bbb;
  padding-left: ${SECTION_INDENT - SECTION_RULE_WIDTH}px;
}
.chart-chorus { border-left-color: #000; }
.chart-unbroken { break-inside: avoid; }
.chart-row { display: flex; white-space: pre; break-inside: avoid; }
.chart-row > div { flex: none; }
.chart-continuation { break-before: avoid; }
.chart-chord, .chart-heading { font-weight: bold; }
.chart-vocals .chart-chord, .chart-bass .chart-chord { font-weight: normal; }
.chart-note { font-style: italic; }
.chart-tablature { font-family: Menlo, 'Courier New', monospace; }
`;

function renderChord(segment, metrics, lineHeight) {
  const parts = metrics.role === 'bass' ? splitAtBassNote(segment) : null;
  const name = parts
    ? `${escapeHtml(parts.before)}<b>${escapeHtml(parts.note)}</b>${escapeHtml(parts.after)}`
    : escapeHtml(segment.chord);
  const font = `font-size:${metrics.chord.fontSize}px;line-height:${lineHeight}px`;
  return `<div class="chart-chord" style="${font};padding-right:0.3em">${name}</div>`;
}

/** A chord and its text share a box, so they align in whichever font the printer has. */
function renderTextSegments({ segments, chordHeight }, metrics) {
  return segments.map((segment) => {
    const text = `<div class="chart-text">${escapeHtml(segment.text.replaceAll('\t', ' '))}</div>`;
    return segment.chord === null
      ? `<div style="padding-top:${chordHeight}px">${text}</div>`
      : `<div>${renderChord(segment, metrics, chordHeight)}${text}</div>`;
  });
}

function renderChordOnlySegments({ segments, height }, metrics) {
  return segments.map((segment, index) => {
    const marginLeft = index === 0 ? segment.x : 0;
    const minWidth = (segments[index + 1]?.x ?? segment.x) - segment.x;
    const style = `margin-left:${marginLeft.toFixed(1)}px;min-width:${minWidth.toFixed(1)}px`;
    const content =
      segment.chord === null ? escapeHtml(segment.text) : renderChord(segment, metrics, height);
    return `<div style="${style}">${content}</div>`;
  });
}

function renderRow(row, marginTop, metrics) {
  const isChordOnly = row.kind === 'chords';
  const { fontSize, lineHeight } = isChordOnly ? metrics.lyric : metrics[row.kind];
  const renderSegments = isChordOnly ? renderChordOnlySegments : renderTextSegments;
  const breakClass = row.breakCost > BREAK_COSTS.line ? ' chart-continuation' : '';
  const font = `font-size:${fontSize}px;line-height:${lineHeight}px`;
  const style = `height:${row.height}px;margin-top:${marginTop}px;${font}`;
  const content = renderSegments(row, metrics).join('');
  return `<div class="chart-row chart-${row.kind}${breakClass}" style="${style}">${content}</div>`;
}

function renderSection(rows, metrics) {
  const [{ sectionType, marginTop }] = rows;
  const classNames = [
    'chart-section',
    sectionType === 'chorus' && 'chart-chorus',
    getColumnHeight(rows) <= MAX_UNBROKEN_SECTION_HEIGHT_PX && 'chart-unbroken',
  ].filter(Boolean);
  const content = rows.map((row, index) => renderRow(row, index > 0 ? row.marginTop : 0, metrics));
  const attributes = `class="${classNames.join(' ')}" style="margin-top:${marginTop}px"`;
  return `<section ${attributes}>${content.join('')}</section>`;
}

function renderHeader({ song, display, role, t }) {
  const { soundingKey, shapeKey, capo } = display;
  const details = [
    song.artist,
    role !== 'drums' && capo === 0 && t('chart.key', { key: soundingKey }),
    song.bpm && t('chart.bpm', { bpm: song.bpm }),
    song.timeSig,
    capo > 0 && t('chart.capo', { capo }),
    capo > 0 && t('chart.capoShapes', { soundingKey, shapeKey }),
  ];
  return [
    '<header class="chart-header">',
    `<h1>${escapeHtml(song.title)}</h1>`,
    `<p>${escapeHtml(joinDetails(details))}</p>`,
    song.notes ? `<p class="chart-note">${escapeHtml(song.notes)}</p>` : '',
    '</header>',
  ].join('');
}

/**
 * Returns an HTML fragment, styled by CHART_CSS, with the title, details, notes and chart of `song`.
 * `sections` is the result of `prepareSections` for the same `display` and `role`.
 */
export function renderChartHtml({ song, sections, display, role, t }) {
  const metrics = createChartMetrics({ fontSize: FONT_SIZE_PX, role });
  const rows = layoutChart({ sections, width: CHART_WIDTH_PX, metrics, t });
  const header = renderHeader({ song, display, role, t });
  const body = groupRowsBySection(rows).map((sectionRows) => renderSection(sectionRows, metrics));
  return `<article class="chart chart-${role}">${header}${body.join('')}</article>`;
}

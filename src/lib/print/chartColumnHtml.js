import escapeHtml from 'escape-html';
import { splitAtBassNote } from '../../domain/layout/bassNote';
import { SECTION_INDENT, SECTION_RULE_WIDTH } from '../../domain/layout/chartMetrics';
import { groupRowsBySection } from '../../domain/layout/rows';

export const CHART_COLUMN_CSS = `
.chart-section {
  border-left: ${SECTION_RULE_WIDTH}px solid #bbb;
  padding-left: ${SECTION_INDENT - SECTION_RULE_WIDTH}px;
}
.chart-chorus { border-left-color: #000; }
.chart-row { display: flex; white-space: pre; }
.chart-row > div { flex: none; }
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
  const font = `font-size:${fontSize}px;line-height:${lineHeight}px`;
  const style = `height:${row.height}px;margin-top:${marginTop}px;${font}`;
  const content = renderSegments(row, metrics).join('');
  return `<div class="chart-row chart-${row.kind}" style="${style}">${content}</div>`;
}

function renderSection(rows, marginTop, metrics) {
  const className = `chart-section chart-${rows[0].sectionType}`;
  const content = rows.map((row, index) => renderRow(row, index > 0 ? row.marginTop : 0, metrics));
  return `<section class="${className}" style="margin-top:${marginTop}px">${content.join('')}</section>`;
}

/** Returns a column of `rows` from `layoutChart`, styled by CHART_COLUMN_CSS. */
export function renderChartColumn(rows, { metrics, columnWidth }) {
  const content = groupRowsBySection(rows).map((sectionRows, index) =>
    renderSection(sectionRows, index > 0 ? sectionRows[0].marginTop : 0, metrics),
  );
  return `<div style="width:${columnWidth}px">${content.join('')}</div>`;
}

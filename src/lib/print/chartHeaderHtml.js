import { wrapText } from '../../domain/layout/wrapSegments';
import { joinDetails } from '../formatting';
import { PAGE_WIDTH_PX } from './chartPages';
import { renderText } from './markup';

/** In pixels. `spacing` is the sum of a block's vertical margins, borders and padding below. */
const TEXT_STYLES = {
  context: { font: 'regular', fontSize: 12, lineHeight: 16, spacing: 15 },
  cue: { font: 'bold', fontSize: 14, lineHeight: 19, spacing: 22, horizontalInset: 22 },
  title: { font: 'bold', fontSize: 26, lineHeight: 32, spacing: 3 },
  details: { font: 'regular', fontSize: 13, lineHeight: 18, spacing: 3 },
};
const HEADER_GAP_PX = 12;

const formatFont = ({ fontSize, lineHeight }) =>
  `font-size: ${fontSize}px; line-height: ${lineHeight}px;`;

export const CHART_HEADER_CSS = `
.chart-header { padding-bottom: ${HEADER_GAP_PX}px; overflow-wrap: anywhere; white-space: pre-wrap; }
.chart-context { ${formatFont(TEXT_STYLES.context)} margin: 0 0 10px; padding-bottom: 4px; border-bottom: 1px solid; }
.chart-cue { ${formatFont(TEXT_STYLES.cue)} margin: 0 0 10px; padding: 5px 10px; border: 1px solid; font-weight: bold; }
.chart-title { ${formatFont(TEXT_STYLES.title)} margin: 0 0 3px; }
.chart-details { ${formatFont(TEXT_STYLES.details)} margin: 0 0 3px; }
`;

function measureBlock(text, textStyle) {
  if (!text) return 0;
  const { lineHeight, spacing, horizontalInset = 0 } = textStyle;
  const lines = text
    .split('\n')
    .flatMap((paragraph) => wrapText(paragraph, textStyle, PAGE_WIDTH_PX - horizontalInset));
  return lines.length * lineHeight + spacing;
}

/** Formats the artist, key, tempo, time signature and capo that `role` needs as one line. */
export function formatChartDetails({ song, display, role, t }) {
  const { soundingKey, shapeKey, capo } = display;
  return joinDetails([
    song.artist,
    role !== 'drums' && capo === 0 && t('chart.key', { key: soundingKey }),
    song.bpm && t('chart.bpm', { bpm: song.bpm }),
    song.timeSig,
    capo > 0 && t('chart.capo', { capo }),
    capo > 0 && t('chart.capoShapes', { soundingKey, shapeKey }),
  ]);
}

/** Returns the `{ html, height }` of a page's header. Each text is optional. */
export function createChartHeader({ context, cue, title, details, notes }) {
  const content = [
    renderText('p', 'chart-context', context),
    renderText('p', 'chart-cue', cue),
    renderText('h1', 'chart-title', title),
    renderText('p', 'chart-details', details),
    renderText('p', 'chart-details chart-note', notes),
  ];
  const height =
    measureBlock(context, TEXT_STYLES.context) +
    measureBlock(cue, TEXT_STYLES.cue) +
    measureBlock(title, TEXT_STYLES.title) +
    measureBlock(details, TEXT_STYLES.details) +
    measureBlock(notes, TEXT_STYLES.details) +
    HEADER_GAP_PX;
  return { html: `<header class="chart-header">${content.join('')}</header>`, height };
}

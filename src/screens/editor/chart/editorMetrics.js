import { CHART_FONT_SIZE, createChartMetrics } from '../../../domain/layout/chartMetrics';

/** The space in points between a section card's left border and its content. */
export const CARD_PADDING = 14;

const CHORD_PADDING = 6;
const CHORD_ROW_HEIGHT = 28;
const LYRIC_ROW_HEIGHT = 31;

/** Returns the chart metrics for rows that a thumb can tap, at the system's `fontScale`. */
export function createEditorMetrics(fontScale) {
  const rowScale = Math.max(1, fontScale);
  return createChartMetrics({
    fontSize: CHART_FONT_SIZE * fontScale,
    chordPadding: CHORD_PADDING,
    chordRowHeight: Math.ceil(CHORD_ROW_HEIGHT * rowScale),
    lyricRowHeight: Math.ceil(LYRIC_ROW_HEIGHT * rowScale),
    reservesChordRow: true,
  });
}

import { TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { CHART_FONT_SIZE, createChartMetrics } from '../../../domain/layout/chartMetrics';

/** The space in points between a section card's left border and its content. */
export const CARD_PADDING = 14;

const CHORD_PADDING = 6;
const CHORD_ROW_HEIGHT = 28;
const LYRIC_ROW_HEIGHT = 31;

const scaleRowHeight = (height, fontScale) => Math.ceil(height * Math.max(1, fontScale));

/** Returns the chart metrics for chords that are drawn as chips, at the system's `fontScale`. */
export function createChipMetrics(fontScale, options) {
  return createChartMetrics({
    fontSize: CHART_FONT_SIZE * fontScale,
    chordPadding: CHORD_PADDING,
    chordRowHeight: scaleRowHeight(CHORD_ROW_HEIGHT, fontScale),
    ...options,
  });
}

/** Like `createChipMetrics`, with rows that a thumb can tap. */
export function createEditorMetrics(fontScale) {
  const lyricRowHeight = scaleRowHeight(LYRIC_ROW_HEIGHT, fontScale);
  const metrics = createChipMetrics(fontScale, { lyricRowHeight, reservesChordRow: true });
  return { ...metrics, touchTargetSize: TOUCH_TARGET_SIZE };
}

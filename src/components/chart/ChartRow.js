import { Fragment, memo } from 'react';
import { Text, View } from 'react-native';
import { splitAtBassNote } from '../../domain/layout/bassNote';
import { WIDTH_TOLERANCE } from '../../domain/layout/chartMetrics';
import { hyphenateSegment } from '../../domain/layout/hyphenateSegment';
import { measureText } from '../../domain/layout/measureText';
import { ChartText, formatRowText } from './ChartText';

/** Covers the rounding of font sizes and view frames to whole pixels. */
const CHORD_BOX_PADDING = 2;
/** Nearly every chord fits this box, so a transpose changes its text and not its style. */
const MIN_CHORD_BOX_WIDTH_EM = 5;
/** A character outside the width table counts as 1 em, which can be twice its drawn width. */
const MAX_WIDTH_OVERESTIMATE = 2;

/**
 * One row from `layoutChart`, read by a screen reader as one element. `styles` and
 * `chordsLabel` come from the column, so that rows need not subscribe to the theme or language.
 */
export const ChartRow = memo(function ChartRow({
  row,
  marginTop,
  metrics,
  styles,
  color,
  chordsLabel,
}) {
  const Segments = row.kind === 'chords' ? ChordOnlySegments : TextSegments;
  const label = getRowLabel(row, chordsLabel);
  return (
    <View
      accessible={label !== ''}
      role={row.kind === 'heading' ? 'heading' : 'group'}
      aria-label={label}
      style={[styles.row, { height: row.height, marginTop }]}
    >
      <Segments row={row} metrics={metrics} styles={styles} color={color} />
    </View>
  );
});

/**
 * A chord's negative margin cancels its width, so it starts where its text starts, however wide the
 * platform draws the text before it.
 */
function TextSegments({ row, metrics, styles, color }) {
  return row.segments.map((segment, index) => {
    const width = getChordBoxWidth(segment, metrics);
    const isLast = index === row.segments.length - 1;
    return (
      <Fragment key={index}>
        {segment.chord !== null && (
          <Chord
            segment={segment}
            metrics={metrics}
            styles={styles}
            style={{ width, marginRight: -width }}
          />
        )}
        <SegmentText
          text={hyphenateSegment(segment, row.segments[index + 1], metrics)}
          kind={row.kind}
          styles={styles}
          headingColor={color}
          marginTop={row.chordHeight}
          minWidth={isLast ? 0 : getMinTextWidth(segment, metrics)}
        />
      </Fragment>
    );
  });
}

const SegmentText = memo(function SegmentText({
  text,
  kind,
  styles,
  headingColor,
  marginTop,
  minWidth,
}) {
  return (
    <ChartText
      testID={`chart-${kind}`}
      style={[styles[kind], kind === 'heading' && { color: headingColor }, { marginTop, minWidth }]}
    >
      {formatRowText(text, kind)}
    </ChartText>
  );
});

/**
 * Returns the width that keeps the next chord clear of the chord of `segment`. It is 0 for text
 * that is far wider than that, so a transpose leaves the props of most lyrics unchanged.
 */
function getMinTextWidth({ chord, chordWidth, text }, metrics) {
  const minWidth = chordWidth + metrics.chordGap;
  const isWideEnough = measureText(text, metrics.lyric) > minWidth * MAX_WIDTH_OVERESTIMATE;
  return chord === null || isWideEnough ? 0 : minWidth;
}

function ChordOnlySegments({ row, metrics, styles }) {
  return row.segments.map((segment, index) => {
    const position = { position: 'absolute', left: segment.x, lineHeight: row.height };
    if (segment.chord === null) {
      return (
        <ChartText key={index} style={[styles.mark, position]}>
          {segment.text}
        </ChartText>
      );
    }
    const style = [position, { width: getChordBoxWidth(segment, metrics) }];
    return <Chord key={index} segment={segment} metrics={metrics} styles={styles} style={style} />;
  });
}

function Chord({ segment, metrics, styles, style }) {
  const parts = metrics.role === 'bass' ? splitAtBassNote(segment) : null;
  if (!parts || parts.note === segment.chord) {
    return (
      <ChartText testID="chart-chord" style={[styles.chord, style]}>
        {segment.chord}
      </ChartText>
    );
  }
  return (
    <ChartText testID="chart-chord" style={[styles.chord, styles.dimmed, style]}>
      {parts.before}
      <Text style={styles.bassNote}>{parts.note}</Text>
      {parts.after}
    </ChartText>
  );
}

function getChordBoxWidth(segment, metrics) {
  const fittedWidth = Math.ceil(segment.chordWidth * WIDTH_TOLERANCE) + CHORD_BOX_PADDING;
  return Math.max(fittedWidth, metrics.chord.fontSize * MIN_CHORD_BOX_WIDTH_EM);
}

function getRowLabel({ kind, segments }, chordsLabel) {
  if (kind === 'chords') return segments.map(({ chord, text }) => chord ?? text).join(' ');
  const lyrics = segments
    .map(({ text }) => text)
    .join('')
    .trim();
  const chords = segments.flatMap(({ chord }) => chord ?? []).join(', ');
  return lyrics && chords ? `${lyrics}. ${chordsLabel}: ${chords}` : lyrics || chords;
}

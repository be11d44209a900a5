import { Fragment, memo } from 'react';
import { Text, View } from 'react-native';
import { splitAtBassNote } from '../../domain/layout/bassNote';
import { WIDTH_TOLERANCE } from '../../domain/layout/chartMetrics';
import { ChartText, preserveSpaces } from './ChartText';

/** Covers the rounding of font sizes and view frames to whole pixels. */
const CHORD_BOX_PADDING = 2;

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
  const textStyle = [styles[row.kind], row.kind === 'heading' && { color }];
  return row.segments.map((segment, index) => {
    const hasChord = segment.chord !== null;
    const width = getChordBoxWidth(segment);
    const hasNextChord = hasChord && index < row.segments.length - 1;
    const minWidth = hasNextChord ? segment.chordWidth + metrics.chordGap : 0;
    return (
      <Fragment key={index}>
        {hasChord && (
          <Chord
            segment={segment}
            metrics={metrics}
            styles={styles}
            style={{ width, marginRight: -width }}
          />
        )}
        <ChartText
          testID={`chart-${row.kind}`}
          style={[textStyle, { marginTop: row.chordHeight, minWidth }]}
        >
          {preserveSpaces(segment.text)}
        </ChartText>
      </Fragment>
    );
  });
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
    const style = [position, { width: getChordBoxWidth(segment) }];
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

function getChordBoxWidth(segment) {
  return Math.ceil(segment.chordWidth * WIDTH_TOLERANCE) + CHORD_BOX_PADDING;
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

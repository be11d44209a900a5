import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartText, formatRowText, getFontStyle } from '../../../components/chart/ChartText';
import { getSectionColorName } from '../../../components/chart/sectionColors';
import { useTheme } from '../../../contexts/ThemeContext';
import { ChordChip } from '../ChordChip';

const TEXT_COLOR_NAMES = {
  lyric: 'textPrimary',
  tablature: 'textPrimary',
  chords: 'textSecondary',
  note: 'accent',
};

/** One row from `layoutChart`, with its chords drawn and marked as they are in the Editor. */
export function PreviewRow({ row, metrics }) {
  const { colors } = useTheme();
  const { kind, sectionType, segments, height, marginTop } = row;
  const colorName = kind === 'heading' ? getSectionColorName(sectionType) : TEXT_COLOR_NAMES[kind];
  const textStyle = kind === 'chords' ? { ...metrics.lyric, lineHeight: height } : metrics[kind];

  return (
    <View accessible style={{ height, marginTop }}>
      {segments.map((segment, index) => (
        <Fragment key={index}>
          {segment.chord !== null && (
            <ChordChip segment={segment} metrics={metrics} left={segment.x} top={0} />
          )}
          <ChartText
            style={[
              styles.text,
              getFontStyle(textStyle),
              { left: segment.x, color: colors[colorName] },
            ]}
          >
            {formatRowText(segment.text, kind)}
          </ChartText>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', right: 0, bottom: 0 },
});

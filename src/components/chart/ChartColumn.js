import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { SECTION_INDENT, SECTION_RULE_WIDTH } from '../../domain/layout/chartMetrics';
import { groupRowsBySection } from '../../domain/layout/rows';
import { ChartRow } from './ChartRow';
import { getFontStyle } from './ChartText';
import { getSectionColorName } from './sectionColors';

/** Draws consecutive `rows` that `layoutChart` laid out with `metrics` for `width`. */
export const ChartColumn = memo(function ChartColumn({ rows, metrics, width }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useMemo(() => createStyles(metrics, colors), [metrics, colors]);
  const chordsLabel = t('chart.chords');

  return (
    <View style={{ width }}>
      {groupRowsBySection(rows).map((sectionRows, groupIndex) => {
        const color = colors[getSectionColorName(sectionRows[0].sectionType)];
        const marginTop = groupIndex > 0 ? sectionRows[0].marginTop : 0;
        return (
          <View key={groupIndex} style={[styles.section, { borderLeftColor: color, marginTop }]}>
            {sectionRows.map((row, rowIndex) => (
              <ChartRow
                key={rowIndex}
                row={row}
                marginTop={rowIndex > 0 ? row.marginTop : 0}
                metrics={metrics}
                styles={styles}
                color={color}
                chordsLabel={chordsLabel}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
});

function createStyles({ role, lyric, chord, heading, note, tablature }, colors) {
  return StyleSheet.create({
    section: {
      borderLeftWidth: SECTION_RULE_WIDTH,
      paddingLeft: SECTION_INDENT - SECTION_RULE_WIDTH,
    },
    row: { flexDirection: 'row', alignItems: 'flex-start' },
    lyric: {
      ...getFontStyle(lyric),
      color: role === 'bass' || role === 'drums' ? colors.textSecondary : colors.textPrimary,
    },
    chord: {
      ...getFontStyle(chord),
      color: role === 'vocals' ? colors.textTertiary : colors.chordText,
    },
    dimmed: { color: colors.textTertiary },
    bassNote: { color: colors.chordText },
    mark: { ...getFontStyle({ ...lyric, font: 'regular' }), color: colors.textTertiary },
    heading: getFontStyle(heading),
    note: { ...getFontStyle(note), color: colors.accent },
    tablature: { ...getFontStyle(tablature), color: colors.textPrimary },
  });
}

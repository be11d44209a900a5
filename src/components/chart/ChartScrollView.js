import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDeviceSettingsStore } from '../../contexts/StoresContext';
import { CHART_FONT_SIZE } from '../../domain/layout/chartMetrics';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { ChartNotes } from './ChartNotes';
import { ChartView } from './ChartView';
import { EmptyChart } from './EmptyChart';
import { KeySummary } from './KeySummary';
import { Metronome } from './Metronome';
import { SectionMap } from './SectionMap';

/**
 * Draws `chart`, from `useSongChart`, under `header`. `chordControls` stand beside the key, and
 * `emptyAction` under the message of a chart without sections.
 */
export function ChartScrollView({
  chart,
  header,
  chordControls,
  emptyAction,
  isSingleColumn = false,
  scrollProps,
}) {
  const [size, handleLayout] = useLayoutSize();
  const isTablet = useIsTablet();
  const textScale = useDeviceSettingsStore((state) => state.textScale);
  const { song, role, display, sections } = chart;
  const isDrums = role === 'drums';
  const isEmpty = sections.length === 0;

  // The measured view outlives the keyed ScrollView, so the next song is drawn in its first frame.
  return (
    <View testID="chart-viewport" style={styles.viewport} onLayout={handleLayout}>
      <ScrollView
        key={chart.id}
        tabIndex={0}
        contentContainerStyle={styles.content}
        {...scrollProps}
      >
        {header}
        {isDrums && <Metronome bpm={song.bpm} timeSig={song.timeSig} />}
        {!isDrums && !isEmpty && <KeySummary display={display}>{chordControls}</KeySummary>}
        <ChartNotes chart={chart} />
        {isEmpty && <EmptyChart isDamaged={chart.isDamaged}>{emptyAction}</EmptyChart>}
        {isDrums && <SectionMap sections={sections} textScale={textScale} />}
        {!isDrums && size && (
          <ChartView
            sections={sections}
            role={role}
            fontSize={CHART_FONT_SIZE * textScale}
            width={size.width - 2 * SPACING.lg}
            isSingleColumn={isSingleColumn || !isTablet}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});

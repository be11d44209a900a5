import { useLayoutEffect, useRef } from 'react';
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
  const ownRef = useRef(null);
  const scrollViewRef = scrollProps?.ref ?? ownRef;
  const isTablet = useIsTablet();
  const textScale = useDeviceSettingsStore((state) => state.textScale);
  const { song, role, display, sections } = chart;
  const isDrums = role === 'drums';
  const isEmpty = sections.length === 0;

  // The Song view keeps this component mounted from one song of a setlist to the next.
  useLayoutEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [chart.id, scrollViewRef]);

  return (
    <View testID="chart-viewport" style={styles.viewport} onLayout={handleLayout}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerStyle={styles.content}
        {...scrollProps}
      >
        {header}
        {isDrums && <Metronome key={chart.id} bpm={song.bpm} timeSig={song.timeSig} />}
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

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ChartPage } from '../../components/chart/ChartPage';
import { EmptyChart } from '../../components/chart/EmptyChart';
import { Metronome } from '../../components/chart/Metronome';
import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePagePedal } from '../../hooks/usePagePedal';
import { useSongChart } from '../../hooks/useSongChart';
import { StageFooter } from './StageFooter';
import { StageGestures } from './StageGestures';
import { StageHeader } from './StageHeader';
import { usePageTurns } from './usePageTurns';
import { useStagePages } from './useStagePages';

/**
 * Stage mode for `song`, filling the screen. A turn past the last page announces `nextSong`, which
 * is `{ title, key }` with a null key for a break, and a second turn calls `onNextSong`. Two turns
 * back from the first page call `onPreviousSong`. The element `banner` never moves the page.
 */
export function StageView({
  song,
  setItem,
  role,
  nextSong,
  onNextSong,
  onPreviousSong,
  banner,
  onExit,
}) {
  const styles = useStyles();
  const chart = useSongChart({ song, setItem, role });
  const [pageSize, handlePageLayout] = useLayoutSize();
  const layout = useStagePages(chart, pageSize);
  const pageTurns = usePageTurns({
    chartId: chart.id,
    pages: layout?.pages,
    nextSong,
    onNextSong,
    onPreviousSong,
  });
  usePagePedal(({ direction }) => pageTurns.turnPage(direction));
  useKeepAwake();

  return (
    <SafeAreaView testID="stage" style={styles.stage}>
      <StatusBarHider />
      <StageHeader chart={chart} banner={banner} onExit={onExit} />
      {chart.role === 'drums' && (
        <View style={styles.metronome}>
          <Metronome key={chart.id} bpm={song.bpm} timeSig={song.timeSig} />
        </View>
      )}
      <StageGestures onTurn={pageTurns.turnPage} onExit={onExit}>
        <View testID="stage-page" style={styles.page} onLayout={handlePageLayout}>
          {layout && (
            <ChartPage
              columns={layout.pages[pageTurns.pageIndex].columns}
              metrics={layout.metrics}
              columnWidth={layout.columnWidth}
            />
          )}
          {chart.sections.length === 0 && <EmptyChart isDamaged={chart.isDamaged} />}
        </View>
      </StageGestures>
      <StageFooter pageTurns={pageTurns} nextSong={nextSong} canAdvance={Boolean(onNextSong)} />
    </SafeAreaView>
  );
}

function StatusBarHider() {
  return useIsFocused() && <StatusBar hidden />;
}

const useStyles = createStylesHook((colors) => ({
  stage: { flex: 1, backgroundColor: colors.stageBackground },
  metronome: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  // The page itself takes the touches, because a pinch replaces the rows under the fingers.
  page: { flex: 1, marginHorizontal: SPACING.lg, pointerEvents: 'box-only' },
}));

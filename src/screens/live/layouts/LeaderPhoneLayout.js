import { useState } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { LeaderControls } from '../LeaderControls';
import { ChartStack, LiveChart } from '../LiveChart';
import { LiveHeader } from '../LiveHeader';
import { LiveTabBar, LiveTabContent } from '../LiveTabs';
import { NextSongRow } from '../NextSongRow';
import { NowPlayingCard } from '../NowPlayingCard';
import { StageButton } from '../StageButton';
import { useIsLandscapePhone } from '../useIsLandscapePhone';
import { NoticeRow } from './NoticeRow';

export function LeaderPhoneLayout({ view }) {
  const [tab, setTab] = useState('chart');
  const Layout = useIsLandscapePhone() ? LandscapeLayout : PortraitLayout;
  return <Layout view={view} tab={tab} onChangeTab={setTab} />;
}

function PortraitLayout({ view, tab, onChangeTab }) {
  // The card already shows the break, so the Chart tab shows the song that comes after it.
  const chart = <ChartStack entry={view.shownEntry ?? view.nextEntry} nextEntry={view.nextEntry} />;
  return (
    <>
      <LiveHeader view={view}>
        <StageButton />
      </LiveHeader>
      <NowPlayingCard view={view} />
      <LiveTabBar hasChart tab={tab} onChange={onChangeTab} />
      <LiveTabContent
        tab={tab}
        view={view}
        chart={chart}
        onShowChart={() => onChangeTab('chart')}
      />
      <NoticeRow view={view} />
      <LeaderControls view={view} />
    </>
  );
}

function LandscapeLayout({ view, tab, onChangeTab }) {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      <View style={styles.main}>
        <LiveHeader view={view} titleVariant="subheading">
          <StageButton />
        </LiveHeader>
        <LiveTabContent
          tab={tab}
          view={view}
          chart={<LiveChart view={view} />}
          onShowChart={() => onChangeTab('chart')}
        />
      </View>
      <View style={styles.sidebar}>
        <LiveTabBar hasChart tab={tab} onChange={onChangeTab} />
        <NextSongRow view={view} isStacked style={styles.nextSong} />
        <NoticeRow view={view} />
        <LeaderControls view={view} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  sidebar: { width: 320, paddingTop: SPACING.sm, borderLeftWidth: 1, borderColor: colors.border },
  nextSong: { flex: 1, paddingHorizontal: SPACING.lg },
}));

import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { LeaderControls } from '../LeaderControls';
import { LiveChart } from '../LiveChart';
import { LiveHeader } from '../LiveHeader';
import { LiveTabBar, LiveTabContent } from '../LiveTabs';
import { NextSongRow } from '../NextSongRow';
import { StageButton } from '../StageButton';
import { FollowerControls } from './FollowerControls';
import { NoticeRow } from './NoticeRow';

export function TabletLayout({ view }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { isLeader, shownEntry } = view;
  const [tab, setTab] = useState(isLeader ? 'guests' : 'setlist');
  return (
    <View style={styles.columns}>
      <View style={styles.main}>
        <LiveHeader view={view} titleVariant={width > height ? 'title' : 'heading'}>
          {isLeader && <StageButton />}
        </LiveHeader>
        <LiveChart view={view} />
        {isLeader && shownEntry && <NextSongRow view={view} style={styles.nextSong} />}
        <NoticeRow view={view} />
        {isLeader ? <LeaderControls view={view} /> : <FollowerControls view={view} hasKey />}
      </View>
      <View style={[styles.sidebar, { paddingBottom: insets.bottom }]}>
        <LiveTabBar tab={tab} onChange={setTab} />
        <LiveTabContent tab={tab} view={view} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, paddingTop: SPACING.sm },
  nextSong: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  sidebar: {
    width: '32%',
    minWidth: 350,
    paddingTop: SPACING.lg,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));

import { StyleSheet } from 'react-native';
import { BottomBar } from '../../../components/BottomBar';
import { LocalPager } from '../LocalPager';
import { NextSongRow } from '../NextSongRow';
import { StageButton } from '../StageButton';

export function FollowerControls({ view, hasKey }) {
  return (
    <BottomBar style={styles.bar}>
      {view.shownEntry && (
        <NextSongRow view={view} isStacked hasKey={hasKey} style={styles.nextSong} />
      )}
      <LocalPager view={view} />
      <StageButton isPrimary />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'flex-end' },
  nextSong: { flex: 1 },
});

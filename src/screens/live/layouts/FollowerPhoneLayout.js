import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { KeyBadge } from '../../../components/KeyBadge';
import { Sheet } from '../../../components/overlays/Sheet';
import { SPACING } from '../../../constants/theme';
import { useOverlayStore } from '../../../contexts/StoresContext';
import { useOverlays } from '../../../hooks/useOverlays';
import { LiveChart } from '../LiveChart';
import { LiveHeader } from '../LiveHeader';
import { LiveTabBar, LiveTabContent } from '../LiveTabs';
import { SongTitle } from '../SongTitle';
import { useIsLandscapePhone } from '../useIsLandscapePhone';
import { useLiveView } from '../useLiveView';
import { FollowerControls } from './FollowerControls';
import { NoticeRow } from './NoticeRow';

export function FollowerPhoneLayout({ view }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const isLandscape = useIsLandscapePhone();
  const { shownEntry } = view;
  return (
    <>
      <LiveHeader view={view} titleVariant={isLandscape ? 'subheading' : null}>
        <IconButton
          icon="list"
          label={t('live.tabs.open')}
          onPress={() => openSheet(FollowerSheet)}
        />
      </LiveHeader>
      {shownEntry && !isLandscape && (
        <View style={styles.titleRow}>
          <SongTitle entry={shownEntry} variant="title" style={styles.title} />
          <KeyBadge songKey={shownEntry.key} bpm={shownEntry.song.bpm} />
        </View>
      )}
      <LiveChart view={view} />
      <NoticeRow view={view} />
      <FollowerControls view={view} hasKey={isLandscape} />
    </>
  );
}

/** The setlist and the guest panel. It closes when the member stops being a follower. */
function FollowerSheet({ closeSheet }) {
  const { t } = useTranslation();
  const view = useLiveView();
  const closeAllSheets = useOverlayStore((state) => state.closeAllSheets);
  const [tab, setTab] = useState('setlist');
  const isFollower = view?.isLeader === false;

  useEffect(() => {
    if (!isFollower) closeAllSheets();
  }, [closeAllSheets, isFollower]);

  return (
    <Sheet isFullHeight label={t('live.tabs.open')}>
      {isFollower && (
        <View style={styles.sheetContent}>
          <LiveTabBar tab={tab} onChange={setTab} />
          <LiveTabContent tab={tab} view={view} onShowChart={closeSheet} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1, fontSize: 26, lineHeight: 32 },
  // The tabs have side margins of their own.
  sheetContent: { flex: 1, marginHorizontal: -SPACING.lg },
});

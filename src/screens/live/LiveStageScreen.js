import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useLiveStore } from '../../contexts/StoresContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatBreak } from '../../lib/formatting';
import { StageView } from '../stage/StageView';
import { LeaderControls } from './LeaderControls';
import { LiveHeader } from './LiveHeader';
import { LiveNotice } from './LiveNotice';
import { NoticeRow } from './layouts/NoticeRow';
import { StandbyPedal } from './StandbyPedal';
import { StandbyView } from './StandbyView';
import { useLeaderActions } from './useLeaderActions';
import { useLiveView } from './useLiveView';

/** Stage mode that follows the session. It always opens over `LiveSessionScreen`. */
export function LiveStageScreen({ navigation }) {
  const view = useLiveView();
  const hasEnded = view === null;

  useEffect(() => {
    if (hasEnded) navigation.goBack();
  }, [hasEnded, navigation]);

  if (hasEnded) return null;
  if (!view.shownEntry) return <StageStandby view={view} />;
  return <StageSong view={view} onExit={navigation.goBack} />;
}

function StageStandby({ view }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen style={{ backgroundColor: colors.stageBackground }}>
      <LiveHeader view={view} closeLabel={t('stage.exit')} />
      <StandbyView view={view} />
      <NoticeRow view={view} hasPager />
      {view.isLeader && <StandbyPedal view={view} />}
      {view.isLeader && <LeaderControls view={view} />}
    </Screen>
  );
}

function StageSong({ view, onExit }) {
  const { t } = useTranslation();
  const songChangeProps = useSongChangeProps(view);
  const { shownEntry, nextEntry, breakEntry } = view;
  const nextSong = breakEntry
    ? { title: formatBreak(breakEntry, t), key: null }
    : nextEntry && { title: nextEntry.song.title, key: nextEntry.key };
  return (
    <StageView
      song={shownEntry.song}
      setItem={shownEntry.item}
      nextSong={nextSong}
      banner={<StageBanner view={view} />}
      onExit={onExit}
      {...songChangeProps}
    />
  );
}

function StageBanner({ view }) {
  const { t } = useTranslation();
  const { isDisabled, jumpToShownSong } = useLeaderActions(view);
  if (!view.isLeader || !view.isLocal || view.isReconnecting) return <LiveNotice view={view} />;
  return (
    <Button
      size="small"
      trailingIcon="people"
      label={t('live.actions.bringBand')}
      disabled={isDisabled}
      onPress={jumpToShownSong}
    />
  );
}

/** A turn past the song moves the session if this device can lead, and otherwise only this device. */
function useSongChangeProps(view) {
  const setLocalItem = useLiveStore((state) => state.setLocalItem);
  const { advanceSession, canSendAction, sendAction } = useLeaderActions(view);
  const { previousEntry, nextEntry } = view;
  const localProps = {
    onNextSong: nextEntry && (() => setLocalItem(nextEntry.id)),
    onPreviousSong: previousEntry && (() => setLocalItem(previousEntry.id)),
  };

  if (!view.isLeader || view.isReconnecting) return localProps;
  if (view.isLocal) {
    // Before a break, the band first joins this song, so that the next turn enters the break.
    const itemId = view.breakEntry ? view.shownEntry.id : nextEntry?.id;
    const onNextSong = nextEntry && (() => sendAction({ type: 'jump', itemId }));
    return { ...localProps, onNextSong };
  }
  return {
    onNextSong: advanceSession,
    onPreviousSong: canSendAction('previous') ? () => sendAction({ type: 'previous' }) : null,
  };
}

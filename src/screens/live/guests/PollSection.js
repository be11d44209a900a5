import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { SectionHeader } from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { useLiveStore } from '../../../contexts/StoresContext';
import { hasSongStartedSince } from '../../../domain/guests/songStatus';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOverlays } from '../../../hooks/useOverlays';
import { EmptyCard } from './EmptyCard';
import { NewPollSheet } from './NewPollSheet';
import { PollCard } from './PollCard';
import { useGuestAccess } from './useGuestAccess';
import { useGuestActions } from './useGuestActions';
import { useGuestStore } from './useGuestStore';
import { useQueueMenuItems } from './useQueueMenuItems';

/** The live session's newest poll, open or closed. The summary shows the earlier ones. */
export function PollSection({ sessionId, findLibrarySong }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { isLeader, isConnected } = useGuestAccess();
  const poll = useGuestStore(sessionId, (state) => state.polls?.at(-1));

  function renderAction(winner) {
    if (!isLeader) return null;
    if (poll.open) return <ClosePollChip pollId={poll.id} disabled={!isConnected} />;
    const song = winner && findLibrarySong(winner.option);
    return song && <QueueWinnerChip poll={poll} song={song} disabled={!isConnected} />;
  }

  return (
    <>
      <SectionHeader title={t('guests.poll.title')} />
      <View style={styles.content}>
        {poll && (
          <PollCard
            poll={poll}
            status={poll.open ? t('guests.poll.open') : t('guests.poll.closed')}
            renderAction={renderAction}
          />
        )}
        {!poll && !isLeader && (
          <EmptyCard icon="stats-chart-outline" message={t('guests.poll.empty')} />
        )}
        {isLeader && !poll?.open && (
          <Button
            variant="secondary"
            icon="stats-chart-outline"
            label={t('guests.poll.create')}
            disabled={!isConnected}
            onPress={() => openSheet(NewPollSheet)}
          />
        )}
      </View>
    </>
  );
}

function ClosePollChip({ pollId, disabled }) {
  const { t } = useTranslation();
  const guestActions = useGuestActions();
  const [closePoll, isClosing] = useAsyncAction(() => guestActions.closePoll(pollId));
  return (
    <Chip label={t('guests.poll.close')} disabled={disabled || isClosing} onPress={closePoll} />
  );
}

/** A song played before the poll opened is still offered, since guests can vote for a repeat. */
function QueueWinnerChip({ poll, song, disabled }) {
  const { t } = useTranslation();
  const { openMenu } = useOverlays();
  const items = useQueueMenuItems(song);
  const isPlayed = useLiveStore(
    ({ liveSession }) => liveSession && hasSongStartedSince(liveSession, song.id, poll.createdAt),
  );
  if (isPlayed) return null;
  return (
    <Chip
      label={t('guests.poll.playWinner')}
      disabled={disabled}
      onPress={() => openMenu({ title: song.title, subtitle: t('guests.queue.prompt'), items })}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});

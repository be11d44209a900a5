import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { KeyBadge } from '../../components/KeyBadge';
import { Label } from '../../components/Label';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { SPACING } from '../../constants/theme';
import { useLibraryStore, useLiveStore } from '../../contexts/StoresContext';
import { getSessionTimes } from '../../domain/live/sessionTime';
import { formatDurationMs, formatStartAndVenue } from './formatSession';
import { GuestSummary } from './guests/GuestSummary';

export function LiveSummaryScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { sessionId } = route.params;
  const session = useLiveStore(({ latestSession, startedSessions }) =>
    latestSession?.id === sessionId
      ? latestSession
      : startedSessions?.find(({ id }) => id === sessionId),
  );

  if (!session) {
    return (
      <Screen>
        <StackHeader title={t('live.past.title')} />
        <EmptyState icon="radio-outline" title={t('errors.sessionNotFound')} />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader
        title={session.setlistName}
        subtitle={formatStartAndVenue(session, i18n.language)}
      />
      <ScrollContent tabIndex={0}>
        <SessionTotals session={session} />
        <SectionHeader title={t('live.summary.songsPlayed')} />
        <RowGroup>
          {session.playedItems.map((playedItem, index) => (
            <PlayedSongRow key={index} playedItem={playedItem} />
          ))}
        </RowGroup>
        <GuestSummary sessionId={sessionId} />
      </ScrollContent>
    </Screen>
  );
}

function SessionTotals({ session }) {
  const { t } = useTranslation();
  const { playingMs, breakMs } = getSessionTimes(session);
  const songCount = session.playedItems.length;
  const totals = [
    { label: t('setlists.view.songs', { count: songCount }), value: songCount },
    { label: t('live.summary.playingTime'), value: formatDurationMs(playingMs, t) },
    { label: t('live.summary.breakTime'), value: formatDurationMs(breakMs, t) },
  ];
  return (
    <Card style={styles.totals}>
      {totals.map(({ label, value }) => (
        <View key={label} accessible style={styles.total}>
          <AppText variant="heading" isCentered>
            {value}
          </AppText>
          <Label isCentered>{label}</Label>
        </View>
      ))}
    </Card>
  );
}

function PlayedSongRow({ playedItem: { songId, key, startedAtMs } }) {
  const { t } = useTranslation();
  const song = useLibraryStore((state) => state.songsById[songId]);
  return (
    <ListRow
      title={song?.title ?? t('live.summary.unknownSong')}
      leading={
        <AppText variant="captionBold" color="textTertiary" isTabular>
          {dayjs(startedAtMs).format('HH:mm')}
        </AppText>
      }
      trailing={song && <KeyBadge songKey={key ?? song.key} />}
    />
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.md },
  total: { flexGrow: 1, flexShrink: 1 },
});

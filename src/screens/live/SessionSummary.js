import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { KeyBadge } from '../../components/KeyBadge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { StatisticsCard } from '../../components/StatisticsCard';
import { useLibraryStore } from '../../contexts/StoresContext';
import { getSessionTimes } from '../../domain/live/sessionTime';
import { formatDurationMs, formatStartAndVenue } from './formatSession';
import { GuestSummary } from './guests/GuestSummary';

/** The summary of a past `session`: a screen's content, or the detail pane on a tablet. */
export function SessionSummary({ session, hasBackButton }) {
  const { t, i18n } = useTranslation();
  const { playingMs, breakMs } = getSessionTimes(session);
  const songCount = session.playedItems.length;
  return (
    <>
      <StackHeader
        title={session.setlistName}
        subtitle={formatStartAndVenue(session, i18n.language)}
        hasBackButton={hasBackButton}
      />
      <ScrollContent tabIndex={0}>
        <StatisticsCard
          statistics={[
            { label: t('setlists.view.songs', { count: songCount }), value: songCount },
            { label: t('live.summary.playingTime'), value: formatDurationMs(playingMs, t) },
            { label: t('live.summary.breakTime'), value: formatDurationMs(breakMs, t) },
          ]}
        />
        <SectionHeader title={t('live.summary.songsPlayed')} />
        <RowGroup>
          {session.playedItems.map((playedItem, index) => (
            <PlayedSongRow key={index} playedItem={playedItem} />
          ))}
        </RowGroup>
        <GuestSummary sessionId={session.id} />
      </ScrollContent>
    </>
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

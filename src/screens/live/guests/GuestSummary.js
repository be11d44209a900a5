import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { groupRequests } from '../../../domain/guests/groupRequests';
import { GuestDataGate } from './GuestDataGate';
import { PagedRowGroup } from './PagedRowGroup';
import { PollCard } from './PollCard';
import { RequestRow } from './RequestRow';
import { TipSection } from './TipSection';
import { useGuestStore } from './useGuestStore';
import { useSongMatcher } from './useSongMatcher';

/** The guests' part of a live session's summary. A section without content is left out. */
export function GuestSummary({ sessionId }) {
  const requests = useGuestStore(sessionId, (state) => state.requests);
  const polls = useGuestStore(sessionId, (state) => state.polls);
  const tips = useGuestStore(sessionId, (state) => state.tips);
  return (
    <View>
      <GuestDataGate sessionId={sessionId}>
        {requests?.length > 0 && <RequestHistory requests={requests} />}
        {polls?.length > 0 && <PollResults polls={polls} />}
        {tips?.length > 0 && <TipSection tips={tips} />}
      </GuestDataGate>
    </View>
  );
}

function RequestHistory({ requests }) {
  const { t } = useTranslation();
  const findLibrarySong = useSongMatcher();
  const groups = useMemo(
    () => groupRequests(requests, findLibrarySong),
    [requests, findLibrarySong],
  );
  const renderRow = (group) => (
    <RequestRow
      group={group}
      status={t(`guests.requests.state.${group.state}`)}
      statusColor={group.state === 'accepted' ? 'success' : 'textTertiary'}
    />
  );
  return (
    <>
      <SectionHeader title={t('guests.requests.title')} />
      <PagedRowGroup items={groups} renderRow={renderRow} />
    </>
  );
}

function PollResults({ polls }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('guests.poll.results')} />
      <View style={styles.polls}>
        {polls.map((poll) => (
          <PollCard key={poll.id} poll={poll} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  polls: { gap: SPACING.sm },
});

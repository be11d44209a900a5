import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/ListSkeleton';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { useConnectionStore, useLiveStore } from '../../contexts/StoresContext';
import { useErrorFormatter } from '../../hooks/useErrorFormatter';
import { formatSessionTotals, formatStartAndVenue } from './formatSession';

const PAGE_SIZE = 20;

export function PastSessions() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const formatError = useErrorFormatter();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const { sessions, error, hasMore, loadMore, retryLoad } = usePastSessions(isOnline);

  return (
    <>
      <SectionHeader title={t('live.past.title')} />
      <View style={styles.content}>
        {!isOnline && !sessions && (
          <Banner tone="neutral" icon="cloud-offline-outline" message={t('live.past.offline')} />
        )}
        {isOnline && error && (
          <Banner
            tone="error"
            message={formatError(error)}
            actionLabel={t('common.retry')}
            onAction={retryLoad}
          />
        )}
        {isOnline && !error && !sessions && <ListSkeleton rowCount={3} />}
        {sessions?.length === 0 && <AppText color="textSecondary">{t('live.past.empty')}</AppText>}
        <RowGroup>
          {sessions?.map((session) => (
            <ListRow
              key={session.id}
              title={session.setlistName}
              subtitle={`${formatStartAndVenue(session, i18n.language)}\n${formatSessionTotals(session, t)}`}
              hasChevron
              onPress={() => navigation.navigate('LiveSummary', { sessionId: session.id })}
            />
          ))}
        </RowGroup>
        {hasMore && (
          <Button
            variant="link"
            label={t('live.past.more')}
            disabled={!isOnline}
            onPress={loadMore}
          />
        )}
      </View>
    </>
  );
}

/** Loads the sessions again when the connection returns and when a session begins or ends. */
function usePastSessions(isOnline) {
  const startedSessions = useLiveStore((state) => state.startedSessions);
  const loadStartedSessions = useLiveStore((state) => state.loadStartedSessions);
  const liveSessionId = useLiveStore((state) => state.liveSession?.id);
  const [request, setRequest] = useState({ maxCount: PAGE_SIZE });
  const [error, setError] = useState(null);

  useEffect(() => {
    if (isOnline) loadStartedSessions(request.maxCount).then(() => setError(null), setError);
  }, [isOnline, liveSessionId, loadStartedSessions, request]);

  function requestSessions(maxCount) {
    setError(null);
    setRequest({ maxCount });
  }

  return {
    sessions: startedSessions?.filter(({ id }) => id !== liveSessionId),
    error,
    hasMore: startedSessions?.length >= request.maxCount,
    loadMore: () => requestSessions(request.maxCount + PAGE_SIZE),
    retryLoad: () => requestSessions(request.maxCount),
  };
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});

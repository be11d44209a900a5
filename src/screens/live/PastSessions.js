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
import { useErrorFormatter } from '../../hooks/useErrorFormatter';
import { formatSessionTotals, formatStartAndVenue } from './formatSession';

/** Lists `pastSessions`, the result of `usePastSessions`. */
export function PastSessions({ pastSessions, selectedSessionId, onSelect }) {
  const { t, i18n } = useTranslation();
  const formatError = useErrorFormatter();
  const { sessions, isOnline, error, hasMore, loadMore, retryLoad } = pastSessions;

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
              isHighlighted={session.id === selectedSessionId}
              onPress={() => onSelect(session.id)}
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

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});

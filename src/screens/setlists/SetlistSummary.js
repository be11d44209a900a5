import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { StatisticsCard } from '../../components/StatisticsCard';
import { SPACING } from '../../constants/theme';
import { useConnectionStore } from '../../contexts/StoresContext';
import { formatSetlistDuration } from '../../lib/formatting';

/** The sync state, totals and notes above a setlist's running order. */
export function SetlistSummary({ setlist, runningOrder }) {
  const { t } = useTranslation();
  const songCount = runningOrder.songEntries.length;
  const setCount = runningOrder.sets.length;
  return (
    <View style={styles.summary}>
      <SyncBanner setlist={setlist} />
      <StatisticsCard
        statistics={[
          { value: songCount, label: t('setlists.view.songs', { count: songCount }) },
          { value: setCount, label: t('setlists.view.sets', { count: setCount }) },
          { value: formatSetlistDuration(runningOrder, t), label: t('setlists.view.total') },
        ]}
      />
      {Boolean(setlist.notes) && (
        <Card style={styles.notes}>
          <AppText selectable color="textSecondary">
            {setlist.notes}
          </AppText>
        </Card>
      )}
    </View>
  );
}

function SyncBanner({ setlist: { id, syncState } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  if (syncState === 'conflict') {
    return (
      <Banner
        tone="error"
        icon="git-compare-outline"
        message={t('setlists.view.conflict')}
        actionLabel={t('setlists.view.resolveConflict')}
        onAction={() =>
          navigation.navigate('SyncConflict', { collectionName: 'setlists', documentId: id })
        }
      />
    );
  }
  if (syncState === 'pending' && !isOnline) {
    return <Banner icon="cloud-upload-outline" message={t('setlists.view.pending')} />;
  }
  return null;
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  notes: { paddingVertical: SPACING.md },
});

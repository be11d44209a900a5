import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { SPACING } from '../../../constants/theme';
import { LiveNotice } from '../LiveNotice';
import { LocalPager } from '../LocalPager';

/**
 * Stands under the chart, so that a notice which appears during a song moves no line of it.
 * `hasPager` adds the offline pager, for a layout that has none of its own.
 */
export function NoticeRow({ view, hasPager = view.isLeader }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {view.hasConflict && (
        <Banner
          tone="warning"
          icon="git-compare-outline"
          message={t('live.setlistConflict')}
          actionLabel={t('setlists.view.resolveConflict')}
          style={styles.notice}
          onAction={() =>
            navigation.navigate('SyncConflict', {
              collectionName: 'setlists',
              documentId: view.session.setlistId,
            })
          }
        />
      )}
      <LiveNotice view={view} style={styles.notice}>
        {hasPager && view.isReconnecting && <LocalPager view={view} size="small" />}
      </LiveNotice>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});

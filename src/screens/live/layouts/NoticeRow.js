import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { LiveNotice } from '../LiveNotice';
import { LocalPager } from '../LocalPager';

/**
 * Stands under the chart, so that a notice which appears during a song moves no line of it.
 * `hasPager` adds the offline pager, for a layout that has none of its own.
 */
export function NoticeRow({ view, hasPager = view.isLeader }) {
  return (
    <LiveNotice view={view} style={styles.notice}>
      {hasPager && view.isReconnecting && <LocalPager view={view} size="small" />}
    </LiveNotice>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});

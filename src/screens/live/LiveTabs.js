import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { joinDetails } from '../../lib/formatting';
import { GuestPanel } from './guests/GuestPanel';
import { useNewRequestCount } from './guests/useNewRequestCount';
import { LiveSetlist } from './LiveSetlist';

/** Chooses among "setlist", "guests" and, with `hasChart`, "chart". */
export function LiveTabBar({ tab, hasChart = false, onChange }) {
  const { t } = useTranslation();
  const newRequestCount = useNewRequestCount();
  const options = [
    hasChart && { value: 'chart', label: t('live.tabs.chart') },
    { value: 'setlist', label: t('live.tabs.setlist') },
    { value: 'guests', label: joinDetails([t('live.tabs.guests'), newRequestCount]) },
  ].filter(Boolean);
  return (
    <SegmentedControl
      label={t('live.tabs.label')}
      options={options}
      value={tab}
      style={styles.tabBar}
      onChange={onChange}
    />
  );
}

/** Fills its parent with the content of `tab`. `chart` is the element of the Chart tab. */
export function LiveTabContent({ tab, view, chart, onShowChart }) {
  return (
    <View style={styles.content}>
      {tab === 'chart' && chart}
      {tab === 'setlist' && <LiveSetlist view={view} onShowChart={onShowChart} />}
      {tab === 'guests' && <GuestPanel />}
    </View>
  );
}

const styles = StyleSheet.create({
  tabBar: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  content: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { ScrollContent } from '../../components/ScrollContent';
import { TabHeader } from '../../components/TabHeader';
import { SPACING } from '../../constants/theme';
import { useIsTablet } from '../../hooks/useIsTablet';
import { CurrentSessionCard, GoLiveCard } from './SessionCards';
import { PastSessions } from './PastSessions';
import { useLiveView } from './useLiveView';

export function LiveTabScreen() {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const view = useLiveView();
  return (
    <Screen>
      <SplitView
        detail={
          <ScrollContent contentStyle={styles.detail}>
            <PastSessions />
          </ScrollContent>
        }
      >
        <TabHeader title={t('common.tabs.live')} />
        <ScrollContent>
          {view ? <CurrentSessionCard view={view} /> : <GoLiveCard />}
          {!isTablet && <PastSessions />}
        </ScrollContent>
      </SplitView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  detail: { paddingTop: SPACING.xxl },
});

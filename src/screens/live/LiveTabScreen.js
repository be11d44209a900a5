import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SplitView } from '../../components/SplitView';
import { TabHeader } from '../../components/TabHeader';
import { useIsTablet } from '../../hooks/useIsTablet';
import { PastSessions } from './PastSessions';
import { CurrentSessionCard, GoLiveCard } from './SessionCards';
import { SessionSummary } from './SessionSummary';
import { useLiveView } from './useLiveView';
import { usePastSessions } from './usePastSessions';

/** A tablet shows the summary of the selected past session, or else the newest, beside the list. */
export function LiveTabScreen({ navigation }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const view = useLiveView();
  const pastSessions = usePastSessions();
  const [selectedId, setSelectedId] = useState(null);
  const { sessions = [] } = pastSessions;
  const selectedSession = sessions.find(({ id }) => id === selectedId) ?? sessions[0];

  function openSummary(sessionId) {
    if (isTablet) setSelectedId(sessionId);
    else navigation.navigate('LiveSummary', { sessionId });
  }

  const detail = selectedSession ? (
    <SessionSummary key={selectedSession.id} session={selectedSession} hasBackButton={false} />
  ) : (
    <EmptyState
      icon="stats-chart-outline"
      title={t('live.summary.none.title')}
      message={t('live.summary.none.message')}
    />
  );

  return (
    <Screen>
      <SplitView detail={detail}>
        <TabHeader title={t('common.tabs.live')} />
        <ScrollContent>
          {view ? <CurrentSessionCard view={view} /> : <GoLiveCard />}
          <PastSessions
            pastSessions={pastSessions}
            selectedSessionId={isTablet ? selectedSession?.id : null}
            onSelect={openSummary}
          />
        </ScrollContent>
      </SplitView>
    </Screen>
  );
}

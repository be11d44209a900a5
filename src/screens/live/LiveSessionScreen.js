import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useConnectionStore, useDeviceSettingsStore } from '../../contexts/StoresContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useOverlays } from '../../hooks/useOverlays';
import { EndedView } from './EndedView';
import { FollowerPhoneLayout } from './layouts/FollowerPhoneLayout';
import { LeaderPhoneLayout } from './layouts/LeaderPhoneLayout';
import { TabletLayout } from './layouts/TabletLayout';
import { useLiveView } from './useLiveView';

/** Live control for the session's leader, and Live follow for every other member. */
export function LiveSessionScreen() {
  const view = useLiveView();
  return <Screen>{view ? <ActiveSession view={view} /> : <EndedView />}</Screen>;
}

function ActiveSession({ view }) {
  const isTablet = useIsTablet();
  const startMonitoring = useConnectionStore((state) => state.startMonitoring);
  const updateDeviceSettings = useDeviceSettingsStore((state) => state.updateDeviceSettings);
  const joinedSessionId = view.session.id;

  useKeepAwake();
  useLeaderChangeToast(view);
  useEffect(() => startMonitoring(), [startMonitoring]);
  useEffect(() => {
    updateDeviceSettings({ joinedSessionId });
  }, [joinedSessionId, updateDeviceSettings]);

  if (isTablet) return <TabletLayout view={view} />;
  return view.isLeader ? <LeaderPhoneLayout view={view} /> : <FollowerPhoneLayout view={view} />;
}

/** Tells a former leader why the controls are gone. */
function useLeaderChangeToast({ isLeader, leaderName }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const wasLeaderRef = useRef(isLeader);

  useEffect(() => {
    // The members can arrive after the session.
    if (!isLeader && !leaderName) return;
    if (wasLeaderRef.current && !isLeader) {
      showToast({ message: t('live.takeOver.notice', { name: leaderName }) });
    }
    wasLeaderRef.current = isLeader;
  }, [isLeader, leaderName, showToast, t]);
}

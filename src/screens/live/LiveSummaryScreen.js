import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useLiveStore } from '../../contexts/StoresContext';
import { SessionSummary } from './SessionSummary';

export function LiveSummaryScreen({ route }) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const session = useLiveStore(({ latestSession, startedSessions }) =>
    latestSession?.id === sessionId
      ? latestSession
      : startedSessions?.find(({ id }) => id === sessionId),
  );

  if (!session) {
    return (
      <Screen>
        <StackHeader title={t('live.past.title')} />
        <EmptyState icon="radio-outline" title={t('errors.sessionNotFound')} />
      </Screen>
    );
  }
  return (
    <Screen>
      <SessionSummary session={session} hasBackButton />
    </Screen>
  );
}

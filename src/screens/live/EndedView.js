import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLiveStore } from '../../contexts/StoresContext';
import { formatSessionTotals } from './formatSession';

export function EndedView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useLiveStore((state) => state.latestSession);
  const closeButton = (
    <Button variant="secondary" label={t('common.close')} onPress={() => navigation.goBack()} />
  );

  if (!session?.startedAt) {
    return (
      <EmptyState
        icon="close-circle-outline"
        title={t('live.cancelled.title')}
        message={t('live.cancelled.message')}
      >
        {closeButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="moon-outline"
      title={t('live.ended.title')}
      message={formatSessionTotals(session, t)}
    >
      <Button
        label={t('live.ended.openSummary')}
        onPress={() => navigation.replace('LiveSummary', { sessionId: session.id })}
      />
      {closeButton}
    </EmptyState>
  );
}

import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useMembership } from '../../../hooks/useMembership';
import { BandGate } from '../BandGate';
import { TipSettingsForm } from './TipSettingsForm';

export function TipSettingsScreen() {
  const { t } = useTranslation();
  const { isAdmin } = useMembership();
  return (
    <Screen>
      <StackHeader title={t('settings.tips.title')} />
      <BandGate>
        {isAdmin ? (
          <TipSettingsForm />
        ) : (
          <EmptyState
            icon="lock-closed-outline"
            title={t('settings.tips.adminOnlyTitle')}
            message={t('settings.tips.adminOnlyMessage')}
          />
        )}
      </BandGate>
    </Screen>
  );
}

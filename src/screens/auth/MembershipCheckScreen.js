import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useConnectionStore } from '../../contexts/StoresContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSignOut } from '../settings/account/accountActions';

/** Shown after sign-in until the server says which band the user is in. */
export function MembershipCheckScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const [checkConnection, isChecking] = useAsyncAction(
    useConnectionStore((state) => state.checkConnection),
  );
  const [signOut] = useSignOut();

  return (
    <Screen>
      <EmptyState
        icon={isOnline ? 'people-outline' : 'cloud-offline-outline'}
        title={isOnline ? t('auth.membershipCheck.title') : t('auth.membershipCheck.offlineTitle')}
        message={isOnline ? null : t('auth.membershipCheck.offlineMessage')}
      >
        {isOnline ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        ) : (
          <Button
            icon="refresh"
            label={t('common.retry')}
            isLoading={isChecking}
            onPress={() => checkConnection()}
          />
        )}
        <Button variant="link" label={t('common.signOut')} onPress={() => signOut()} />
      </EmptyState>
    </Screen>
  );
}

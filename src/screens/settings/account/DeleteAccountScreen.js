import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { PasswordField } from '../../../components/PasswordField';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { StackHeader } from '../../../components/StackHeader';
import { SPACING } from '../../../constants/theme';
import { useAccountStore, useBandStore, useConnectionStore } from '../../../contexts/StoresContext';
import { findDepartureBlocker } from '../../../domain/band/members';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useMembership } from '../../../hooks/useMembership';
import { useOverlays } from '../../../hooks/useOverlays';
import { getErrorReason } from '../../../lib/firebase/errors';
import { OfflineNotice } from '../OfflineNotice';
import { useDepartureConfirmation } from './useDepartureConfirmation';

const EFFECT_ICONS = {
  accountDeleted: { name: 'close-circle', color: 'error' },
  bandDeleted: { name: 'close-circle', color: 'error' },
  bandKept: { name: 'checkmark-circle', color: 'success' },
  adminRequired: { name: 'alert-circle', color: 'chordText' },
};

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const confirmDeparture = useDepartureConfirmation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const email = useAccountStore((state) => state.user?.email);
  const deleteAccount = useAccountStore((state) => state.deleteAccount);
  const [password, setPassword] = useState('');
  const [passwordError, setPasswordError] = useState(null);
  const [submitDeletion, isDeleting] = useAsyncAction(confirmAndDelete, { onError: showFailure });

  function changePassword(text) {
    setPassword(text);
    setPasswordError(null);
  }

  async function confirmAndDelete() {
    setPasswordError(password ? null : t('common.passwordRequired'));
    if (!password) return;
    const leaveOptions = await confirmDeparture({
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('settings.deleteAccount.confirmMessage'),
      confirmLabel: t('settings.deleteAccount.confirm'),
      bandDeletionLabel: t('settings.deleteAccount.confirmWithBand'),
    });
    if (leaveOptions) await deleteAccount({ password, ...leaveOptions });
  }

  // The server ends the membership first, which closes this screen. A toast outlasts that.
  function showFailure(message, error) {
    if (getErrorReason(error) === 'invalidCredentials') {
      setPasswordError(t('settings.deleteAccount.wrongPassword'));
    } else {
      showToast({ tone: 'error', message });
    }
  }

  return (
    <Screen>
      <StackHeader title={t('settings.deleteAccount.title')} subtitle={email} />
      <ScrollContent contentStyle={styles.content}>
        <AppText color="textSecondary">{t('settings.deleteAccount.introduction')}</AppText>
        <DeletionEffects />
        <PasswordField
          value={password}
          hint={t('settings.deleteAccount.passwordHint')}
          error={passwordError}
          onChangeText={changePassword}
        />
        <OfflineNotice message={t('settings.deleteAccount.offline')} />
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('settings.deleteAccount.submit')}
          isLoading={isDeleting}
          disabled={!isOnline}
          onPress={() => submitDeletion()}
        />
      </ScrollContent>
    </Screen>
  );
}

function DeletionEffects() {
  const { userId } = useMembership();
  const hasBand = useAccountStore((state) => state.bandId !== null);
  const blocker = useBandStore((state) => findDepartureBlocker(state.members, userId));
  return (
    <RowGroup>
      <EffectRow name="accountDeleted" />
      {hasBand && <EffectRow name={blocker === 'lastMember' ? 'bandDeleted' : 'bandKept'} />}
      {blocker === 'lastAdmin' && <EffectRow name="adminRequired" />}
    </RowGroup>
  );
}

function EffectRow({ name }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Icon {...EFFECT_ICONS[name]} />}
      title={t(`settings.deleteAccount.effects.${name}`)}
      subtitle={t(`settings.deleteAccount.effectDetails.${name}`)}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useConnectionStore } from '../../../contexts/StoresContext';
import { ActionRow } from '../ActionRow';
import { OfflineNotice } from '../OfflineNotice';
import { useLeaveBand, usePrivacyPage, useSignOut } from './accountActions';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const [openPrivacyPage] = usePrivacyPage();
  const [signOut] = useSignOut();
  const [leaveBand, isLeaving] = useLeaveBand();

  return (
    <>
      <SectionHeader title={t('settings.account.title')} />
      <RowGroup>
        <ListRow
          hasChevron
          role="link"
          icon="lock-closed-outline"
          title={t('settings.account.privacy')}
          onPress={() => openPrivacyPage()}
        />
        <ListRow icon="log-out-outline" title={t('common.signOut')} onPress={() => signOut()} />
        <ActionRow
          isDestructive
          icon="walk-outline"
          title={t('settings.leave.action')}
          disabled={!isOnline}
          isPending={isLeaving}
          onPress={() => leaveBand()}
        />
        <ListRow
          hasChevron
          isDestructive
          icon="close-circle-outline"
          title={t('settings.deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <OfflineNotice message={t('settings.leave.offline')} style={styles.footer} />
      <AppText selectable variant="caption" color="textTertiary" isCentered style={styles.footer}>
        {t('settings.account.version', { appVersion })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.md },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { usePrivacyPage, useSignOut } from './accountActions';

/** The account's actions for a user who has no band, and so no Settings tab. */
export function AccountLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [signOut] = useSignOut();
  const [openPrivacyPage] = usePrivacyPage();
  return (
    <View style={styles.links}>
      <Button variant="link" size="small" label={t('common.signOut')} onPress={() => signOut()} />
      <Button
        variant="link"
        size="small"
        role="link"
        label={t('settings.account.privacy')}
        onPress={() => openPrivacyPage()}
      />
      <Button
        variant="link"
        size="small"
        label={t('settings.deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

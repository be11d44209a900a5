import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../functions/shared/limits';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccountStore, usePreferencesStore } from '../../contexts/StoresContext';
import { useOverlays } from '../../hooks/useOverlays';
import { Avatar } from './Avatar';

export function ProfileSection() {
  const { t } = useTranslation();
  const { requestText } = useOverlays();
  const email = useAccountStore((state) => state.user?.email);
  const displayName = usePreferencesStore((state) => state.profile.displayName);
  const updateProfile = usePreferencesStore((state) => state.updateProfile);

  function editName() {
    requestText({
      title: t('auth.createAccount.name'),
      subtitle: t('auth.createAccount.nameHint'),
      initialText: displayName,
      maxLength: MAX_DISPLAY_NAME_LENGTH,
      isRequired: true,
      autoCapitalize: 'words',
      onSubmit: (text) => updateProfile({ displayName: text }),
    });
  }

  return (
    <>
      <SectionHeader title={t('settings.profile.title')} />
      <RowGroup>
        <ListRow
          title={displayName || t('settings.profile.addName')}
          subtitle={email}
          accessibilityHint={t('settings.profile.editHint')}
          leading={<Avatar isLarge displayName={displayName} />}
          trailing={<Icon name="pencil" size={18} color="textTertiary" />}
          style={styles.row}
          onPress={editName}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/StackHeader';

export function SetlistNotFound() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <StackHeader title={t('setlists.view.notFound.header')} />
      <EmptyState
        icon="trash-outline"
        title={t('setlists.view.notFound.title')}
        message={t('setlists.view.notFound.message')}
      >
        <Button
          variant="secondary"
          label={t('setlists.view.notFound.action')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </EmptyState>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/StackHeader';

export function SongNotFound({ hasBackButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <StackHeader title={t('song.title')} hasBackButton={hasBackButton} />
      <EmptyState
        icon="trash-outline"
        title={t('song.notFound.title')}
        message={t('song.notFound.message')}
      >
        <Button
          variant="secondary"
          label={t('song.notFound.openDeleted')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </EmptyState>
    </>
  );
}

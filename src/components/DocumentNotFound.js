import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { StackHeader } from './StackHeader';

/** Replaces the screen of a deleted document. `documentType` is "song" or "setlist". */
export function DocumentNotFound({ documentType, hasBackButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <StackHeader
        title={t(`common.notFound.${documentType}.header`)}
        hasBackButton={hasBackButton}
      />
      <EmptyState
        icon="trash-outline"
        title={t(`common.notFound.${documentType}.title`)}
        message={t('common.notFound.message')}
      >
        <Button
          variant="secondary"
          label={t('common.notFound.openDeleted')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </EmptyState>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';

export function StageButton({ isPrimary = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = {
    icon: 'expand-outline',
    label: t('setlists.view.stageMode'),
    onPress: () => navigation.navigate('LiveStage'),
  };
  return isPrimary ? <Button isIconOnly {...buttonProps} /> : <IconButton {...buttonProps} />;
}

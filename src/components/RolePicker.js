import { useTranslation } from 'react-i18next';
import { ROLES } from '../../functions/shared/roles';
import { SegmentedControl } from './SegmentedControl';

export function RolePicker(controlProps) {
  const { t } = useTranslation();
  const options = ROLES.map((role) => ({ value: role, label: t(`common.roles.${role}`) }));
  return <SegmentedControl label={t('common.role')} options={options} {...controlProps} />;
}

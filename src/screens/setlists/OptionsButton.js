import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';

/** The "…" button that opens the menu of the setlist, set, song or break called `name`. */
export function OptionsButton({ name, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="plain"
      icon="ellipsis-horizontal"
      iconSize={20}
      color="textTertiary"
      label={t('setlists.optionsFor', { name })}
      {...buttonProps}
    />
  );
}

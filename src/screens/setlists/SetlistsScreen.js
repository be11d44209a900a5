import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function SetlistsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.setlists')} />
    </Screen>
  );
}

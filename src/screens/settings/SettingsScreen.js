import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { AccountSection } from './account/AccountSection';
import { BandSection } from './BandSection';
import { ColumnLayout } from './ColumnLayout';
import { LibrarySection } from './LibrarySection';
import { AppearanceSection, ChartSection } from './PreferenceSections';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
      <ColumnLayout
        firstColumn={
          <>
            <ProfileSection />
            <BandSection />
            <ChartSection />
          </>
        }
        secondColumn={
          <>
            <AppearanceSection />
            <LibrarySection />
            <AccountSection />
          </>
        }
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { useLibraryExport } from '../../../hooks/useLibraryExport';

/** Offers the last member an export before the band is deleted. Closes with true to continue. */
export function ExportOfferSheet({ closeSheet }) {
  const { t } = useTranslation();
  const [shareLibrary, isExporting] = useLibraryExport();
  return (
    <Sheet
      title={t('settings.bandDeletion.exportTitle')}
      footer={
        <>
          <Button
            icon="share-outline"
            label={t('settings.library.export')}
            isLoading={isExporting}
            onPress={() => shareLibrary()}
          />
          <Button
            variant="destructive"
            label={t('settings.bandDeletion.continue')}
            onPress={() => closeSheet(true)}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={() => closeSheet()} />
        </>
      }
    >
      <AppText color="textSecondary">{t('settings.bandDeletion.exportMessage')}</AppText>
    </Sheet>
  );
}

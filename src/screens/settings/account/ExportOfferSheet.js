import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { SPACING } from '../../../constants/theme';
import { useLibraryExport } from '../../../hooks/useLibraryExport';

/** Offers the last member an export before the band is deleted. Closes with true to continue. */
export function ExportOfferSheet({ closeSheet }) {
  const { t } = useTranslation();
  const [shareLibrary, isExporting] = useLibraryExport();
  return (
    <Sheet
      title={t('settings.bandDeletion.exportTitle')}
      footer={
        // The next sheet has Cancel in this position, so a double tap cannot delete the band.
        <View style={styles.actions}>
          <Button variant="secondary" label={t('common.cancel')} onPress={() => closeSheet()} />
          <Button
            variant="destructive"
            label={t('settings.bandDeletion.continue')}
            style={styles.continueButton}
            onPress={() => closeSheet(true)}
          />
        </View>
      }
    >
      <AppText color="textSecondary">{t('settings.bandDeletion.exportMessage')}</AppText>
      <Button
        icon="share-outline"
        label={t('settings.library.export')}
        isLoading={isExporting}
        onPress={() => shareLibrary()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  continueButton: { flex: 1 },
});

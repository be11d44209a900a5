import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../constants/theme';
import { useLibraryStore } from '../../contexts/StoresContext';

export function DownloadProgress() {
  const { t } = useTranslation();
  const progress = useLibraryStore((state) => state.downloadProgress);
  if (!progress?.totalCount) return null;

  const message = t('library.downloading', progress);
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
      <ProgressBar label={message} fraction={progress.loadedCount / progress.totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

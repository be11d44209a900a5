import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { useIsTablet } from '../../../hooks/useIsTablet';

/** Says what to do next, under the chart. On a phone, the fields fill the screen of a new song. */
export function ChartHint({ hasSections }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  if (isTablet && !hasSections) {
    return (
      <View style={styles.emptyPane}>
        <EmptyState
          icon="musical-notes-outline"
          title={t('editor.emptyChart.title')}
          message={t('editor.emptyChart.message')}
        />
      </View>
    );
  }
  return (
    <AppText variant="caption" color="textTertiary" isCentered style={styles.hint}>
      {hasSections ? t('editor.chartHint') : t('editor.emptyChart.message')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  emptyPane: { height: 520 },
  hint: { alignSelf: 'center', maxWidth: 240 },
});

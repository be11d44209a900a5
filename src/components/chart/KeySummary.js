import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../AppText';

/**
 * The capo and keys of `display` beside the controls `children`. With neither, it draws nothing.
 */
export function KeySummary({ display: { capo, soundingKey, shapeKey }, children }) {
  const { t } = useTranslation();
  if (capo === 0 && !children) return null;

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        {capo > 0 && (
          <AppText variant="captionBold" color="chordText">
            {t('chart.capo', { capo })}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {capo > 0
            ? t('chart.capoShapes', { soundingKey, shapeKey })
            : t('chart.soundingKey', { soundingKey })}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

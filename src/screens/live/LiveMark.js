import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { SPACING } from '../../constants/theme';

export function LiveMark({ detail }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon name="ellipse" size={8} color="error" />
      <Label color="error">{t('common.tabs.live')}</Label>
      {Boolean(detail) && <Label numberOfLines={1} style={styles.detail}>{`· ${detail}`}</Label>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  detail: { flexShrink: 1 },
});

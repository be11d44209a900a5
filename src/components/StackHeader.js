import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a pushed screen or a detail pane. `children` are its action buttons. */
export function StackHeader({ title, subtitle, hasBackButton = true, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton
          variant="plain"
          icon="chevron-back"
          iconSize={26}
          color="accent"
          label={t('common.back')}
          style={styles.backButton}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
  titles: { flex: 1 },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconRing } from './IconRing';

/** Fills its parent with an empty or error state. `children` are its action buttons. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <IconRing icon={icon} />
      <View style={styles.block}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      <View style={[styles.block, styles.actions]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  block: { width: '100%', maxWidth: 312, gap: SPACING.sm },
  actions: { gap: SPACING.md, marginTop: SPACING.md },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_WIDTH, SPACING } from '../constants/theme';

/** The scrolling body of a form or a page, centered at a readable width. */
export function ScrollContent({ children, contentStyle, ...scrollProps }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, { paddingBottom: insets.bottom + SPACING.xl }]}
      {...scrollProps}
    >
      <View style={[styles.content, contentStyle]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1, width: '100%', maxWidth: READABLE_WIDTH },
});

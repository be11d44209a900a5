import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_WIDTH, SPACING } from '../../constants/theme';

/** A virtualized `List` that fills the rest of a screen, centered at a readable width. */
export function ReadableList({ List = FlashList, ...listProps }) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  return (
    <View style={styles.container}>
      <List
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH },
});

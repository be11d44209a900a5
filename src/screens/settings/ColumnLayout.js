import { StyleSheet, View } from 'react-native';
import { ScrollContent } from '../../components/ScrollContent';
import { SPACING } from '../../constants/theme';
import { useIsTablet } from '../../hooks/useIsTablet';

/** Scrolls two columns, which stand side by side on a tablet and one above the other on a phone. */
export function ColumnLayout({ firstColumn, secondColumn }) {
  const isTablet = useIsTablet();
  return (
    <ScrollContent contentStyle={isTablet && styles.row}>
      <View style={isTablet && styles.column}>{firstColumn}</View>
      <View style={isTablet && styles.column}>{secondColumn}</View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xl, maxWidth: '100%' },
  column: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { Label } from './Label';

/** The label above a card or a group of rows. */
export function SectionHeader({ title }) {
  return (
    <View style={styles.header}>
      <Label role="heading">{title}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});

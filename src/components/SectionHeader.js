import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { Label } from './Label';

/** The label above a card or a group of rows. */
export function SectionHeader({ title, style }) {
  return (
    <View style={[styles.header, style]}>
      <Label role="heading">{title}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});

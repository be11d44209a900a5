import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Label } from './Label';

/** A row of `statistics`, each `{ label, value }`. */
export function StatisticsCard({ statistics }) {
  return (
    <Card style={styles.card}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible style={styles.statistic}>
          <AppText variant="heading">{value}</AppText>
          <Label>{label}</Label>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: 14 },
  statistic: { flexGrow: 1, alignItems: 'center' },
});

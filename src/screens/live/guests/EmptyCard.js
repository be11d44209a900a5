import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SPACING } from '../../../constants/theme';

/** The empty state of one section. */
export function EmptyCard({ icon, message }) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} color="textTertiary" />
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  message: { flex: 1 },
});

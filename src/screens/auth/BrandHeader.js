import { Image, StyleSheet, View } from 'react-native';
import logoImage from '../../../assets/logo.png';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../constants/theme';

export function BrandHeader({ title, message }) {
  return (
    <View style={styles.header}>
      <Image aria-hidden source={logoImage} style={styles.logo} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.sm },
  logo: { width: 80, height: 80, marginBottom: SPACING.md },
});

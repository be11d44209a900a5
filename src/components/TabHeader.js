import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useBandStore } from '../contexts/StoresContext';
import { AppText } from './AppText';

/** The large title of a tab under the band's name. `children` are its action buttons. */
export function TabHeader({ title, children }) {
  const bandName = useBandStore((state) => state.band?.name);
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="captionBold" color="textTertiary" numberOfLines={1}>
          {bandName ?? ' '}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: 10,
  },
  titles: { flex: 1 },
});

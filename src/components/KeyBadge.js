import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { AppText } from './AppText';

/** A song's key and tempo, as in "G · 96". */
export function KeyBadge({ songKey, bpm }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="captionBold" color="textSecondary" style={styles.text}>
        <AppText variant="captionBold" color="chordText" style={styles.text}>
          {songKey}
        </AppText>
        {bpm ? ` · ${bpm}` : null}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceElevated,
  },
  text: { fontSize: 14 },
}));

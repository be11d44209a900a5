import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';

/** `fraction` runs from 0 to 1. `label` is the accessible name. */
export function ProgressBar({ fraction, label }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceElevated,
  },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));

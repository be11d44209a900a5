import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { createStylesHook } from '../hooks/createStylesHook';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Label } from './Label';

/** Steps the number `value` between `min` and `max`. It shows `valueText` under `label`. */
export function Stepper({
  label,
  value,
  valueText = String(value),
  min,
  max,
  step = 1,
  decrementLabel,
  incrementLabel,
  onChange,
  style,
}) {
  const styles = useStyles();
  const { haptics } = useServices();

  function changeValue(delta) {
    haptics.playLightImpact();
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        variant="plain"
        icon="remove"
        label={decrementLabel}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <View accessible role="status" aria-label={`${label}: ${valueText}`} style={styles.readout}>
        <Label numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {label}
        </Label>
        <AppText variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {valueText}
        </AppText>
      </View>
      <IconButton
        variant="plain"
        icon="add"
        label={incrementLabel}
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceElevated,
  },
  // The readout overlaps the buttons' padding, so that two steppers fit a 360 pt screen.
  readout: { flex: 1, alignItems: 'center', marginHorizontal: -12, pointerEvents: 'none' },
}));

import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Five segments still fit a 360 pt screen at this system text size. */
const MAX_SEGMENT_FONT_SCALE = 1.25;

/** A single choice among a few `options`, each `{ value, label }`, in one row. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionBold"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_SEGMENT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  control: {
    flexDirection: 'row',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.primary },
}));

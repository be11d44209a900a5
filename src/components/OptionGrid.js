import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A keypad of short `options` (strings or numbers), such as keys or chord qualities. */
export function OptionGrid({
  options,
  columnCount = 6,
  color = 'textPrimary',
  isSelected,
  onSelect,
}) {
  const styles = useStyles();
  // Rounded down, so that a full row never exceeds 100% and wraps early.
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%`;
  return (
    <View style={styles.grid}>
      {options.map((option) => (
        <View key={option} style={[styles.cell, { width: cellWidth }]}>
          <Touchable
            role={isSelected ? 'radio' : 'button'}
            aria-checked={isSelected?.(option)}
            style={[styles.option, isSelected?.(option) && styles.selected]}
            onPress={() => onSelect(option)}
          >
            <AppText
              variant="rowTitle"
              color={isSelected?.(option) ? 'onPrimary' : color}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {option}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  option: {
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceElevated,
  },
  selected: { backgroundColor: colors.primary },
  label: { fontSize: 15 },
}));

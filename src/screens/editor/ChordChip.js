import { View } from 'react-native';
import { ChartText, getFontStyle } from '../../components/chart/ChartText';
import { RADIUS } from '../../constants/theme';
import { isChordToken } from '../../domain/chords/parseChord';
import { createStylesHook } from '../../hooks/createStylesHook';

const VERTICAL_MARGIN = 1.5;

/**
 * The chord of `segment`, marked if it cannot be parsed. It is drawn at `left` in a chord row that
 * starts at `top`.
 */
export function ChordChip({ segment, metrics, left, top, isSelected = false }) {
  const styles = useStyles();
  const isParseable = isChordToken(segment.chord);
  return (
    <View
      style={[
        styles.chip,
        {
          left,
          top,
          width: segment.chordWidth,
          height: metrics.chordRowHeight - 2 * VERTICAL_MARGIN,
        },
        !isParseable && styles.unparseableChip,
        isSelected && styles.selectedChip,
      ]}
    >
      <ChartText
        style={[
          getFontStyle(metrics.chord),
          isParseable ? styles.name : styles.unparseableName,
          isSelected && styles.selectedName,
        ]}
      >
        {segment.chord}
      </ChartText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: VERTICAL_MARGIN,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.chordTint,
    pointerEvents: 'none',
  },
  unparseableChip: { backgroundColor: colors.errorTint },
  selectedChip: { backgroundColor: colors.primary },
  name: { color: colors.chordText },
  unparseableName: { color: colors.error, textDecorationLine: 'underline' },
  selectedName: { color: colors.onPrimary },
}));

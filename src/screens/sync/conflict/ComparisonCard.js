import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { SideLabel, SIDES } from './SideLabel';

/** The padding and the border on each side of a half. */
const SIDE_INSET = SPACING.md + 1;

/** A card with a labelled half for each version, which `renderSide(side, contentWidth)` fills. */
export function ComparisonCard({ width, isSideBySide, renderSide }) {
  const styles = useStyles();
  const contentWidth = (isSideBySide ? width / 2 : width) - 2 * SIDE_INSET;
  const dividerStyle = isSideBySide ? styles.leftDivider : styles.topDivider;
  return (
    <Card style={[styles.card, isSideBySide && styles.row]}>
      {SIDES.map((side) => (
        <View
          key={side}
          style={[
            styles.side,
            isSideBySide && styles.column,
            side === 'mine' ? styles.mine : dividerStyle,
          ]}
        >
          <SideLabel side={side} />
          {renderSide(side, contentWidth)}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  side: { gap: SPACING.xs, padding: SPACING.md, borderColor: colors.border },
  column: { width: '50%' },
  mine: { backgroundColor: colors.accentTint },
  leftDivider: { borderLeftWidth: 1 },
  topDivider: { borderTopWidth: 1 },
}));

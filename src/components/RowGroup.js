import { Children } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';

/** One row's part of a card, so that the rows of a virtualized list look like a `RowGroup`. */
export function GroupedRow({ isFirst, isLast, style, ...viewProps }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, isFirst && styles.first, isLast && styles.last, style]}
      {...viewProps}
    />
  );
}

/** A card with a separator between its children. */
export function RowGroup({ children, ...viewProps }) {
  const rows = Children.toArray(children);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));

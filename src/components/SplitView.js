import { View } from 'react-native';
import { createStylesHook } from '../hooks/createStylesHook';
import { useIsTablet } from '../hooks/useIsTablet';

/** Shows the list `children`, and on a tablet the `detail` element beside it, if there is one. */
export function SplitView({ children, detail }) {
  const styles = useStyles();
  const isSplit = useIsTablet() && Boolean(detail);
  return (
    <View style={styles.container}>
      <View style={isSplit ? styles.listPane : styles.pane}>{children}</View>
      {isSplit && <View style={styles.pane}>{detail}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: {
    width: '33%',
    minWidth: 320,
    maxWidth: 400,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));

import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../hooks/createStylesHook';

/**
 * The root of every screen. It clears the status bar and the side insets, and shrinks above the
 * keyboard. `BottomBar`, `ScrollContent` or the tab bar clears the bottom inset.
 */
export function Screen({ children, style }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android needs "padding" too: an edge-to-edge window does not resize for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

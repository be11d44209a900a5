import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { TOAST_DURATION_MS } from '../../constants/toast';
import { useOverlayStore } from '../../contexts/StoresContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { Banner } from '../Banner';

/** Below the header, a toast covers no main action and the keyboard cannot cover it. */
const HEADER_HEIGHT = 64;

export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);
  const hideToast = useOverlayStore((state) => state.hideToast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [hideToast, toast]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  return (
    <View
      style={[
        styles.layer,
        { top: insets.top + HEADER_HEIGHT },
        toast.onAction && styles.interactive,
      ]}
    >
      <Banner
        tone={isError ? 'error' : 'success'}
        icon={isError ? 'alert-circle' : 'checkmark-circle'}
        message={toast.message}
        actionLabel={toast.actionLabel}
        onAction={() => {
          hideToast();
          toast.onAction();
        }}
        style={styles.toast}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  interactive: { pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 440,
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: '0 6px 20px #00000055',
  },
}));

import { useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStores } from '../../contexts/StoresContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { AppText } from '../AppText';
import { NonDraggableArea } from './NonDraggableArea';
import { SheetIdContext, useSheetLifecycle } from './useSheetLifecycle';

const MAX_SHEET_WIDTH = 560;

/**
 * The root element of a component passed to `openSheet`. Its content scrolls above `footer`.
 * With `isFullHeight`, it has a fixed height and leaves scrolling to a list among `children`.
 * While `hasUnsavedInput`, only its own buttons close it, so a stray tap loses no typed text.
 */
export function Sheet({
  title,
  subtitle,
  label = title,
  footer,
  isFullHeight = false,
  hasUnsavedInput = false,
  backdropOpacity = 0.6,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const id = useContext(SheetIdContext);
  const { closeSheet, removeSheet } = useStores().overlay.getState();
  const sheetRef = useRef(null);
  // ActionSheet repositions itself only when its own frame changes. It calls onOpen at each layout
  // of the window, so a padding that alternates there keeps it on screen after a rotation.
  const [paddingTop, setPaddingTop] = useState(1);

  return (
    <>
      <ActionSheet
        ref={sheetRef}
        // iOS cannot present a native modal while another one closes; plain views can stack.
        isModal={false}
        // The library adds a back handler at each layout and removes only the last one.
        closeOnPressBack={false}
        gestureEnabled={!isFullHeight && !hasUnsavedInput}
        headerAlwaysVisible
        drawUnderStatusBar={false}
        defaultOverlayOpacity={backdropOpacity}
        backdropProps={{ role: 'button', 'aria-label': t('common.close') }}
        containerStyle={[styles.container, isFullHeight && styles.fullHeight, { paddingTop }]}
        indicatorStyle={styles.indicator}
        closeOnTouchBackdrop={!hasUnsavedInput}
        onOpen={() => setPaddingTop((padding) => 1 - padding)}
        onBeforeClose={() => closeSheet(id)}
        onClose={() => removeSheet(id)}
      >
        <View
          role="dialog"
          aria-label={label}
          style={isFullHeight ? styles.fill : styles.shrink}
          onAccessibilityEscape={() => closeSheet(id)}
        >
          {Boolean(title) && (
            <View style={styles.header}>
              <AppText role="heading" variant="heading" numberOfLines={3}>
                {title}
              </AppText>
              {Boolean(subtitle) && <AppText color="textSecondary">{subtitle}</AppText>}
            </View>
          )}
          {isFullHeight ? (
            <NonDraggableArea style={[styles.fill, styles.content]}>{children}</NonDraggableArea>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </ActionSheet>
      <SheetTransition sheetRef={sheetRef} isDismissible={!hasUnsavedInput} />
    </>
  );
}

/** Slides the sheet in and out. As its own component, it closes the sheet without rendering it. */
function SheetTransition({ sheetRef, isDismissible }) {
  const { isClosing } = useSheetLifecycle({ isDismissible });
  useEffect(() => {
    // ActionSheet only notices a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    if (isClosing) sheetRef.current.hide();
    else sheetRef.current.show();
  }, [isClosing, sheetRef]);
  return null;
}

const useStyles = createStylesHook((colors) => ({
  container: {
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { height: '88%' },
  indicator: { width: 40, height: 5, marginVertical: 10, backgroundColor: colors.border },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));

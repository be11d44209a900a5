import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from '../../contexts/StoresContext';
import { Toast } from './Toast';
import { SheetIdContext } from './useSheetLifecycle';

/** Draws the open sheets and the toast over `children`. Screen readers reach only the top layer. */
export function OverlayHost({ children }) {
  const sheets = useOverlayStore((state) => state.sheets);
  const topSheet = sheets.findLast((sheet) => !sheet.isClosing);

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={Boolean(topSheet)} style={styles.fill}>
        {children}
      </View>
      {sheets.map(({ id, Component, props, isClosing }) => (
        <View
          key={id}
          testID={isClosing ? 'closing-sheet' : 'sheet'}
          collapsable={false}
          aria-hidden={id !== topSheet?.id}
          style={[styles.sheetLayer, isClosing && styles.closing]}
        >
          <SheetContent sheetId={id} Component={Component} componentProps={props} />
        </View>
      ))}
      <Toast />
    </View>
  );
}

/** Memoized, so that closing a sheet does not delay the repaint of the edit that it made. */
const SheetContent = memo(function SheetContent({ sheetId, Component, componentProps }) {
  const closeSheet = useOverlayStore((state) => state.closeSheet);
  return (
    <SheetIdContext value={sheetId}>
      <Component {...componentProps} closeSheet={(result) => closeSheet(sheetId, result)} />
    </SheetIdContext>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheetLayer: { position: 'absolute', inset: 0 },
  closing: { pointerEvents: 'none' },
});

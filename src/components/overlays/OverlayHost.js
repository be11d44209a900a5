import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from '../../contexts/StoresContext';
import { SheetEntryContext } from './Sheet';
import { Toast } from './Toast';

/** Draws the open sheets and the toast over `children`. Screen readers reach only the top layer. */
export function OverlayHost({ children }) {
  const sheets = useOverlayStore((state) => state.sheets);
  const closeSheet = useOverlayStore((state) => state.closeSheet);
  const topSheet = sheets.findLast((sheet) => !sheet.isClosing);

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={Boolean(topSheet)} style={styles.fill}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <View
          key={sheet.id}
          testID={sheet.isClosing ? 'closing-sheet' : 'sheet'}
          collapsable={false}
          aria-hidden={sheet !== topSheet}
          style={[styles.sheetLayer, sheet.isClosing && styles.closing]}
        >
          <SheetEntryContext value={sheet}>
            <sheet.Component
              {...sheet.props}
              closeSheet={(result) => closeSheet(sheet.id, result)}
            />
          </SheetEntryContext>
        </View>
      ))}
      <Toast />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheetLayer: { position: 'absolute', inset: 0 },
  closing: { pointerEvents: 'none' },
});

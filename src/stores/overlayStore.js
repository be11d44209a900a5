import { createStore } from 'zustand/vanilla';

/** The stack of open bottom sheets and the current toast, which `OverlayHost` renders. */
export function createOverlayStore() {
  let nextSheetId = 1;

  return createStore((set, get) => ({
    sheets: [],
    toast: null,

    /** Shows `<Component {...props} closeSheet />`; resolves with the argument of `closeSheet`. */
    openSheet(Component, props) {
      return new Promise((resolve) => {
        const sheet = { id: nextSheetId++, Component, props, resolve, isClosing: false };
        set({ sheets: [...get().sheets, sheet] });
      });
    },

    /** Resolves the sheet's promise at once and starts its exit animation. */
    closeSheet(sheetId, result) {
      const { sheets } = get();
      sheets.find((sheet) => sheet.id === sheetId)?.resolve(result);
      set({
        sheets: sheets.map((sheet) =>
          sheet.id === sheetId ? { ...sheet, isClosing: true } : sheet,
        ),
      });
    },

    closeAllSheets() {
      get().sheets.forEach((sheet) => get().closeSheet(sheet.id));
    },

    removeSheet(sheetId) {
      set({ sheets: get().sheets.filter((sheet) => sheet.id !== sheetId) });
    },

    /** `toast` is `{ message, tone?: 'error', actionLabel?, onAction? }`. */
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}

const TOUCH_OPTIONS = { hasTouch: true, isMobile: true };

/** Playwright context options by device. */
export const DEVICES = {
  smallPhone: { ...TOUCH_OPTIONS, viewport: { width: 360, height: 740 } },
  phone: { ...TOUCH_OPTIONS, viewport: { width: 390, height: 844 } },
  tablet: { ...TOUCH_OPTIONS, viewport: { width: 1180, height: 820 } },
};

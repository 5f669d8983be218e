export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const SMALL_PHONE = { ...PHONE, viewport: { width: 360, height: 740 } };
export const LANDSCAPE_PHONE = { ...PHONE, viewport: { width: 844, height: 390 } };
export const TABLET = { ...PHONE, viewport: { width: 820, height: 1180 } };
export const DESKTOP = { viewport: { width: 1440, height: 900 }, hasTouch: false, isMobile: false };

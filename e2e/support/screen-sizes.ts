/** Points, with the safe area insets of a phone with a notch, a small phone and a tablet. */
export const SCREEN_SIZES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

export type ScreenSizeName = keyof typeof SCREEN_SIZES;

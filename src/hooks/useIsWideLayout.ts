import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH_PT = 700;
// A phone in landscape is wide enough for panes, but too low.
const WIDE_MIN_HEIGHT_PT = 500;

/** True where panels are panes, dialogs and popovers; false where they are bottom sheets. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_MIN_WIDTH_PT && height >= WIDE_MIN_HEIGHT_PT;
}

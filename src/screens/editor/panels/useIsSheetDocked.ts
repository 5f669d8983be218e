import { useWindowDimensions } from 'react-native';

const DOCKING_MIN_WIDTH_PT = 560;

/** True in landscape, where a phone's sheet stands at the right edge at full height, with the diagram beside it. */
export function useIsSheetDocked(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= DOCKING_MIN_WIDTH_PT;
}

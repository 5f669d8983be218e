import { useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { setPanelLayout } from './panelStore';

/** Below this window width, two panes would leave the canvas less than 470 pt. */
const TWO_PANES_MIN_WIDTH_PT = 1010;

/** Fits the panels to the window. It runs from start-up on, so that the editor's first render has the final panes. */
export function usePanelLayout(): void {
  const isWide = useIsWideLayout();
  const hasTwoPanes = useWindowDimensions().width >= TWO_PANES_MIN_WIDTH_PT;

  useLayoutEffect(() => {
    setPanelLayout(isWide ? (hasTwoPanes ? 'twoPanes' : 'onePane') : 'sheets');
  }, [isWide, hasTwoPanes]);
}

import { useEffect, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDocumentStore } from '../../../../store/documentStore';
import type { Insets } from './viewport';
import { getFittedViewport, isCenterInView, jumpToViewport, revealKeys, useViewportStore } from './viewportStore';

/**
 * Fits the diagram on the first layout. After a rotation or a resize, what was in the middle stays there, unless that
 * would hide a selection that was in view.
 */
function resizeCanvas(width: number, height: number): void {
  const { frame, viewport } = useViewportStore.getState();
  // A screen that another one covers is laid out without a size.
  if (width === 0 || height === 0 || (width === frame.width && height === frame.height)) return;
  const { selection } = useDocumentStore.getState();
  const wasSelectionInView = isCenterInView(selection);
  useViewportStore.setState({ frame: { ...frame, width, height } });
  if (frame.width === 0) {
    jumpToViewport(getFittedViewport());
  } else {
    const x = viewport.x + (width - frame.width) / 2;
    jumpToViewport({ ...viewport, x, y: viewport.y + (height - frame.height) / 2 });
    if (wasSelectionInView && !isCenterInView(selection)) revealKeys(selection);
  }
}

/** A bar that grows by less than this is not a reason to scroll. */
const COVERING_INSET_CHANGE_PT = 48;

function setInsets(insets: Insets): void {
  const previousInsets = useViewportStore.getState().insets;
  useViewportStore.setState({ insets });
  const growth = Math.max(insets.bottom - previousInsets.bottom, insets.right - previousInsets.right);
  if (growth >= COVERING_INSET_CHANGE_PT) revealKeys(useDocumentStore.getState().selection);
}

/** Keeps the store's frame and insets current, and each diagram fitted when it appears. Returns the layout handler. */
export function useCanvasFrame(viewRef: RefObject<View | null>, insets: Insets): (event: LayoutChangeEvent) => void {
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const frameBottom = useViewportStore(({ frame }) => frame.y + frame.height);
  const keyboardInset = keyboardHeight > 0 ? keyboardHeight - (windowHeight - frameBottom) : 0;
  const { top, right, left } = insets;
  const bottom = Math.max(insets.bottom, keyboardInset);

  useEffect(() => setInsets({ top, right, bottom, left }), [top, right, bottom, left]);

  useEffect(() => {
    const unsubscribe = useDocumentStore.subscribe((state, previousState) => {
      if (state.diagramIndex !== previousState.diagramIndex || state.openCount !== previousState.openCount) {
        jumpToViewport(getFittedViewport());
      }
    });
    return () => {
      unsubscribe();
      useViewportStore.setState(useViewportStore.getInitialState());
    };
  }, []);

  return ({ nativeEvent: { layout } }) => {
    resizeCanvas(layout.width, layout.height);
    viewRef.current?.measureInWindow((x, y, width) => {
      if (width > 0) useViewportStore.setState(({ frame }) => ({ frame: { ...frame, x, y } }));
    });
  };
}

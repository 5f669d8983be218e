import type { Bounds } from '@terrace/layout';
import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { shallow } from 'zustand/shallow';
import { useDocumentStore } from '../../../../store/documentStore';
import type { Insets } from './viewport';
import { getFittedViewport, isCenterInView, jumpToViewport, revealKeys, useViewportStore } from './viewportStore';

/** After a rotation or a resize, what was in the middle stays there, unless that would hide a selection in view. */
function setFrame(newFrame: Bounds): void {
  const { width, height } = newFrame;
  const { frame, viewport } = useViewportStore.getState();
  if (shallow(frame, newFrame)) return;
  const { selection } = useDocumentStore.getState();
  const wasSelectionInView = isCenterInView(selection);
  useViewportStore.setState({ frame: newFrame });
  if (frame.width > 0 && (width !== frame.width || height !== frame.height)) {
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

/** Keeps the store's insets current: `insets`, or the keyboard where that covers more. */
function useInsets(insets: Insets): void {
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const frameBottom = useViewportStore(({ frame }) => frame.y + frame.height);
  const keyboardInset = keyboardHeight > 0 ? keyboardHeight - (windowHeight - frameBottom) : 0;
  const { top, right, left } = insets;
  const bottom = Math.max(insets.bottom, keyboardInset);
  useLayoutEffect(() => setInsets({ top, right, bottom, left }), [top, right, bottom, left]);
}

interface CanvasFrameProps {
  readonly insets: Insets;
  /** Mounted once the store has the frame and the fitted viewport. */
  readonly children: ReactNode;
}

/** Fills its parent, keeps the store's frame and insets current, and fits each diagram when it appears. */
export function CanvasFrame({ insets, children }: CanvasFrameProps): ReactNode {
  const viewRef = useRef<View>(null);
  const [isMeasured, setIsMeasured] = useState(false);
  const [isFitted, setIsFitted] = useState(false);
  useInsets(insets);

  const measureFrame = useCallback(() => {
    const rectangle = viewRef.current?.getBoundingClientRect();
    // A screen that another one covers is laid out without a size.
    if (rectangle === undefined || rectangle.width === 0 || rectangle.height === 0) return;
    setFrame({ x: rectangle.x, y: rectangle.y, width: rectangle.width, height: rectangle.height });
    setIsMeasured(true);
  }, []);

  // Measuring here, and not only on the layout event, puts the diagram into the screen's first frame.
  useLayoutEffect(() => {
    measureFrame();
    return () => useViewportStore.setState(useViewportStore.getInitialState());
  }, [measureFrame]);

  // One render after the measurement, because the insets depend on the width.
  useLayoutEffect(() => {
    function fitDiagram(): void {
      jumpToViewport(getFittedViewport());
      setIsFitted(true);
    }
    if (!isMeasured) return undefined;
    fitDiagram();
    return useDocumentStore.subscribe((state, previousState) => {
      if (state.diagramIndex !== previousState.diagramIndex) fitDiagram();
    });
  }, [isMeasured]);

  return (
    <View ref={viewRef} collapsable={false} testID="canvas-frame" style={styles.frame} onLayout={measureFrame}>
      {isFitted && children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });

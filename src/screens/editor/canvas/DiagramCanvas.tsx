import { getDiagram, type Diagram, type DmnDocument, type NodeKey } from '@terrace/dmn';
import { addPoints, type Point } from '@terrace/layout';
import { useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../../hooks/useServices';
import { createThemedStyles } from '../../../theme';
import { useEditorState } from '../useEditorState';
import { AccessibilityLayer } from './accessibility/AccessibilityLayer';
import { InstructionBanner, RefusalBanner } from './CanvasBanner';
import { DiagramDrawing } from './drawing/DiagramDrawing';
import { EmptyCanvasHint } from './EmptyCanvasHint';
import type { CanvasEffects } from './gestures/types';
import { useCanvasGesture } from './gestures/useCanvasGesture';
import { useMouse, useWheel } from './gestures/useMouse';
import { SelectionHandles } from './handles/SelectionHandles';
import { RenameField } from './RenameField';
import { useCanvasModes } from './useCanvasModes';
import { CanvasFrame } from './viewport/CanvasFrame';
import { useLiveViewport, type LiveViewport } from './viewport/useLiveViewport';
import type { Insets } from './viewport/viewport';
import { useViewportStore } from './viewport/viewportStore';

interface CanvasCallbacks {
  onOpenLogic(elementKey: NodeKey): void;
  /** What lies under `windowPoint` is already selected. */
  onContextMenu(windowPoint: Point): void;
}

interface DiagramCanvasProps extends CanvasCallbacks {
  /** How much of each side the screen's bars and sheets cover. The canvas accounts for the keyboard itself. */
  readonly insets: Insets;
  /** Leaves the selection with only its outline, as while a sheet shows its properties. */
  readonly hidesHandles?: boolean;
}

/** Returns one object for the life of the canvas, which calls the latest `callbacks`. */
function useCanvasEffects(callbacks: CanvasCallbacks): CanvasEffects {
  const { haptics } = useServices();
  const callbacksRef = useRef(callbacks);
  useLayoutEffect(() => {
    callbacksRef.current = callbacks;
  });
  return useMemo(
    () => ({
      playHaptic: (event) => haptics?.playHaptic(event),
      openLogic: (elementKey) => callbacksRef.current.onOpenLogic(elementKey),
      openContextMenu: (viewPoint) =>
        callbacksRef.current.onContextMenu(addPoints(viewPoint, useViewportStore.getState().frame)),
    }),
    [haptics],
  );
}

/** A web view follows a tap with a click, which would blur the field or press the button that the tap has opened. */
function suppressClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

/** Returns null while the document closes. */
function useCurrentDiagram(): { document: DmnDocument; diagram: Diagram; diagramIndex: number } | null {
  const document = useEditorState((state) => state.document);
  const diagramIndex = useEditorState((state) => state.diagramIndex);
  return document && { document, diagram: getDiagram(document, diagramIndex), diagramIndex };
}

/** What lies under the pointer's gestures. */
function SurfaceContent({
  live,
  effects,
}: {
  readonly live: LiveViewport;
  readonly effects: CanvasEffects;
}): ReactNode {
  const current = useCurrentDiagram();
  return (
    current && (
      <>
        <DiagramDrawing {...current} live={live} />
        <AccessibilityLayer {...current} effects={effects} />
      </>
    )
  );
}

/** What lies above the surface, and takes its own touches. */
function FloatingContent({ insets, hidesHandles }: Omit<DiagramCanvasProps, keyof CanvasCallbacks>): ReactNode {
  const current = useCurrentDiagram();
  return (
    current && (
      <>
        {current.diagram.shapes.length === 0 && (
          <EmptyCanvasHint insets={insets} isReadOnly={current.document.isReadOnly} />
        )}
        {!hidesHandles && <SelectionHandles {...current} />}
        <RenameField {...current} />
        <InstructionBanner {...current} insets={insets} />
        <RefusalBanner insets={insets} />
      </>
    )
  );
}

/** Only its content follows the document, so an edit does not configure the gesture again. */
function CanvasSurface({ insets, hidesHandles, ...callbacks }: DiagramCanvasProps): ReactNode {
  const styles = useStyles();
  const canvasRef = useRef<View>(null);
  const surfaceRef = useRef<View>(null);
  const effects = useCanvasEffects(callbacks);
  const live = useLiveViewport();
  useCanvasModes();
  const gesture = useCanvasGesture(live, effects);
  const hoverProps = useMouse(surfaceRef, live, effects);
  useWheel(canvasRef, live);

  return (
    <View ref={canvasRef} style={styles.canvas}>
      <GestureDetector gesture={gesture}>
        <View
          ref={surfaceRef}
          collapsable={false}
          testID="canvas"
          style={StyleSheet.absoluteFill}
          onTouchEnd={suppressClick}
          {...hoverProps}
        >
          <SurfaceContent live={live} effects={effects} />
        </View>
      </GestureDetector>
      <FloatingContent insets={insets} hidesHandles={hidesHandles} />
    </View>
  );
}

/** The current diagram of the open document, with everything that drawing on it needs. It fills its parent. */
export function DiagramCanvas(props: DiagramCanvasProps): ReactNode {
  return (
    <CanvasFrame insets={props.insets}>
      <CanvasSurface {...props} />
    </CanvasFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
}));

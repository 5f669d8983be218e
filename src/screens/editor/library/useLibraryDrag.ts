import type { ElementKind } from '@terrace/dmn';
import { containsPoint, subtractPoints, type Point } from '@terrace/layout';
import { useRef } from 'react';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { createStore } from '../../../store/createStore';
import { convertWindowPoint, getFreeArea, useViewportStore } from '../canvas/viewport/viewportStore';
import { closeSheet } from '../panels/panelStore';

const ACTIVATION_DISTANCE_PT = 10;

interface DraggedElement {
  readonly kind: ElementKind;
  readonly windowPoint: Point;
  readonly canDrop: boolean;
}

export const useLibraryDragStore = createStore<{ readonly element: DraggedElement | null }>({ element: null });

interface LibraryDragParameters {
  readonly kind: ElementKind;
  /** A row of a scrolling list leaves vertical movement to that list. */
  readonly direction: 'horizontal' | 'any';
  readonly isEnabled: boolean;
  /** `center` is the diagram point of a drop, and undefined for a press. */
  onAdd(center?: Point): void;
}

export interface LibraryDrag {
  readonly gesture: PanGesture;
  onPress(): void;
}

/** Returns the diagram point under `windowPoint`, unless that is outside the canvas or on a bar or sheet. */
function findDropPoint(windowPoint: Point): Point | undefined {
  const state = useViewportStore.getState();
  const isFree = containsPoint(getFreeArea(state), subtractPoints(windowPoint, state.frame));
  return isFree ? convertWindowPoint(windowPoint) : undefined;
}

/** Lets a library entry add its element with a press, or by being dragged onto the canvas. */
export function useLibraryDrag({ kind, direction, isEnabled, onAdd }: LibraryDragParameters): LibraryDrag {
  // A web view ends a mouse drag with a click on the entry, which must not add a second element.
  const expectsClickRef = useRef(false);
  const addElement = (center?: Point): void => {
    closeSheet();
    onAdd(center);
  };
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(() => {
      expectsClickRef.current = false;
    })
    .onStart(({ pointerType }) => {
      expectsClickRef.current = pointerType === PointerType.MOUSE;
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => {
      const canDrop = findDropPoint({ x, y }) !== undefined;
      useLibraryDragStore.setState({ element: { kind, windowPoint: { x, y }, canDrop } });
    })
    .onEnd(({ absoluteX: x, absoluteY: y }, isCompleted) => {
      useLibraryDragStore.setState({ element: null });
      const center = isCompleted ? findDropPoint({ x, y }) : undefined;
      if (center) {
        addElement(center);
      }
    });
  if (direction === 'horizontal') {
    gesture.activeOffsetX([-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT]);
  } else {
    gesture.minDistance(ACTIVATION_DISTANCE_PT);
  }
  const handlePress = (): void => {
    if (!expectsClickRef.current) {
      addElement();
    }
    expectsClickRef.current = false;
  };
  return { gesture, onPress: handlePress };
}

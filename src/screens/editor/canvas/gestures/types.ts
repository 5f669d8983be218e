import type { NodeKey } from '@terrace/dmn';
import type { Point } from '@terrace/layout';
import type { HapticEvent } from '@terrace/services';
import type { Preview } from '../previewStore';

export interface PointerSample {
  /** In diagram coordinates. */
  readonly point: Point;
  /** In the coordinates of the canvas view. */
  readonly viewPoint: Point;
  readonly zoom: number;
  /** A mouse is precise, so its targets are smaller than a finger's. */
  readonly isMouse: boolean;
}

export interface Press extends PointerSample {
  /** True when the press adds to the selection or removes from it. */
  readonly isAdditive: boolean;
}

/** What moving one pointer does now. The UI thread pans for `pan`, and scrolls at the border for `drag`. */
export type PointerMode = 'none' | 'pan' | 'drag';

/** A drag changes nothing before `finish`, so canceling it is to discard it. */
export interface Drag {
  update(sample: PointerSample): Preview;
  finish(sample: PointerSample): void;
}

/** What gestures need from the screen around the canvas. */
export interface CanvasEffects {
  playHaptic(event: HapticEvent): void;
  openLogic(elementKey: NodeKey): void;
  openContextMenu(viewPoint: Point): void;
}

/** A pointer that moves no further than this on screen still taps. */
export function getTapSlop(isMouse: boolean): number {
  'worklet';
  return isMouse ? 3 : 8;
}

/** Returns the distance in diagram points within which a drag snaps: 6 pt on screen, but never far in the diagram. */
export function getSnapTolerance(zoom: number): number {
  return Math.min(6 / zoom, 16);
}

import type { View } from 'react-native';
import type { KeyModifiers } from './keyboard';
import type { Unsubscribe } from './unsubscribe';

/** Position in points, relative to the subscribed view and to the window. */
export interface MousePosition {
  readonly x: number;
  readonly y: number;
  readonly windowX: number;
  readonly windowY: number;
}

/** A trackpad pinch is reported as a wheel movement with `hasPrimary`. */
export interface WheelMovement extends MousePosition, KeyModifiers {
  readonly deltaX: number;
  readonly deltaY: number;
}

export type Cursor =
  | 'default'
  | 'pointer'
  | 'move'
  | 'grabbing'
  | 'crosshair'
  | 'not-allowed'
  | 'nwse-resize'
  | 'nesw-resize'
  | 'ns-resize'
  | 'col-resize';

/** The parts of mouse input that React Native has no API for. */
export interface MouseService {
  subscribeToWheel(view: View, listener: (movement: WheelMovement) => void): Unsubscribe;
  subscribeToContextMenu(view: View, listener: (position: MousePosition) => void): Unsubscribe;
  setCursor(view: View, cursor: Cursor): void;
}

import type { ConnectionKind, ElementKind, NodeKey } from '@terrace/dmn';
import { createStore } from '../../../store/createStore';
import { commitPendingInput } from '../../../store/documentStore';

export type Tool =
  | { readonly type: 'select' }
  /** The next tap adds an element there. */
  | { readonly type: 'add'; readonly elementKind: ElementKind }
  /** Without `connectionKind`, the two ends decide the kind. */
  | { readonly type: 'connect'; readonly connectionKind?: ConnectionKind };

export const SELECT_TOOL: Tool = { type: 'select' };

interface CanvasState {
  readonly tool: Tool;
  /** The shape from which the next tapped shape is connected. */
  readonly connectionSourceKey: NodeKey | null;
  /** The shape whose label is being edited in place. */
  readonly renamingKey: NodeKey | null;
  /** While true, a tap adds to the selection or removes from it, as Shift does with a mouse. */
  readonly isMultiSelecting: boolean;
}

const IDLE_STATE: CanvasState = {
  tool: SELECT_TOOL,
  connectionSourceKey: null,
  renamingKey: null,
  isMultiSelecting: false,
};

export const useCanvasStore = createStore<CanvasState>(IDLE_STATE);

/** Enters one mode and leaves all others, keeping any typed name. */
function enterMode(state: Partial<CanvasState>): void {
  commitPendingInput();
  useCanvasStore.setState({ ...IDLE_STATE, ...state });
}

export function setTool(tool: Tool): void {
  enterMode({ tool });
}

export function setMultiSelecting(isMultiSelecting: boolean): void {
  enterMode({ isMultiSelecting });
}

export function startRenaming(shapeKey: NodeKey): void {
  enterMode({ renamingKey: shapeKey });
}

/** Connects from `shapeKey` to the shape that is tapped next, once. The tool stays Select. */
export function startConnecting(shapeKey: NodeKey): void {
  enterMode({ connectionSourceKey: shapeKey });
}

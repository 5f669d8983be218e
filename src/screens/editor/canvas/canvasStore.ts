import type { ConnectionVerdict, ConnectionKind, ElementKind, NodeKey, Shape } from '@terrace/dmn';
import { createStore } from '../../../store/createStore';
import { commitPendingInput } from '../../../store/documentStore';

export type Tool =
  | { readonly type: 'select' }
  /** The next tap adds an element there. */
  | { readonly type: 'add'; readonly elementKind: ElementKind }
  /** Without `connectionKind`, the two ends decide the kind. */
  | { readonly type: 'connect'; readonly connectionKind?: ConnectionKind };

export const SELECT_TOOL: Tool = { type: 'select' };

/** Why a connection cannot end on `shape`. */
export interface Refusal {
  readonly shape: Shape;
  readonly verdict: Extract<ConnectionVerdict, { isAllowed: false }>;
}

interface CanvasState {
  readonly tool: Tool;
  /** The shape from which the next tapped shape is connected. */
  readonly connectionSourceKey: NodeKey | null;
  /** The shape whose label is being edited in place. */
  readonly renamingKey: NodeKey | null;
  /** While true, a tap adds to the selection or removes from it, as Shift does with a mouse. */
  readonly isMultiSelecting: boolean;
  /** The connection that was refused last, for as long as its reason is shown. */
  readonly refusal: Refusal | null;
}

const IDLE_STATE: CanvasState = {
  tool: SELECT_TOOL,
  connectionSourceKey: null,
  renamingKey: null,
  isMultiSelecting: false,
  refusal: null,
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

export function finishRenaming(shapeKey: NodeKey): void {
  if (useCanvasStore.getState().renamingKey === shapeKey) enterMode({});
}

export function setRefusal(refusal: Refusal | null): void {
  useCanvasStore.setState((state) => (state.refusal === refusal ? state : { refusal }));
}

/** True while a tap simply selects, so that the selection's handles apply. */
export function selectIsIdle({ tool, connectionSourceKey, renamingKey, isMultiSelecting }: CanvasState): boolean {
  return tool.type === 'select' && connectionSourceKey === null && renamingKey === null && !isMultiSelecting;
}

/** True while taps and drags choose the ends of a connection. */
export function selectIsConnecting({ tool, connectionSourceKey }: CanvasState): boolean {
  return tool.type === 'connect' || connectionSourceKey !== null;
}

export function selectConnectionKind({ tool }: CanvasState): ConnectionKind | undefined {
  return tool.type === 'connect' ? tool.connectionKind : undefined;
}

/** Goes back one step: from choosing a target to the Connect tool, and from any mode to the Select tool. */
export function leaveMode(): void {
  const { tool, connectionSourceKey } = useCanvasStore.getState();
  enterMode(connectionSourceKey === null ? {} : { tool });
}

import type { ConnectionKind, GeometryChange, NodeKey, Shape } from '@terrace/dmn';
import type { Bounds, Point, Segment } from '@terrace/layout';
import { createStore } from '../../../store/createStore';
import type { Refusal } from './canvasStore';

export interface RubberBand {
  readonly kind: ConnectionKind;
  readonly waypoints: readonly Point[];
  /** The edge that is being reconnected. */
  readonly replacedEdgeKey?: NodeKey;
}

/** What an unfinished gesture or a transition shows. None of it is in the document. */
export interface Preview {
  readonly geometry?: GeometryChange;
  /** Shapes and edges at their old positions, which all move by `offset`. The same `geometry` throughout a drag. */
  readonly carried?: { readonly geometry: GeometryChange; readonly offset: Point };
  /** The selection that the gesture would leave. */
  readonly selection?: readonly NodeKey[];
  readonly guides?: readonly Segment[];
  readonly rubberBand?: RubberBand;
  /** The shape that would accept the rubber band. */
  readonly acceptingShape?: Shape;
  readonly refusal?: Refusal;
  readonly selectionRectangle?: Bounds;
  /** The compartment of a decision service that the dragged decision would join. */
  readonly dropZone?: Bounds;
}

interface PreviewState {
  readonly preview: Preview | null;
  /** The shapes and edges that the preview draws instead of the scene. The same set throughout a drag. */
  readonly hiddenKeys: ReadonlySet<NodeKey>;
  /** The shape or edge under the mouse. */
  readonly hoveredKey: NodeKey | null;
}

export const usePreviewStore = createStore<PreviewState>({ preview: null, hiddenKeys: new Set(), hoveredKey: null });

function listReplacedKeys({ geometry, carried, rubberBand }: Preview): NodeKey[] {
  if (rubberBand?.replacedEdgeKey !== undefined) return [rubberBand.replacedEdgeKey];
  const parts = [geometry, carried?.geometry].filter((part) => part !== undefined);
  return parts.flatMap(({ shapes, edges }) => [...shapes, ...edges].map(({ key }) => key));
}

export function setPreview(preview: Preview | null): void {
  const state = usePreviewStore.getState();
  if (preview === state.preview) return;
  const keys = preview === null ? [] : listReplacedKeys(preview);
  const hasSameKeys = keys.length === state.hiddenKeys.size && keys.every((key) => state.hiddenKeys.has(key));
  usePreviewStore.setState({ preview, hiddenKeys: hasSameKeys ? state.hiddenKeys : new Set(keys), hoveredKey: null });
}

export function setHoveredKey(hoveredKey: NodeKey | null): void {
  usePreviewStore.setState((state) => (state.hoveredKey === hoveredKey ? state : { hoveredKey }));
}

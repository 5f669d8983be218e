import { createMovePreview, moveShapes, type Diagram, type Edge, type NodeKey, type Shape } from '@terrace/dmn';
import {
  addPoints,
  containsPoint,
  createSnapIndex,
  getCenter,
  snapBounds,
  subtractPoints,
  translateBounds,
  type Bounds,
  type Point,
  type Snap,
} from '@terrace/layout';
import { applyEdit } from '../../../../store/history';
import { setSelection } from '../../../../store/documentStore';
import type { OpenDiagram } from '../openDiagram';
import type { Preview } from '../previewStore';
import { getSnapTolerance, type Drag, type PointerSample, type Press } from './types';

/** Up to this many shapes are previewed exactly as the edit will leave them. */
const MAX_EXACT_SHAPE_COUNT = 12;

function listDraggedKeys({ selection }: OpenDiagram, shape: Shape, press: Press): readonly NodeKey[] {
  if (selection.includes(shape.key)) return selection;
  return press.isAdditive ? [...selection, shape.key] : [shape.key];
}

/** Returns the compartment that holds `point` of the smallest of `services`, which are in painting order. */
function findDropZone(services: readonly Shape[], point: Point): Bounds | undefined {
  const service = services.filter(({ bounds }) => containsPoint(bounds, point)).at(-1);
  if (service?.dividerY === undefined) return undefined;
  const { bounds, dividerY } = service;
  return point.y < dividerY
    ? { ...bounds, height: dividerY - bounds.y }
    : { ...bounds, y: dividerY, height: bounds.y + bounds.height - dividerY };
}

/** Previews a large move as one picture that slides. Only the edges that leave it are drawn anew for each offset. */
function createCarriedPreview({ shapes, edges }: Diagram, movedKeys: ReadonlySet<NodeKey>): (offset: Point) => Preview {
  const countMovedEnds = (edge: Edge): number =>
    Number(movedKeys.has(edge.sourceShapeKey)) + Number(movedKeys.has(edge.targetShapeKey));
  const geometry = {
    shapes: shapes.filter(({ key }) => movedKeys.has(key)),
    edges: edges.filter((edge) => countMovedEnds(edge) === 2),
  };
  const boundaryEdges = edges.filter((edge) => countMovedEnds(edge) === 1);

  function stretchEdge(edge: Edge, offset: Point): Edge {
    const movedIndex = movedKeys.has(edge.sourceShapeKey) ? 0 : edge.waypoints.length - 1;
    return {
      ...edge,
      waypoints: edge.waypoints.map((point, index) => (index === movedIndex ? addPoints(point, offset) : point)),
    };
  }
  return (offset) => ({
    carried: { geometry, offset },
    geometry: { shapes: [], edges: boundaryEdges.map((edge) => stretchEdge(edge, offset)) },
    selection: [],
  });
}

/** Moves `shape`, and the rest of the selection if it is part of that. `shape` is what snaps. */
export function startMoveDrag(openDiagram: OpenDiagram, shape: Shape, press: Press): Drag {
  const { document, diagram, diagramIndex } = openDiagram;
  const selection = listDraggedKeys(openDiagram, shape, press);
  const shapeKeys = selection.filter((key) => diagram.shapesByKey.has(key));
  const previewMove = createMovePreview(document, { diagramIndex, shapeKeys });
  const movedKeys = new Set(previewMove({ x: 1, y: 1 }).shapes.map(({ key }) => key));
  const restingShapes = diagram.shapes.filter(({ key }) => !movedKeys.has(key));
  const snapIndex = createSnapIndex(restingShapes.map(({ bounds }) => bounds));
  const services = shape.kind === 'decision' ? restingShapes.filter(({ dividerY }) => dividerY !== undefined) : [];
  const createPreview =
    movedKeys.size > MAX_EXACT_SHAPE_COUNT
      ? createCarriedPreview(diagram, movedKeys)
      : (offset: Point): Preview => ({ geometry: previewMove(offset), selection });

  function snapMove({ point, zoom }: PointerSample): Snap {
    const delta = subtractPoints(point, press.point);
    const { offset, guides } = snapBounds(snapIndex, translateBounds(shape.bounds, delta), getSnapTolerance(zoom));
    return { offset: addPoints(delta, offset), guides };
  }

  return {
    update(sample) {
      const { offset, guides } = snapMove(sample);
      const dropZone = findDropZone(services, addPoints(getCenter(shape.bounds), offset));
      return { ...createPreview(offset), guides, dropZone };
    },
    finish(sample) {
      const delta = snapMove(sample).offset;
      applyEdit('canvas.edits.move', (current) => moveShapes(current, { diagramIndex, shapeKeys, delta }));
      setSelection(selection);
    },
  };
}

import { createMovePreview, moveShapes, type NodeKey, type Shape } from '@terrace/dmn';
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
import { getSnapTolerance, type Drag, type PointerSample, type Press } from './types';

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

  function snapMove({ point, zoom }: PointerSample): Snap {
    const delta = subtractPoints(point, press.point);
    const { offset, guides } = snapBounds(snapIndex, translateBounds(shape.bounds, delta), getSnapTolerance(zoom));
    return { offset: addPoints(delta, offset), guides };
  }

  return {
    update(sample) {
      const { offset, guides } = snapMove(sample);
      const dropZone = findDropZone(services, addPoints(getCenter(shape.bounds), offset));
      return { geometry: previewMove(offset), selection, guides, dropZone };
    },
    finish(sample) {
      const delta = snapMove(sample).offset;
      applyEdit('canvas.edits.move', (current) => moveShapes(current, { diagramIndex, shapeKeys, delta }));
      setSelection(selection);
    },
  };
}

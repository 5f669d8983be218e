import { previewResize, resizeShape, type Shape } from '@terrace/dmn';
import { addPoints, createSnapIndex, snapPoint, subtractPoints, type Bounds, type Segment } from '@terrace/layout';
import { applyEdit } from '../../../../store/history';
import { getCornerPoint, type Corner } from '../handles/listHandles';
import type { OpenDiagram } from '../openDiagram';
import { getSnapTolerance, type Drag, type PointerSample, type Press } from './types';

/** Moves one corner of `shape` while the opposite one stays, down to the minimum size of its kind. */
export function startResizeDrag(openDiagram: OpenDiagram, shape: Shape, corner: Corner, press: Press): Drag {
  const { document, diagram, diagramIndex } = openDiagram;
  const shapeKey = shape.key;
  const snapIndex = createSnapIndex(diagram.shapes.filter((other) => other !== shape).map(({ bounds }) => bounds));
  const grabOffset = subtractPoints(getCornerPoint(shape.bounds, corner), press.point);
  const anchor = getCornerPoint(shape.bounds, { x: corner.x === 0 ? 1 : 0, y: corner.y === 0 ? 1 : 0 });

  function snapResize({ point, zoom }: PointerSample): { bounds: Bounds; guides: readonly Segment[] } {
    const cornerPoint = addPoints(point, grabOffset);
    const { offset, guides } = snapPoint(snapIndex, cornerPoint, getSnapTolerance(zoom));
    const extent = subtractPoints(addPoints(cornerPoint, offset), anchor);
    // A size that is too small, or negative past the anchor, is enlarged by the operation.
    const width = corner.x === 0 ? -extent.x : extent.x;
    const height = corner.y === 0 ? -extent.y : extent.y;
    const x = corner.x === 0 ? anchor.x - width : anchor.x;
    const y = corner.y === 0 ? anchor.y - height : anchor.y;
    return { bounds: { x, y, width, height }, guides };
  }

  return {
    update(sample) {
      const { bounds, guides } = snapResize(sample);
      return { geometry: previewResize(document, { diagramIndex, shapeKey, bounds }), guides };
    },
    finish(sample) {
      const { bounds } = snapResize(sample);
      applyEdit('canvas.edits.resize', (current) => resizeShape(current, { diagramIndex, shapeKey, bounds }));
    },
  };
}

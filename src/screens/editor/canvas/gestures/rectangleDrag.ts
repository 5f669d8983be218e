import { isContainerShape, type NodeKey } from '@terrace/dmn';
import { containsBounds, getBoundingBox, intersectsBounds, type Bounds } from '@terrace/layout';
import { setSelection } from '../../../../store/documentStore';
import type { OpenDiagram } from '../openDiagram';
import type { Drag, Press } from './types';

/** Selects the shapes that the rectangle touches, and the groups and expanded services that it encloses. */
export function startRectangleDrag({ diagram, selection }: OpenDiagram, press: Press): Drag {
  function listSelectedKeys(rectangle: Bounds): NodeKey[] {
    const keys = diagram.shapes
      .filter((shape) => (isContainerShape(shape) ? containsBounds : intersectsBounds)(rectangle, shape.bounds))
      .map(({ key }) => key);
    return press.isAdditive ? [...new Set([...selection, ...keys])] : keys;
  }

  return {
    update({ point }) {
      const selectionRectangle = getBoundingBox([press.point, point]);
      return { selectionRectangle, selection: listSelectedKeys(selectionRectangle) };
    },
    finish: ({ point }) => setSelection(listSelectedKeys(getBoundingBox([press.point, point]))),
  };
}

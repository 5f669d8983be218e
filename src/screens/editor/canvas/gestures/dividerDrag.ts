import { moveDivider, previewDivider, type Shape } from '@terrace/dmn';
import { snapToGrid } from '@terrace/layout';
import { applyEdit } from '../../../../store/history';
import type { OpenDiagram } from '../openDiagram';
import type { Drag, PointerSample, Press } from './types';

/** Moves the divider of the expanded decision service `shape`. */
export function startDividerDrag({ document, diagramIndex }: OpenDiagram, shape: Shape, press: Press): Drag {
  const grabOffset = (shape.dividerY ?? press.point.y) - press.point.y;

  function getParameters({ point }: PointerSample): Parameters<typeof moveDivider>[1] {
    return { diagramIndex, shapeKey: shape.key, dividerY: snapToGrid(point.y + grabOffset) };
  }

  return {
    update: (sample) => ({ geometry: previewDivider(document, getParameters(sample)) }),
    finish: (sample) => applyEdit('canvas.edits.moveDivider', (current) => moveDivider(current, getParameters(sample))),
  };
}

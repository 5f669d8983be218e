import { previewWaypoints, setWaypoints } from '@terrace/dmn';
import {
  addPoints,
  createSnapIndex,
  getDistanceToSegment,
  getItem,
  roundPoint,
  snapPoint,
  subtractPoints,
  type Point,
  type Segment,
} from '@terrace/layout';
import { applyEdit } from '../../../../store/history';
import type { Handle } from '../handles/listHandles';
import type { OpenDiagram } from '../openDiagram';
import { getSnapTolerance, type Drag, type PointerSample, type Press } from './types';

/** A bend that comes this close to the straight line between its neighbors, on screen, is removed. */
const STRAIGHTENING_DISTANCE_PT = 8;

type BendHandle = Extract<Handle, { type: 'bend' | 'midpoint' }>;

/** Returns the waypoints before and after the handle. */
function splitWaypoints({ type, edge, waypointIndex }: BendHandle): [Point[], Point[]] {
  const nextIndex = type === 'bend' ? waypointIndex + 1 : waypointIndex;
  return [edge.waypoints.slice(0, waypointIndex), edge.waypoints.slice(nextIndex)];
}

export function removeBend({ diagramIndex }: OpenDiagram, handle: BendHandle): void {
  const parameters = { diagramIndex, edgeKey: handle.edge.key, waypoints: splitWaypoints(handle).flat() };
  applyEdit('canvas.edits.bend', (current) => setWaypoints(current, parameters));
}

/** Moves a bend, or pulls a new one out of a segment's midpoint. */
export function startBendDrag({ document, diagramIndex }: OpenDiagram, handle: BendHandle, press: Press): Drag {
  const edgeKey = handle.edge.key;
  const [before, after] = splitWaypoints(handle);
  const shortcut = { start: getItem(before, before.length - 1), end: getItem(after, 0) };
  const snapIndex = createSnapIndex([shortcut.start, shortcut.end].map((point) => ({ ...point, width: 0, height: 0 })));
  const grabOffset = subtractPoints(handle.point, press.point);

  function snapBend({ point, zoom }: PointerSample): { waypoints: Point[]; guides: readonly Segment[] } {
    const bend = addPoints(point, grabOffset);
    if (getDistanceToSegment(shortcut, bend) * zoom <= STRAIGHTENING_DISTANCE_PT) {
      return { waypoints: [...before, ...after], guides: [] };
    }
    const { offset, guides } = snapPoint(snapIndex, bend, getSnapTolerance(zoom));
    return { waypoints: [...before, roundPoint(addPoints(bend, offset)), ...after], guides };
  }

  return {
    update(sample) {
      const { waypoints, guides } = snapBend(sample);
      return { geometry: previewWaypoints(document, { diagramIndex, edgeKey, waypoints }), guides };
    },
    finish(sample) {
      const { waypoints } = snapBend(sample);
      applyEdit('canvas.edits.bend', (current) => setWaypoints(current, { diagramIndex, edgeKey, waypoints }));
    },
  };
}

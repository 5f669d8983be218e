import {
  checkReconnection,
  getEdgeEnd,
  getOutline,
  previewWaypoints,
  reconnectEdge,
  setWaypoints,
  type Edge,
} from '@terrace/dmn';
import { connectOutlines, type Outline, type Point } from '@terrace/layout';
import { applyEdit } from '../../../../store/history';
import { setRefusal } from '../canvasStore';
import type { EdgeEnd } from '../handles/listHandles';
import type { OpenDiagram } from '../openDiagram';
import type { Preview, RubberBand } from '../previewStore';
import { createPointOutline } from './connectDrag';
import { findConnectableShape } from './hitTesting';
import type { CanvasEffects, Drag, PointerSample } from './types';

/** Drags one end of `edge` to another shape, or along the outline of its own. */
export function startReconnectDrag(openDiagram: OpenDiagram, edge: Edge, end: EdgeEnd, effects: CanvasEffects): Drag {
  const { document, diagram, diagramIndex } = openDiagram;
  const edgeKey = edge.key;
  const isSource = end === 'source';
  const currentShapeKey = isSource ? edge.sourceShapeKey : edge.targetShapeKey;
  const fixedOutline = getOutline(getEdgeEnd(diagram, isSource ? edge.targetShapeKey : edge.sourceShapeKey));

  function createRubberBand(draggedOutline: Outline): RubberBand {
    const bendPoints = edge.waypoints.slice(1, -1);
    const waypoints = isSource
      ? connectOutlines(draggedOutline, fixedOutline, bendPoints)
      : connectOutlines(fixedOutline, draggedOutline, bendPoints);
    return { kind: edge.kind, waypoints, replacedEdgeKey: edgeKey };
  }

  function replaceEnd(point: Point): Point[] {
    return isSource ? [point, ...edge.waypoints.slice(1)] : [...edge.waypoints.slice(0, -1), point];
  }

  function update(sample: PointerSample): Preview {
    const shape = findConnectableShape(diagram, sample);
    if (shape?.key === currentShapeKey) {
      return { geometry: previewWaypoints(document, { diagramIndex, edgeKey, waypoints: replaceEnd(sample.point) }) };
    }
    const looseBand = createRubberBand(createPointOutline(sample.point));
    if (shape === undefined) return { rubberBand: looseBand };
    const verdict = checkReconnection(document, { diagramIndex, edgeKey, end, shapeKey: shape.key });
    if (!verdict.isAllowed) return { rubberBand: looseBand, refusal: { shape, verdict } };
    return { rubberBand: { ...createRubberBand(getOutline(shape)), kind: verdict.kind }, acceptingShape: shape };
  }

  function finish(sample: PointerSample): void {
    const { geometry, acceptingShape, refusal } = update(sample);
    if (geometry) {
      const waypoints = replaceEnd(sample.point);
      applyEdit('canvas.edits.bend', (current) => setWaypoints(current, { diagramIndex, edgeKey, waypoints }));
    } else if (acceptingShape) {
      const parameters = { diagramIndex, edgeKey, end, shapeKey: acceptingShape.key };
      applyEdit('canvas.edits.reconnect', (current) => reconnectEdge(current, parameters));
      effects.playHaptic('connection');
    } else if (refusal) {
      setRefusal(refusal);
      effects.playHaptic('refusal');
    }
  }

  return { update, finish };
}

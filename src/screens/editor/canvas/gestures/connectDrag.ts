import { checkConnection, getOutline, type ConnectionKind, type ElementKind, type Shape } from '@terrace/dmn';
import { connectOutlines, type Outline, type Point } from '@terrace/layout';
import { connectOrRefuse } from '../connectionActions';
import type { OpenDiagram } from '../openDiagram';
import { findConnectableShape } from './hitTesting';
import type { CanvasEffects, Drag, PointerSample } from './types';

/** How the rubber band looks until a target decides the kind. */
const LIKELY_KINDS: Readonly<Record<ElementKind, ConnectionKind>> = {
  decision: 'information',
  inputData: 'information',
  bkm: 'knowledge',
  decisionService: 'knowledge',
  knowledgeSource: 'authority',
  textAnnotation: 'association',
  group: 'association',
};

export function createPointOutline(point: Point): Outline {
  return { kind: 'rectangle', bounds: { ...point, width: 0, height: 0 } };
}

/** Draws a connection from `source` to the shape under the pointer. Without `kind`, the two shapes decide it. */
export function startConnectDrag(
  { document, diagram, diagramIndex }: OpenDiagram,
  source: Shape,
  kind: ConnectionKind | undefined,
  effects: CanvasEffects,
): Drag {
  const sourceOutline = getOutline(source);

  /** Returning to the source is how a user gives up, so that is not a refusal. */
  function findTarget(sample: PointerSample): Shape | undefined {
    const shape = findConnectableShape(diagram, sample);
    return shape === source ? undefined : shape;
  }

  return {
    update(sample) {
      const shape = findTarget(sample);
      const looseBand = {
        kind: kind ?? LIKELY_KINDS[source.kind],
        waypoints: connectOutlines(sourceOutline, createPointOutline(sample.point)),
      };
      if (shape === undefined) return { rubberBand: looseBand };
      const parameters = { diagramIndex, sourceShapeKey: source.key, targetShapeKey: shape.key, kind };
      const verdict = checkConnection(document, parameters);
      if (!verdict.isAllowed) return { rubberBand: looseBand, refusal: { shape, verdict } };
      const waypoints = connectOutlines(sourceOutline, getOutline(shape));
      return { rubberBand: { kind: verdict.kind, waypoints }, acceptingShape: shape };
    },
    finish(sample) {
      const target = findTarget(sample);
      if (target) effects.playHaptic(connectOrRefuse(source.key, target, kind));
    },
  };
}

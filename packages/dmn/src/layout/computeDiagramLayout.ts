import {
  computeLayeredLayout,
  getDistance,
  getItem,
  getRequired,
  interpolatePoints,
  roundPoint,
  type GraphEdge,
  type GraphNode,
  type NodeLayout,
  type Point,
  type Size,
} from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { COLLAPSED_SERVICE_SIZE, DEFAULT_SIZES, getOutlineKind } from '../diagram/shapeGeometry';
import type { GeometryChange, Shape } from '../diagram/types';
import { indexByKey } from '../model/maps';
import type { ElementKind } from '../model/types';
import { fitSizeToName, getTitleWidth } from './fitSizeToName';
import { nestShapes, type Nesting } from './nestShapes';
import type { DiagramLayoutParameters, LayoutEdge, LayoutShape } from './types';

/** Other editors show the diagram from its origin, so the layout leaves a margin there. */
const DIAGRAM_ORIGIN: Point = { x: 80, y: 80 };
/** An association with a requirement ends this far before the requirement's arrowhead. */
const ASSOCIATION_END_DISTANCE_PT = 40;

/** The sizes before they are fitted to the name. A group or service that holds nothing needs no space for contents. */
const INITIAL_SIZES: Readonly<Record<ElementKind, Size>> = {
  ...DEFAULT_SIZES,
  decisionService: COLLAPSED_SERVICE_SIZE,
  group: DEFAULT_SIZES.decision,
  // An annotation has no visible right side, so its association should start close to the text.
  textAnnotation: { ...DEFAULT_SIZES.textAnnotation, width: 80 },
};

/** Lays out a diagram from left to right by requirement depth. Returns all shapes and edges, in the given order. */
export function computeDiagramLayout({ shapes, edges }: DiagramLayoutParameters): GeometryChange {
  const nesting = nestShapes(shapes);
  const nestedShapes = new Set([...nesting.values()].flat(2));
  const edgesByKey = indexByKey(edges);
  const nodesByKey = createGraphNodes(shapes, nesting, listRequirementNoteKeys(edgesByKey));
  // An association with a requirement is laid out as one with the requirement's owner.
  const getNode = (key: NodeKey): GraphNode => getRequired(nodesByKey, edgesByKey.get(key)?.targetShapeKey ?? key);
  const graphEdges = new Map<NodeKey, GraphEdge>(
    edges.map(({ key, kind, sourceShapeKey, targetShapeKey }) => [
      key,
      { source: getNode(sourceShapeKey), target: getNode(targetShapeKey), isDirected: kind !== 'association' },
    ]),
  );

  const rootNodes = shapes.filter((shape) => !nestedShapes.has(shape)).map(({ key }) => getNode(key));
  const layout = computeLayeredLayout({ nodes: rootNodes, edges: [...graphEdges.values()] }, DIAGRAM_ORIGIN);

  const getWaypoints = (key: NodeKey): Point[] => getRequired(layout.edges, getRequired(graphEdges, key));
  const routeEdge = ({ key, sourceShapeKey, targetShapeKey }: LayoutEdge): Point[] => {
    const waypoints = getWaypoints(key);
    if (edgesByKey.has(sourceShapeKey)) waypoints[0] = getAssociationEnd(getWaypoints(sourceShapeKey));
    if (edgesByKey.has(targetShapeKey)) waypoints.splice(-1, 1, getAssociationEnd(getWaypoints(targetShapeKey)));
    return waypoints;
  };
  return {
    shapes: shapes.map((shape) => createShape(shape, getRequired(layout.nodes, getNode(shape.key)))),
    edges: edges.map((edge) => ({ ...edge, waypoints: routeEdge(edge) })),
  };
}

/** Returns the shapes that are associated with a requirement. They belong beside it, not above its owner. */
function listRequirementNoteKeys(edgesByKey: ReadonlyMap<NodeKey, LayoutEdge>): Set<NodeKey> {
  const keys = new Set<NodeKey>();
  for (const { sourceShapeKey, targetShapeKey } of edgesByKey.values()) {
    if (edgesByKey.has(sourceShapeKey)) keys.add(targetShapeKey);
    if (edgesByKey.has(targetShapeKey)) keys.add(sourceShapeKey);
  }
  return keys;
}

function createGraphNodes(
  shapes: readonly LayoutShape[],
  nesting: Nesting,
  requirementNoteKeys: ReadonlySet<NodeKey>,
): Map<NodeKey, GraphNode> {
  const nodesByKey = new Map<NodeKey, GraphNode>();
  for (const shape of shapes) {
    if (nesting.has(shape)) continue;
    const isNote = shape.element.kind === 'textAnnotation' && !requirementNoteKeys.has(shape.key);
    nodesByKey.set(shape.key, { size: getLeafSize(shape), outlineKind: getOutlineKind(shape.element), isNote });
  }
  for (const [{ key, element }, compartments] of nesting) {
    nodesByKey.set(key, {
      size: { width: getTitleWidth(element.name), height: 0 },
      outlineKind: getOutlineKind(element),
      compartments: compartments.map((children) => children.map((child) => getRequired(nodesByKey, child.key))),
    });
  }
  return nodesByKey;
}

function getLeafSize({ element, current }: LayoutShape): Size {
  if (current) return current.bounds;
  const { width, height } = INITIAL_SIZES[element.kind];
  if (element.kind === 'group') return { width: Math.max(width, getTitleWidth(element.name)), height };
  return fitSizeToName({ width, height }, element.name);
}

function createShape({ key, element, current }: LayoutShape, { bounds, dividers }: NodeLayout): Shape {
  // An expanded service without decisions keeps its divider; a new one that holds none is collapsed.
  const currentDividerY = current?.dividerY === undefined ? undefined : current.dividerY - current.bounds.y + bounds.y;
  const dividerY = dividers[0] ?? currentDividerY;
  const isCollapsed = current?.isCollapsed ?? (element.kind === 'decisionService' && dividerY === undefined);
  return { key, elementKey: element.key, kind: element.kind, bounds, dividerY, isCollapsed };
}

function getAssociationEnd(requirementWaypoints: readonly Point[]): Point {
  const end = getItem(requirementWaypoints, requirementWaypoints.length - 1);
  const previous = getItem(requirementWaypoints, requirementWaypoints.length - 2);
  const ratio = Math.min(0.5, ASSOCIATION_END_DISTANCE_PT / getDistance(previous, end));
  return roundPoint(interpolatePoints(end, previous, ratio));
}

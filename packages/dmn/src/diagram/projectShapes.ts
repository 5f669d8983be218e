import { containsPoint, getCenter, type Bounds } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import type { ModelIndex } from '../model/modelIndex';
import type { DmnElement } from '../model/types';
import type { StoredBounds } from './diagramNodes';
import type { DiagramSource, ShapeSource } from './diagramSource';
import { DEFAULT_SIZES, isContainerShape } from './shapeGeometry';
import type { Shape } from './types';

const DIVIDER_GAP_PT = 10;

export function areShapesEqual(first: Shape, second: Shape): boolean {
  return (
    first.elementKey === second.elementKey &&
    first.bounds.x === second.bounds.x &&
    first.bounds.y === second.bounds.y &&
    first.bounds.width === second.bounds.width &&
    first.bounds.height === second.bounds.height &&
    first.dividerY === second.dividerY &&
    first.isCollapsed === second.isCollapsed
  );
}

function completeBounds({ x, y, width, height }: StoredBounds, { kind }: DmnElement): Bounds {
  return { x, y, width: width ?? DEFAULT_SIZES[kind].width, height: height ?? DEFAULT_SIZES[kind].height };
}

/** Without a usable stored divider, it lies in the middle, or lower if that keeps the output decisions above it. */
function getDividerY(service: DmnElement, bounds: Bounds, storedY: number | undefined, source: DiagramSource): number {
  const bottom = bounds.y + bounds.height;
  if (storedY !== undefined && storedY >= bounds.y && storedY <= bottom) return storedY;
  let dividerY = getCenter(bounds).y;
  for (const outputKey of service.members?.outputDecisionKeys ?? []) {
    const output = source.shapes.get(outputKey)?.geometry.bounds;
    if (output && containsPoint(bounds, output)) {
      dividerY = Math.max(dividerY, output.y + (output.height ?? 0) + DIVIDER_GAP_PT);
    }
  }
  return Math.min(dividerY, bottom);
}

function createShape(key: NodeKey, element: DmnElement, source: DiagramSource, entry: ShapeSource): Shape | undefined {
  const { geometry, elementKey } = entry;
  if (!geometry.bounds) return undefined;
  const bounds = completeBounds(geometry.bounds, element);
  const isService = element.kind === 'decisionService';
  // The members of an imported service are unknown, so only a stored divider makes it an expanded one.
  const isCollapsed = isService && (geometry.isCollapsed || (element.isImported && geometry.dividerY === undefined));
  const dividerY = isService && !isCollapsed ? getDividerY(element, bounds, geometry.dividerY, source) : undefined;
  return { key, elementKey, kind: element.kind, bounds, dividerY, isCollapsed };
}

/** Returns the visible shapes by key. A shape that equals its counterpart in `previous` is that object. */
export function projectShapes(
  source: DiagramSource,
  index: ModelIndex,
  previous: { readonly source: DiagramSource; readonly shapesByKey: ReadonlyMap<NodeKey, Shape> } | undefined,
): Map<NodeKey, Shape> {
  const shapesByKey = new Map<NodeKey, Shape>();
  source.shapes.forEach((entry, key) => {
    const previousShape = previous?.shapesByKey.get(key);
    const isUnchanged =
      previousShape?.elementKey === entry.elementKey &&
      previousShape.kind !== 'decisionService' &&
      previous?.source.shapes.get(key)?.geometry === entry.geometry;
    if (isUnchanged) {
      shapesByKey.set(key, previousShape);
      return;
    }
    const element = index.elementsByKey.get(entry.elementKey);
    const shape = element && createShape(key, element, source, entry);
    if (shape) shapesByKey.set(key, previousShape && areShapesEqual(shape, previousShape) ? previousShape : shape);
  });
  return shapesByKey;
}

export function sortInPaintingOrder(shapes: readonly Shape[]): readonly Shape[] {
  const containers = shapes.filter(isContainerShape);
  if (containers.length === 0) return shapes;
  const getArea = ({ bounds }: Shape): number => bounds.width * bounds.height;
  containers.sort((first, second) => getArea(second) - getArea(first));
  return containers.concat(shapes.filter((shape) => !isContainerShape(shape)));
}

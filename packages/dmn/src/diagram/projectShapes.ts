import { containsPoint, getCenter, type Bounds } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import type { ModelIndex } from '../model/modelIndex';
import { appendToList } from '../model/maps';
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

export interface ProjectedShapes {
  readonly shapesByKey: ReadonlyMap<NodeKey, Shape>;
  /** The shapes after the first one of each element, by element key. */
  readonly furtherShapes: ReadonlyMap<NodeKey, readonly Shape[]>;
  /** The keys of the elements with a shape that is new, changed or gone. */
  readonly changedKeys: ReadonlySet<NodeKey>;
}

/** Projects the visible shapes. A shape that equals its counterpart in `previous` is that object. */
export function projectShapes(
  source: DiagramSource,
  index: ModelIndex,
  previous: { readonly source: DiagramSource; readonly shapesByKey: ReadonlyMap<NodeKey, Shape> } | undefined,
): ProjectedShapes {
  const shapesByKey = new Map<NodeKey, Shape>();
  const furtherShapes = new Map<NodeKey, Shape[]>();
  const changedKeys = new Set<NodeKey>();
  // Only the divider of a service depends on more than the shape's own source.
  if (source.isOneToOne && source.shapes === previous?.source.shapes && index.services.length === 0) {
    return { shapesByKey: previous.shapesByKey, furtherShapes, changedKeys };
  }
  let reusedCount = 0;

  function updateShape(key: NodeKey, entry: ShapeSource, previousShape: Shape | undefined): Shape | undefined {
    const element = index.elementsByKey.get(entry.elementKey);
    const shape = element && createShape(key, element, source, entry);
    return shape && previousShape && areShapesEqual(shape, previousShape) ? previousShape : shape;
  }

  source.shapes.forEach((entry, key) => {
    const previousShape = previous?.shapesByKey.get(key);
    const isUnchanged =
      previousShape?.elementKey === entry.elementKey &&
      previousShape.kind !== 'decisionService' &&
      previous?.source.shapes.get(key)?.geometry === entry.geometry;
    const shape = isUnchanged ? previousShape : updateShape(key, entry, previousShape);
    if (!shape) return;
    shapesByKey.set(key, shape);
    if (key !== shape.elementKey) appendToList(furtherShapes, shape.elementKey, shape);
    if (shape === previousShape) reusedCount += 1;
    else changedKeys.add(shape.elementKey);
  });
  if (reusedCount !== previous?.shapesByKey.size) {
    previous?.shapesByKey.forEach(({ elementKey }, key) => {
      if (!shapesByKey.has(key)) changedKeys.add(elementKey);
    });
  }
  return { shapesByKey, furtherShapes, changedKeys };
}

export function sortInPaintingOrder(shapes: readonly Shape[]): readonly Shape[] {
  const containers = shapes.filter(isContainerShape);
  if (containers.length === 0) return shapes;
  const getArea = ({ bounds }: Shape): number => bounds.width * bounds.height;
  containers.sort((first, second) => getArea(second) - getArea(first));
  return containers.concat(shapes.filter((shape) => !isContainerShape(shape)));
}

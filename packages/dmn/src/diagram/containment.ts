import { containsBounds, containsPoint, getCenter } from '@terrace/layout';

import type { DmnDocument } from '../document/DmnDocument';
import { getElement, listMemberKeys } from '../model/queries';
import { isContainerShape } from './shapeGeometry';
import type { Diagram, Shape } from './types';

export type ServiceRole = 'outputDecision' | 'encapsulatedDecision';

/** Returns the compartment of `service` that the center of `decision` lies in. */
export function findServiceRole(service: Shape, decision: Shape): ServiceRole | undefined {
  const center = getCenter(decision.bounds);
  if (service.dividerY === undefined || !containsPoint(service.bounds, center)) return undefined;
  return center.y < service.dividerY ? 'outputDecision' : 'encapsulatedDecision';
}

export function listExpandedServices(shapes: readonly Shape[]): Shape[] {
  return shapes.filter(({ dividerY }) => dividerY !== undefined);
}

/** Lists the shapes that a group encloses, or the members that lie inside an expanded decision service. */
export function listContents(document: DmnDocument, diagram: Diagram, container: Shape): Shape[] {
  const element = getElement(document, container.elementKey);
  if (!element.members) {
    return diagram.shapes.filter((shape) => shape !== container && containsBounds(container.bounds, shape.bounds));
  }
  const memberKeys = new Set(listMemberKeys(element));
  return diagram.shapes.filter((shape) => memberKeys.has(shape.elementKey) && findServiceRole(container, shape));
}

/** Lists the contents of the containers among `shapes`, at any depth, each once. */
export function listCarriedShapes(document: DmnDocument, diagram: Diagram, shapes: readonly Shape[]): Shape[] {
  const carriedShapes = new Set<Shape>();
  // A Set's iterator also visits the values that are added during the loop.
  const containers = new Set(shapes.filter(isContainerShape));
  for (const container of containers) {
    for (const shape of listContents(document, diagram, container)) {
      carriedShapes.add(shape);
      if (isContainerShape(shape)) containers.add(shape);
    }
  }
  return Array.from(carriedShapes);
}

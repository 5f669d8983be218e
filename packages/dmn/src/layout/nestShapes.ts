import { containsBounds, getItem } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { appendToList } from '../model/maps';
import type { LayoutShape } from './types';

/** The containers that hold at least one shape, each after the containers inside it, with their direct children. */
export type Nesting = Map<LayoutShape, LayoutShape[][]>;

/** A group with the shapes that it encloses, or a service with its output and its encapsulated decisions. */
interface Container {
  readonly shape: LayoutShape;
  readonly compartments: readonly ReadonlySet<LayoutShape>[];
}

/**
 * Arranges the shapes in a tree of groups and expanded services. Real containers can overlap, which a tree cannot:
 * a group then takes in the whole of what it overlaps, and a decision stays in the smaller of two services.
 */
export function nestShapes(shapes: readonly LayoutShape[]): Nesting {
  const services = listServices(shapes);
  const groups = listGroups(shapes);
  const innerGroups = groups.filter((group) => services.some((service) => fitsCompartment(group, service)));
  const outerGroups = groups.filter((group) => !innerGroups.includes(group));

  const nesting: Nesting = new Map();
  const parents = new Map<LayoutShape, LayoutShape>();
  const findRoot = (shape: LayoutShape): LayoutShape => {
    const parent = parents.get(shape);
    return parent ? findRoot(parent) : shape;
  };
  const listLeaves = (shape: LayoutShape): LayoutShape[] => nesting.get(shape)?.flat().flatMap(listLeaves) ?? [shape];

  for (const { shape, compartments } of [...innerGroups, ...services, ...outerGroups]) {
    const rootsByCompartment = compartments.map((contents) => [...new Set([...contents].map(findRoot))]);
    const children = compartments.map((contents, index) =>
      getItem(rootsByCompartment, index).filter(
        (root) => shape.element.kind === 'group' || listLeaves(root).every((leaf) => contents.has(leaf)),
      ),
    );
    const childCount = children.flat().length;
    // A new service shape is collapsed rather than drawn with only some of its decisions.
    const isIncomplete = childCount < rootsByCompartment.flat().length;
    if (childCount === 0 || (isIncomplete && !shape.current)) continue;
    nesting.set(shape, children);
    for (const child of children.flat()) parents.set(child, shape);
  }
  return nesting;
}

/** Returns the expanded services, those with the fewest decisions first. */
function listServices(shapes: readonly LayoutShape[]): Container[] {
  const shapesByElementKey = new Map<NodeKey, LayoutShape[]>();
  for (const shape of shapes) {
    if (shape.element.kind === 'decision') appendToList(shapesByElementKey, shape.element.key, shape);
  }
  const services = shapes.flatMap((shape): Container[] => {
    const { members } = shape.element;
    if (!members || shape.current?.isCollapsed) return [];
    const findMemberShapes = (elementKey: NodeKey): LayoutShape[] => {
      const candidates = shapesByElementKey.get(elementKey) ?? [];
      const memberShape = candidates.find((candidate) => enclosesShape(shape, candidate)) ?? candidates[0];
      return memberShape ? [memberShape] : [];
    };
    const outputs = new Set(members.outputDecisionKeys.flatMap(findMemberShapes));
    const encapsulated = members.encapsulatedDecisionKeys.flatMap(findMemberShapes);
    return [{ shape, compartments: [outputs, new Set(encapsulated.filter((member) => !outputs.has(member)))] }];
  });
  return services.sort((first, second) => countContents(first) - countContents(second));
}

/** Returns the groups that enclose something, smallest first. Of two with equal bounds, the later one is outside. */
function listGroups(shapes: readonly LayoutShape[]): Container[] {
  const groupShapes = shapes
    .filter(({ element }) => element.kind === 'group')
    .sort((first, second) => getArea(first) - getArea(second));
  const otherShapes = shapes.filter(({ element }) => element.kind !== 'group');
  return groupShapes
    .map((shape, index) => {
      const contents = [...otherShapes, ...groupShapes.slice(0, index)].filter((other) => enclosesShape(shape, other));
      return { shape, compartments: [new Set(contents)] };
    })
    .filter((group) => countContents(group) > 0);
}

function fitsCompartment(group: Container, service: Container): boolean {
  const contents = [...getItem(group.compartments, 0)];
  return service.compartments.some((members) => contents.every((shape) => members.has(shape)));
}

function enclosesShape(outer: LayoutShape, inner: LayoutShape): boolean {
  return !!outer.current && !!inner.current && containsBounds(outer.current.bounds, inner.current.bounds);
}

function countContents({ compartments }: Container): number {
  return compartments.reduce((count, contents) => count + contents.size, 0);
}

function getArea({ current }: LayoutShape): number {
  return current ? current.bounds.width * current.bounds.height : 0;
}

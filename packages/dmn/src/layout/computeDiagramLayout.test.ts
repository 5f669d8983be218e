import { containsBounds, findPolylineHit, getItem, intersectsBounds, type Bounds } from '@terrace/layout';

import type { Shape } from '../diagram/types';
import type { ConnectionKind, ElementKind } from '../model/types';
import { computeDiagramLayout } from './computeDiagramLayout';
import type { LayoutEdge, LayoutShape } from './types';

/** The key of every shape is its index in the list that is laid out. */
function createShape(key: number, kind: ElementKind, bounds?: Bounds): LayoutShape {
  const element = {
    key,
    id: undefined,
    kind,
    name: 'Name',
    description: '',
    question: '',
    allowedAnswers: '',
    typeRef: undefined,
    logicKind: undefined,
    logicKey: undefined,
    isImported: false,
    importName: undefined,
    members: undefined,
  };
  const dividerY = bounds && kind === 'decisionService' ? bounds.y + 50 : undefined;
  return { key, element, current: bounds && { key, elementKey: key, kind, bounds, dividerY, isCollapsed: false } };
}

function createService(key: number, outputKeys: number[], encapsulatedKeys: number[], bounds?: Bounds): LayoutShape {
  const shape = createShape(key, 'decisionService', bounds);
  const members = {
    outputDecisionKeys: outputKeys,
    encapsulatedDecisionKeys: encapsulatedKeys,
    inputDecisionKeys: [],
    inputDataKeys: [],
  };
  return { ...shape, element: { ...shape.element, members } };
}

function createDecisions(count: number): LayoutShape[] {
  return Array.from({ length: count }, (_, key) => createShape(key, 'decision'));
}

/** Decisions of 100 by 60 points in one row, 200 points apart. */
function createPlacedDecisions(count: number): LayoutShape[] {
  return createDecisions(count).map(({ key }) =>
    createShape(key, 'decision', { x: key * 200, y: 0, width: 100, height: 60 }),
  );
}

/** Returns bounds that enclose the placed decisions from `firstKey` to `lastKey`. */
function createEnclosure(firstKey: number, lastKey: number, margin = 20): Bounds {
  const width = (lastKey - firstKey) * 200 + 100 + 2 * margin;
  return { x: firstKey * 200 - margin, y: -margin, width, height: 60 + 2 * margin };
}

function createEdge(sourceShapeKey: number, targetShapeKey: number, kind: ConnectionKind = 'information'): LayoutEdge {
  const key = 1000 * (sourceShapeKey + 1) + targetShapeKey;
  return { key, connectionKey: key, kind, sourceShapeKey, targetShapeKey };
}

function listEnclosedKeys(shapes: readonly Shape[], containerKey: number): number[] {
  const { bounds } = getItem(shapes, containerKey);
  return shapes
    .filter((shape) => shape.key !== containerKey && containsBounds(bounds, shape.bounds))
    .map(({ key }) => key);
}

describe('computeDiagramLayout', () => {
  it('keeps the size of an existing shape', () => {
    const shapes = [createShape(0, 'decision', { x: 900, y: 900, width: 111, height: 55 })];

    expect(computeDiagramLayout({ shapes, edges: [] }).shapes[0]?.bounds).toEqual({
      x: 80,
      y: 80,
      width: 111,
      height: 55,
    });
  });

  it('puts output decisions above the divider and encapsulated decisions below', () => {
    const { shapes } = computeDiagramLayout({
      shapes: [...createDecisions(2), createService(2, [1], [0])],
      edges: [createEdge(0, 1)],
    });

    const dividerY = getItem(shapes, 2).dividerY ?? NaN;
    expect(shapes.slice(0, 2).map(({ bounds }) => Math.sign(bounds.y - dividerY))).toEqual([1, -1]);
  });

  it('keeps a decision outside a service when it lies between two members', () => {
    const { shapes } = computeDiagramLayout({
      shapes: [...createDecisions(3), createService(3, [2], [0])],
      edges: [createEdge(0, 1), createEdge(1, 2)],
    });

    expect(intersectsBounds(getItem(shapes, 3).bounds, getItem(shapes, 1).bounds)).toBe(false);
  });

  it('puts a decision that invokes a service to the right of the whole service', () => {
    const { shapes } = computeDiagramLayout({
      shapes: [...createDecisions(3), createService(3, [1], [0])],
      edges: [createEdge(0, 1), createEdge(3, 2, 'knowledge')],
    });

    const { x, width } = getItem(shapes, 3).bounds;
    expect(getItem(shapes, 2).bounds.x).toBeGreaterThan(x + width);
  });

  it('nests a service in another that encapsulates all its decisions', () => {
    const { shapes } = computeDiagramLayout({
      shapes: [...createDecisions(3), createService(3, [2], [0, 1]), createService(4, [1], [0])],
      edges: [],
    });

    expect([3, 4].map((key) => listEnclosedKeys(shapes, key))).toEqual([
      [0, 1, 2, 4],
      [0, 1],
    ]);
  });

  it('collapses a new service that shares only some decisions with another', () => {
    const { shapes } = computeDiagramLayout({
      shapes: [...createDecisions(3), createService(3, [1], [0]), createService(4, [2], [0])],
      edges: [],
    });

    expect(shapes.slice(3).map(({ isCollapsed }) => isCollapsed)).toEqual([false, true]);
  });

  it('keeps the divider of an existing service without decisions', () => {
    const shapes = [createService(0, [], [], { x: 500, y: 500, width: 200, height: 200 })];

    expect(computeDiagramLayout({ shapes, edges: [] }).shapes[0]).toMatchObject({ dividerY: 130, isCollapsed: false });
  });

  it('refits a group around the shapes that it enclosed', () => {
    const { shapes } = computeDiagramLayout({
      shapes: [...createPlacedDecisions(4), createShape(4, 'group', createEnclosure(1, 2))],
      edges: [createEdge(1, 0), createEdge(0, 2), createEdge(3, 2)],
    });

    expect(listEnclosedKeys(shapes, 4)).toEqual([1, 2]);
  });

  it('moves the decisions of a group into one column when the edges allow it', () => {
    const { shapes } = computeDiagramLayout({
      shapes: [...createPlacedDecisions(5), createShape(5, 'group', createEnclosure(3, 4))],
      edges: [createEdge(0, 1), createEdge(1, 2), createEdge(2, 3), createEdge(0, 4)],
    });

    expect(getItem(shapes, 5).bounds.width).toBe(148);
  });

  it('keeps a group inside the service whose decisions it encloses', () => {
    const { shapes } = computeDiagramLayout({
      shapes: [
        ...createPlacedDecisions(3),
        createShape(3, 'group', createEnclosure(0, 1)),
        createService(4, [2], [0, 1], createEnclosure(0, 2, 40)),
      ],
      edges: [],
    });

    expect([3, 4].map((key) => listEnclosedKeys(shapes, key))).toEqual([
      [0, 1],
      [0, 1, 2, 3],
    ]);
  });

  it('grows a group around a service of which it enclosed one decision', () => {
    const { shapes } = computeDiagramLayout({
      shapes: [
        ...createPlacedDecisions(3),
        createShape(3, 'group', createEnclosure(0, 1)),
        createService(4, [2], [1], createEnclosure(1, 2, 40)),
      ],
      edges: [],
    });

    expect([3, 4].map((key) => listEnclosedKeys(shapes, key))).toEqual([
      [0, 1, 2, 4],
      [1, 2],
    ]);
  });

  it('nests two groups with equal bounds', () => {
    const groups = [1, 2].map((key) => createShape(key, 'group', createEnclosure(0, 0)));

    const { shapes } = computeDiagramLayout({ shapes: [...createPlacedDecisions(1), ...groups], edges: [] });

    expect([1, 2].map((key) => listEnclosedKeys(shapes, key))).toEqual([[0], [0, 1]]);
  });

  it('puts an annotation directly above its element', () => {
    const { edges } = computeDiagramLayout({
      shapes: [createShape(0, 'decision'), createShape(1, 'textAnnotation')],
      edges: [createEdge(1, 0, 'association')],
    });

    expect(edges[0]?.waypoints).toEqual([
      { x: 160, y: 140 },
      { x: 160, y: 176 },
    ]);
  });

  it('ends an association with a requirement on that requirement', () => {
    const requirement = createEdge(0, 1);

    const { edges } = computeDiagramLayout({
      shapes: [...createDecisions(2), createShape(2, 'textAnnotation')],
      edges: [requirement, createEdge(2, requirement.key, 'association')],
    });

    const end = getItem(getItem(edges, 1).waypoints, 1);
    expect(findPolylineHit(getItem(edges, 0).waypoints, end, 1)?.segmentIndex).toBe(0);
  });
});

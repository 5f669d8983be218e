import {
  applyAutoLayout,
  findElement,
  isContainerShape,
  listDiagrams,
  type Diagram,
  type DmnDocument,
} from '@terrace/dmn';
import { containsBounds, intersectsBounds, type Graph, type GraphNode } from '@terrace/layout';

import { countCrossings } from '../../benchmarks/layout/countCrossings';
import { routeWithDagre } from '../../benchmarks/layout/routeWithDagre';
import { listCollisions } from '../layout/listCollisions';
import { listCorpusModels } from './corpusFiles';

interface LaidOutDiagram {
  readonly name: string;
  readonly document: DmnDocument;
  readonly diagram: Diagram;
}

/** Every diagram of every file: as generated if the file has none, else after auto layout. */
const laidOutDiagrams = listCorpusModels().flatMap(({ name, document: storedDocument }) =>
  listDiagrams(storedDocument).flatMap(({ isGenerated }, diagramIndex): LaidOutDiagram[] => {
    if (!isGenerated && storedDocument.isReadOnly) return [];
    const document = isGenerated ? storedDocument : applyAutoLayout(storedDocument, { diagramIndex });
    return listDiagrams(document)
      .slice(diagramIndex, diagramIndex + 1)
      .map((diagram) => ({ name: `${name} [${diagramIndex}]`, document, diagram }));
  }),
);

/** Returns the decisions and inputs that are on the wrong side of the border of an expanded service. */
function listMisplacedShapes({ name, document, diagram }: LaidOutDiagram): string[] {
  return diagram.shapes.flatMap((service) => {
    const members = findElement(document, service.elementKey)?.members;
    if (!members || service.isCollapsed) return [];
    const memberKeys = [...members.outputDecisionKeys, ...members.encapsulatedDecisionKeys];
    return diagram.shapes
      .filter((shape) => !isContainerShape(shape))
      .filter(({ key, elementKey, bounds }) =>
        memberKeys.includes(elementKey)
          ? key === elementKey && !containsBounds(service.bounds, bounds)
          : intersectsBounds(service.bounds, bounds),
      )
      .map(({ elementKey }) => `${name}: ${findElement(document, elementKey)?.name}`);
  });
}

/** Dagre gets the easier task: no containers, and no edges that end on one or on another edge. */
function createFlatGraph({ shapes, edges }: Diagram): Graph {
  const nodes = new Map<number, GraphNode>(
    shapes
      .filter((shape) => !isContainerShape(shape))
      .map(({ key, bounds }) => [key, { size: bounds, outlineKind: 'rectangle' }]),
  );
  return {
    nodes: [...nodes.values()],
    edges: edges.flatMap(({ sourceShapeKey, targetShapeKey }) => {
      const source = nodes.get(sourceShapeKey);
      const target = nodes.get(targetShapeKey);
      return source && target ? { source, target, isDirected: true } : [];
    }),
  };
}

function sumOverDiagrams(countInDiagram: (diagram: Diagram) => number): number {
  return laidOutDiagrams.reduce((sum, { diagram }) => sum + countInDiagram(diagram), 0);
}

describe('layout of the corpus', () => {
  it.each(laidOutDiagrams)('$name has no overlapping shapes and no edge through a shape', ({ diagram }) => {
    const leafShapes = diagram.shapes.filter((shape) => !isContainerShape(shape));

    expect(listCollisions(leafShapes, diagram.edges)).toEqual([]);
  });

  it('keeps the members of each service inside it and all other shapes outside', () => {
    expect(laidOutDiagrams.flatMap(listMisplacedShapes)).toEqual([]);
  });

  it('has no more edge crossings than dagre', () => {
    const crossingCount = sumOverDiagrams(({ edges }) => countCrossings(edges.map(({ waypoints }) => waypoints)));
    const dagreCrossingCount = sumOverDiagrams((diagram) => countCrossings(routeWithDagre(createFlatGraph(diagram))));

    expect(crossingCount).toBeLessThanOrEqual(dagreCrossingCount);
  });
});

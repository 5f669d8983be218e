import { getAttribute } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { hasFeature } from '../document/versions';
import { reuseList } from '../model/equality';
import { listValues } from '../model/maps';
import { getModelIndex, type ModelIndex } from '../model/modelIndex';
import { memoizeByRevision, type PreviousRevision } from '../model/revisionCache';
import { findDiagramRoot, listDiagramNodes, listEmbeddedDiagramNodes } from './diagramNodes';
import { hasVisibleShape, type DiagramSource } from './diagramSource';
import { getGeneratedSource } from './generatedSource';
import { patchDmndi } from './patchDmndi';
import { projectEdges } from './projectEdges';
import { projectShapes, sortInPaintingOrder } from './projectShapes';
import { readBiodi } from './readBiodi';
import { readDmndi } from './readDmndi';
import type { Diagram } from './types';

/** A diagram and the XML nodes that it was read from. */
interface DiagramEntry {
  readonly diagram: Diagram;
  readonly source: DiagramSource;
}

interface DiagramIndex {
  readonly entries: readonly DiagramEntry[];
  readonly diagrams: readonly Diagram[];
  /** What the file stores in the format of its version, even if a generated layout is shown instead. */
  readonly storedSources: readonly DiagramSource[];
  readonly resolver: ModelIndex['resolver'];
}

function readStoredSources(
  document: DmnDocument,
  index: ModelIndex,
  previous: PreviousRevision<DiagramIndex>,
): DiagramSource[] {
  if (!hasFeature(document, 'diagramInterchange')) return [readBiodi(document.root, index)];
  const previousNodes = previous ? listDiagramNodes(previous.root) : [];
  return listDiagramNodes(document.root).map((node, diagramIndex) => {
    const previousNode = previousNodes[diagramIndex];
    const source = previous?.result.storedSources[diagramIndex];
    const patchedSource =
      previousNode &&
      source &&
      patchDmndi(node, index.resolver, { node: previousNode, source, resolver: previous.result.resolver });
    return patchedSource ?? readDmndi(node, index, 'dmndi');
  });
}

export function readEmbeddedSources({ root }: DmnDocument, index: ModelIndex): DiagramSource[] {
  return listEmbeddedDiagramNodes(root).map((node) => readDmndi(node, index, 'embedded'));
}

/** When no stored diagram shows a shape, the first one is replaced by an embedded diagram or a generated layout. */
function selectSources(document: DmnDocument, index: ModelIndex, storedSources: DiagramSource[]): DiagramSource[] {
  const isEmptyModel = index.elements.length === 0 && storedSources.length > 0;
  if (isEmptyModel || storedSources.some(hasVisibleShape)) return storedSources;
  const embeddedSource = readEmbeddedSources(document, index).find(hasVisibleShape);
  const firstNode = listDiagramNodes(document.root)[0];
  const name = (firstNode && getAttribute(firstNode, 'name')) ?? '';
  return [embeddedSource ?? { ...getGeneratedSource(document, index), name }, ...storedSources.slice(1)];
}

function projectDiagram(source: DiagramSource, index: ModelIndex, previous: DiagramEntry | undefined): DiagramEntry {
  const previousProjection = previous && { ...previous.diagram, source: previous.source };
  const projectedShapes = projectShapes(source, index, previousProjection);
  const { shapesByKey } = projectedShapes;
  const edgesByKey = projectEdges(source, index, projectedShapes, previousProjection);
  const shapes = reuseList(sortInPaintingOrder(listValues(shapesByKey)), previous?.diagram.shapes);
  const edges = reuseList(listValues(edgesByKey), previous?.diagram.edges);
  const isGenerated = source.format === 'generated';
  const isUnchanged =
    previous?.diagram.shapes === shapes &&
    previous.diagram.edges === edges &&
    previous.diagram.name === source.name &&
    previous.diagram.isGenerated === isGenerated;
  const diagram = { name: source.name, isGenerated, shapes, edges, shapesByKey, edgesByKey };
  return { source, diagram: isUnchanged ? previous.diagram : diagram };
}

function buildDiagramIndex(document: DmnDocument, previous: PreviousRevision<DiagramIndex>): DiagramIndex {
  const index = getModelIndex(document);
  const isUnchanged =
    previous?.result.resolver === index.resolver &&
    hasFeature(document, 'diagramInterchange') &&
    findDiagramRoot(previous.root) === findDiagramRoot(document.root);
  if (isUnchanged) return previous.result;
  const storedSources = readStoredSources(document, index, previous);
  const entries = selectSources(document, index, storedSources).map((source, diagramIndex) =>
    projectDiagram(source, index, previous?.result.entries[diagramIndex]),
  );
  const diagrams = entries.map(({ diagram }) => diagram);
  return { entries, storedSources, resolver: index.resolver, diagrams: reuseList(diagrams, previous?.result.diagrams) };
}

export const getDiagramIndex = memoizeByRevision(buildDiagramIndex);

export function getDiagramEntry(document: DmnDocument, diagramIndex: number): DiagramEntry {
  const { entries } = getDiagramIndex(document);
  const entry = entries[diagramIndex];
  if (!entry) throw new RangeError(`diagramIndex ${diagramIndex} is out of range for ${entries.length} diagrams`);
  return entry;
}

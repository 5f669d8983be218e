import type { NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { getModelIndex } from '../model/modelIndex';
import type { DmnElement } from '../model/types';
import { getDiagramEntry, getDiagramIndex } from './diagramIndex';
import type { Diagram, Edge, ResolvedSelection, Shape } from './types';

/** Lists the stored diagrams, or the generated one if no stored diagram shows a shape. Never empty. */
export function listDiagrams(document: DmnDocument): readonly Diagram[] {
  return getDiagramIndex(document).diagrams;
}

export function getDiagram(document: DmnDocument, diagramIndex: number): Diagram {
  return getDiagramEntry(document, diagramIndex).diagram;
}

export function getShape(diagram: Diagram, shapeKey: NodeKey): Shape {
  const shape = diagram.shapesByKey.get(shapeKey);
  if (!shape) throw new RangeError(`shapeKey ${shapeKey} is not a shape of the diagram`);
  return shape;
}

export function getEdge(diagram: Diagram, edgeKey: NodeKey): Edge {
  const edge = diagram.edgesByKey.get(edgeKey);
  if (!edge) throw new RangeError(`edgeKey ${edgeKey} is not an edge of the diagram`);
  return edge;
}

/** Returns the shape that an edge ends on, or the edge of the requirement that an association ends on. */
export function getEdgeEnd(diagram: Diagram, endKey: NodeKey): Shape | Edge {
  return diagram.edgesByKey.get(endKey) ?? getShape(diagram, endKey);
}

/** Lists the values of `keys` in `valuesByKey`, each once. Keys that it lacks are skipped. */
export function lookUpKeys<Value>(valuesByKey: ReadonlyMap<NodeKey, Value>, keys: readonly NodeKey[]): Value[] {
  return Array.from(new Set(keys), (key) => valuesByKey.get(key)).filter((value) => value !== undefined);
}

/** Lists the elements and placeholders that have no shape on the diagram. */
export function listElementsNotOnDiagram(document: DmnDocument, diagramIndex: number): DmnElement[] {
  const { shapesByKey } = getDiagram(document, diagramIndex);
  return Array.from(getModelIndex(document).elementsByKey.values()).filter(({ key }) => !shapesByKey.has(key));
}

interface ResolveSelectionParameters {
  readonly diagramIndex: number;
  /** Keys of shapes, edges, elements or connections. Keys that the document lacks are ignored. */
  readonly keys: readonly NodeKey[];
}

export function resolveSelection(
  document: DmnDocument,
  { diagramIndex, keys }: ResolveSelectionParameters,
): ResolvedSelection {
  const { shapesByKey, edgesByKey } = getDiagram(document, diagramIndex);
  const { elementsByKey, connectionsByKey } = getModelIndex(document);
  const modelKeys = keys.map((key) => shapesByKey.get(key)?.elementKey ?? edgesByKey.get(key)?.connectionKey ?? key);
  return {
    shapes: lookUpKeys(shapesByKey, keys),
    edges: lookUpKeys(edgesByKey, keys),
    elements: lookUpKeys(elementsByKey, modelKeys),
    connections: lookUpKeys(connectionsByKey, modelKeys),
  };
}

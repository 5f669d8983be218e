import { serializeElement, setChildren, type NodeKey, type XmlElement } from '@terrace/xml';

import { listCarriedShapes } from '../diagram/containment';
import { beginDiagramEdit, type DiagramEdit } from '../diagram/diagramEdit';
import { findDiagramRoot, listDiagramNodes } from '../diagram/diagramNodes';
import { listAttachedEdges } from '../diagram/edgeRouting';
import { lookUpKeys } from '../diagram/queries';
import type { DmnDocument } from '../document/DmnDocument';
import { listUsedItemDefinitions } from '../editing/itemDefinitions';
import { listMemberKeys } from '../model/queries';
import type { ShapeSelection } from './moveShapes';

/** Returns the keys of the XML nodes to copy: elements, associations, and the shapes and edges of the diagram. */
function collectNodeKeys(
  { document, diagram, source, index }: DiagramEdit,
  shapeKeys: readonly NodeKey[],
): Set<NodeKey | undefined> {
  const selectedShapes = lookUpKeys(diagram.shapesByKey, shapeKeys);
  const shapes = selectedShapes.concat(listCarriedShapes(document, diagram, selectedShapes));
  const elements = lookUpKeys(
    index.elementsByKey,
    shapes.map(({ elementKey }) => elementKey),
  );
  const endKeys = new Set(shapes.map(({ key }) => key));
  const nodeKeys = new Set<NodeKey | undefined>(
    elements.flatMap((element) => [element.key, ...listMemberKeys(element)]),
  );
  for (const { key } of shapes) nodeKeys.add(source.shapes.get(key)?.node?.key);
  for (const { key, connectionKey, sourceShapeKey, targetShapeKey } of listAttachedEdges(
    diagram,
    Array.from(endKeys),
  )) {
    if (!endKeys.has(sourceShapeKey) || !endKeys.has(targetShapeKey)) continue;
    endKeys.add(key);
    nodeKeys.add(connectionKey).add(source.edges.get(key)?.node?.key);
  }
  return nodeKeys;
}

/**
 * Returns clipboard text: a DMN document with the selected elements, the contents of selected groups and decision
 * services, their types and their geometry. Placeholders are left out.
 */
export function copyShapes(document: DmnDocument, { diagramIndex, shapeKeys }: ShapeSelection): string {
  const edit = beginDiagramEdit(document, diagramIndex);
  const nodeKeys = collectNodeKeys(edit, shapeKeys);
  const listCopiedChildren = ({ children }: XmlElement): XmlElement[] =>
    children.filter(({ key }) => nodeKeys.has(key));
  const { root } = edit.document;
  const elementNodes = listCopiedChildren(root);
  const children = listUsedItemDefinitions(root, elementNodes).concat(elementNodes);
  const diagramRoot = findDiagramRoot(root);
  const diagramNode = listDiagramNodes(root)[diagramIndex];
  if (diagramRoot && diagramNode)
    children.push(setChildren(diagramRoot, [setChildren(diagramNode, listCopiedChildren(diagramNode))]));
  return serializeElement(setChildren(root, children));
}

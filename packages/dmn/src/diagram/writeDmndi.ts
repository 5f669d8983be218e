import {
  declareNamespace,
  findElementByKey,
  findPrefix,
  getAttribute,
  getElementByKey,
  setAttribute,
  setAttributes,
  updateElement,
  type NodeKey,
  type XmlElement,
} from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { createId } from '../document/ids';
import { insertInSchemaOrder } from '../document/schemaOrder';
import { isVersionAtLeast } from '../document/versions';
import { getId } from '../model/references';
import type { DiagramEdit } from './diagramEdit';
import { findDiagramRoot, listDiagramNodes } from './diagramNodes';
import { createEdgeNode, createShapeNode, updateEdgeNode, updateShapeNode, type EdgeEndAttributes } from './dmndiNodes';
import type { Edge, GeometryChange, Shape } from './types';
import { UpdateBatch } from './UpdateBatch';

function declareCoordinateNamespaces({ namespaces }: DmnDocument, node: XmlElement): XmlElement {
  return declareNamespace(declareNamespace(node, namespaces.dc, 'dc'), namespaces.di, 'di');
}

/** Adds an empty `DMNDiagram` to a document that has none. */
export function ensureDiagramNode(document: DmnDocument): DmnDocument {
  if (listDiagramNodes(document.root).length > 0) return document;
  const diagram = { localName: 'DMNDiagram', attributes: { id: createId('DMNDiagram') } };
  const diagramRoot = findDiagramRoot(document.root);
  if (diagramRoot)
    return updateElement(document, diagramRoot.key, (node) => insertInSchemaOrder(document, node, [diagram]));
  const namespace = document.namespaces.dmndi;
  return updateElement(document, document.root.key, (root) => {
    const declaredRoot = declareCoordinateNamespaces(document, declareNamespace(root, namespace, 'dmndi'));
    return insertInSchemaOrder(document, declaredRoot, [{ localName: 'DMNDI', namespace, children: [diagram] }]);
  });
}

/** A `dmnElementRef` needs an ID, which elements and requirements can lack. */
function ensureIds(document: DmnDocument, keys: readonly NodeKey[]): DmnDocument {
  const batch = new UpdateBatch();
  for (const key of keys) {
    const node = findElementByKey(document, key);
    if (node && getId(node) === undefined)
      batch.add(key, (current) => setAttribute(current, 'id', createId(node.localName)));
  }
  return batch.apply(document);
}

/** Names the shape of an end if the edge already does so, or if the end is a further shape of its element. */
function getEndAttributes({ document, source }: DiagramEdit, edge: Edge, node?: XmlElement): EdgeEndAttributes {
  const getShapeId = (attributeName: string, shapeKey: NodeKey): string | undefined => {
    const shape = source.shapes.get(shapeKey);
    const isNeeded = shape?.elementKey !== shapeKey && isVersionAtLeast(document.version, '1.3');
    const isPresent = node !== undefined && getAttribute(node, attributeName) !== undefined;
    const endNode = shape?.node ?? source.edges.get(shapeKey)?.node;
    return endNode && (isPresent || (shape && isNeeded)) ? getId(endNode) : undefined;
  };
  return {
    sourceElement: getShapeId('sourceElement', edge.sourceShapeKey),
    targetElement: getShapeId('targetElement', edge.targetShapeKey),
  };
}

function insertDiagramChildren(edit: DiagramEdit, diagramNode: XmlElement, change: GeometryChange): XmlElement {
  const { document, index } = edit;
  let parent = declareCoordinateNamespaces(document, diagramNode);
  const getReference = (key: NodeKey): string => {
    const target = index.resolver.targetsByPlaceholderKey.get(key);
    if (!target) return getId(getElementByKey(document, key)) ?? '';
    if (target.namespace === '') return target.id;
    parent = declareNamespace(parent, target.namespace, 'included');
    return `${findPrefix(parent.scope, target.namespace, 'included') || target.importName}:${target.id}`;
  };
  const shapeNodes = change.shapes.map((shape) => createShapeNode(document, shape, getReference(shape.elementKey)));
  const edgeNodes = change.edges.map((edge) =>
    createEdgeNode(document, edge, {
      dmnElementRef: getReference(edge.connectionKey),
      ...getEndAttributes(edit, edge),
    }),
  );
  return insertInSchemaOrder(document, parent, shapeNodes.concat(edgeNodes));
}

export function writeDmndi(edit: DiagramEdit, { shapes, edges }: GeometryChange): DmnDocument {
  const { document, diagramIndex, source } = edit;
  const batch = new UpdateBatch();
  const newShapes: Shape[] = [];
  const newEdges: Edge[] = [];
  for (const shape of shapes) {
    const nodeKey = source.shapes.get(shape.key)?.node?.key;
    if (nodeKey === undefined) newShapes.push(shape);
    else batch.add(nodeKey, (node) => updateShapeNode(document, node, shape));
  }
  for (const edge of edges) {
    const nodeKey = source.edges.get(edge.key)?.node?.key;
    if (nodeKey === undefined) newEdges.push(edge);
    else
      batch.add(nodeKey, (node) =>
        setAttributes(updateEdgeNode(document, node, edge), getEndAttributes(edit, edge, node)),
      );
  }
  if (newShapes.length === 0 && newEdges.length === 0) return batch.apply(document);

  const diagramNode = listDiagramNodes(document.root)[diagramIndex];
  if (!diagramNode) throw new RangeError(`diagramIndex ${diagramIndex} has no DMNDiagram node`);
  const referencedKeys = newShapes
    .map(({ elementKey }) => elementKey)
    .concat(newEdges.map(({ connectionKey }) => connectionKey));
  const identifiedEdit = { ...edit, document: ensureIds(document, referencedKeys) };
  batch.add(diagramNode.key, (node) =>
    insertDiagramChildren(identifiedEdit, node, { shapes: newShapes, edges: newEdges }),
  );
  return batch.apply(identifiedEdit.document);
}

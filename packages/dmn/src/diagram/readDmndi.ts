import { getAttribute, type NodeKey, type XmlElement } from '@terrace/xml';

import type { ModelIndex } from '../model/modelIndex';
import { readEdgeNode, readShapeNode } from './diagramNodes';
import type { DiagramSource, EdgeSource, ShapeSource } from './diagramSource';

/** Reads a `DMNDiagram`. Shapes and edges whose `dmnElementRef` is dangling are left out. */
export function readDmndi(
  diagramNode: XmlElement,
  { resolver }: ModelIndex,
  format: 'dmndi' | 'embedded',
): DiagramSource {
  const shapes = new Map<NodeKey, ShapeSource>();
  const edges = new Map<NodeKey, EdgeSource>();
  let isOneToOne = true;

  function addShape(node: XmlElement): void {
    const geometry = readShapeNode(node);
    const { reference } = geometry;
    const { elementIds } = resolver;
    let elementKey = elementIds.firstKeys.get(reference.value);
    if (elementKey === undefined || shapes.has(elementKey)) {
      isOneToOne = false;
      elementKey =
        elementIds.findUnusedKey(reference.value, shapes) ??
        resolver.findPlaceholderKey(resolver.findQualifiedTarget(reference)) ??
        elementIds.findUnusedKey(reference.id, shapes);
    }
    if (elementKey === undefined) return;
    shapes.set(shapes.has(elementKey) ? node.key : elementKey, { elementKey, node, geometry });
  }

  function addEdge(node: XmlElement): void {
    const geometry = readEdgeNode(node);
    const { reference } = geometry;
    const { connectionIds } = resolver;
    let connectionKey = connectionIds.firstKeys.get(reference.value);
    if (connectionKey === undefined || edges.has(connectionKey)) {
      isOneToOne = false;
      connectionKey =
        connectionIds.findUnusedKey(reference.value, edges) ??
        (resolver.findQualifiedTarget(reference) ? undefined : connectionIds.findUnusedKey(reference.id, edges));
    }
    if (connectionKey === undefined) return;
    edges.set(edges.has(connectionKey) ? node.key : connectionKey, { connectionKey, node, geometry });
  }

  for (const node of diagramNode.children) {
    if (node.localName === 'DMNShape') addShape(node);
    else if (node.localName === 'DMNEdge') addEdge(node);
  }
  return { format, name: getAttribute(diagramNode, 'name') ?? '', isOneToOne, shapes, edges };
}

import { getAttribute, type XmlElement } from '@terrace/xml';

import type { ModelIndex } from '../model/modelIndex';
import { readEdgeNode, readShapeNode } from './diagramNodes';
import type { DiagramSource } from './diagramSource';

/**
 * Returns what `readDmndi` would for `diagramNode`, by replacing the changed entries of `previousSource`, which was read
 * from `previousNode` with the same resolver. Returns undefined unless only the geometry of shapes and edges changed.
 */
export function patchDmndi(
  diagramNode: XmlElement,
  previousNode: XmlElement,
  previousSource: DiagramSource,
  { resolver }: ModelIndex,
): DiagramSource | undefined {
  if (diagramNode.children.length !== previousNode.children.length) return undefined;
  const shapes = new Map(previousSource.shapes);
  const edges = new Map(previousSource.edges);

  function replaceShape(node: XmlElement, previousChild: XmlElement | undefined): boolean {
    const geometry = readShapeNode(node);
    const elementKey = resolver.elementIds.firstKeys.get(geometry.reference.value);
    if (elementKey === undefined || shapes.get(elementKey)?.node !== previousChild) return false;
    shapes.set(elementKey, { elementKey, node, geometry });
    return true;
  }

  function replaceEdge(node: XmlElement, previousChild: XmlElement | undefined): boolean {
    const geometry = readEdgeNode(node);
    const connectionKey = resolver.connectionIds.firstKeys.get(geometry.reference.value);
    if (connectionKey === undefined || edges.get(connectionKey)?.node !== previousChild) return false;
    edges.set(connectionKey, { connectionKey, node, geometry });
    return true;
  }

  const isPatched = diagramNode.children.every((node, childIndex) => {
    const previousChild = previousNode.children[childIndex];
    if (node === previousChild) return true;
    if (node.localName === 'DMNShape') return replaceShape(node, previousChild);
    return node.localName === 'DMNEdge' && replaceEdge(node, previousChild);
  });
  return isPatched ? { format: 'dmndi', name: getAttribute(diagramNode, 'name') ?? '', shapes, edges } : undefined;
}

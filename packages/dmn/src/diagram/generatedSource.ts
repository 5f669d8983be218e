import type { NodeKey, XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { computeDiagramLayout } from '../layout/computeDiagramLayout';
import type { ModelIndex } from '../model/modelIndex';
import { listMemberKeys } from '../model/queries';
import type { DiagramSource } from './diagramSource';
import type { Edge } from './types';

const sourcesByInitialRoot = new WeakMap<XmlElement, Map<string, DiagramSource>>();

/** Identifies the graph of a model. Names, properties and logic are not part of it. */
function getStructureSignature({ elementsByKey, services, connections }: ModelIndex): string {
  return [
    Array.from(elementsByKey.keys()).join(),
    services.map(listMemberKeys).join(';'),
    connections.map(({ sourceKey }) => sourceKey).join(),
    connections.map(({ targetKey }) => targetKey).join(),
    connections.map(({ key }) => key).join(),
  ].join('|');
}

function listDrawableEdges({ connections, elementsByKey, connectionsByKey }: ModelIndex): Omit<Edge, 'waypoints'>[] {
  const isDrawableEnd = (endKey: NodeKey): boolean => {
    const requirement = connectionsByKey.get(endKey);
    return requirement
      ? requirement.kind !== 'association' && requirement.danglingHref === undefined
      : elementsByKey.has(endKey);
  };
  return connections.flatMap(({ key, kind, sourceKey, targetKey }) =>
    sourceKey !== undefined && targetKey !== undefined && isDrawableEnd(sourceKey) && isDrawableEnd(targetKey)
      ? { key, connectionKey: key, kind, sourceShapeKey: sourceKey, targetShapeKey: targetKey }
      : [],
  );
}

function generateSource(index: ModelIndex): DiagramSource {
  const { shapes, edges } = computeDiagramLayout({
    shapes: Array.from(index.elementsByKey.values(), (element) => ({ key: element.key, element })),
    edges: listDrawableEdges(index),
  });
  return {
    format: 'generated',
    name: '',
    shapes: new Map(shapes.map((shape) => [shape.key, { elementKey: shape.key, node: undefined, geometry: shape }])),
    edges: new Map(
      edges.map(({ key, waypoints }) => [
        key,
        {
          connectionKey: key,
          node: undefined,
          geometry: { waypoints, sourceShapeId: undefined, targetShapeId: undefined },
        },
      ]),
    ),
  };
}

/** Returns the layout of a model without a diagram. It is computed once per opened document, so a rename keeps it. */
export function getGeneratedSource({ initialRoot }: DmnDocument, index: ModelIndex): DiagramSource {
  const sourcesBySignature = sourcesByInitialRoot.get(initialRoot) ?? new Map<string, DiagramSource>();
  sourcesByInitialRoot.set(initialRoot, sourcesBySignature);
  const signature = getStructureSignature(index);
  const source = sourcesBySignature.get(signature) ?? generateSource(index);
  sourcesBySignature.set(signature, source);
  return source;
}

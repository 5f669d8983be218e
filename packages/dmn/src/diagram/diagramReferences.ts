import type { NodeKey, XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { getModelIndex } from '../model/modelIndex';
import { getDiagramIndex, readEmbeddedSources } from './diagramIndex';

/** Lists the shape and edge nodes of the elements and connections `modelKeys`, on every diagram of the file. */
export function findDiagramNodes(document: DmnDocument, modelKeys: ReadonlySet<NodeKey>): XmlElement[] {
  const nodes: XmlElement[] = [];
  const sources = getDiagramIndex(document).storedSources.concat(
    readEmbeddedSources(document, getModelIndex(document)),
  );
  for (const { shapes, edges } of sources) {
    shapes.forEach(({ elementKey, node }) => {
      if (node && modelKeys.has(elementKey)) nodes.push(node);
    });
    edges.forEach(({ connectionKey, node }) => {
      if (node && modelKeys.has(connectionKey)) nodes.push(node);
    });
  }
  return nodes;
}

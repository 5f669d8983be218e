import { getAttribute, setAttribute, type NodeKey, type XmlElement } from '@terrace/xml';

import { findDiagramNodes } from '../diagram/diagramReferences';
import { getEdgeSourceAttributeName } from '../diagram/readBiodi';
import { UpdateBatch } from '../diagram/UpdateBatch';
import type { DmnDocument } from '../document/DmnDocument';
import { createId } from '../document/ids';
import { getModelIndex, type ModelIndex } from '../model/modelIndex';
import { formatHref } from '../model/placeholders';
import { findElement, getElement, listConnections } from '../model/queries';
import { listSubtreeReferences, type Reference } from '../model/references';
import { ELEMENT_NAMES } from '../model/vocabulary';

/** Lists every `href` in the document that resolves to one of `keys`. */
export function findReferences(document: DmnDocument, keys: ReadonlySet<NodeKey>): Reference[] {
  const { resolver, elementsByKey, connectionsByKey } = getModelIndex(document);
  const ids = new Set(Array.from(keys, (key) => (elementsByKey.get(key) ?? connectionsByKey.get(key))?.id));
  const references: Reference[] = [];
  for (const child of document.root.children) {
    for (const reference of listSubtreeReferences(child)) {
      const key = ids.has(reference.id) ? resolver.resolveReference(reference) : undefined;
      if (key !== undefined && keys.has(key)) references.push(reference);
    }
  }
  return references;
}

/** Replaces the ID at the end of an attribute's value, and keeps the namespace or prefix before it. */
function replaceIdSuffix(node: XmlElement, attributeName: string, previousId: string, id: string): XmlElement {
  const value = getAttribute(node, attributeName)?.trim();
  if (!value?.endsWith(previousId)) return node;
  return setAttribute(node, attributeName, value.slice(0, -previousId.length) + id);
}

/** Sets the ID of an element, and updates every `href`, `dmnElementRef` and `biodi:edge` that resolves to it. */
export function replaceElementId(document: DmnDocument, elementKey: NodeKey, id: string): DmnDocument {
  const previousId = getElement(document, elementKey).id;
  const batch = new UpdateBatch();
  batch.add(elementKey, (node) => setAttribute(node, 'id', id));
  if (previousId === undefined) return batch.apply(document);

  const elementKeys = new Set([elementKey]);
  for (const { node } of findReferences(document, elementKeys)) {
    batch.add(node.key, (current) => replaceIdSuffix(current, 'href', previousId, id));
  }
  const outgoingKeys = listConnections(document)
    .filter(({ sourceKey }) => sourceKey === elementKey)
    .map(({ key }) => key);
  for (const node of findDiagramNodes(document, new Set([elementKey, ...outgoingKeys]))) {
    if (node.localName === 'DMNShape') {
      batch.add(node.key, (current) => replaceIdSuffix(current, 'dmnElementRef', previousId, id));
    } else if (node.localName === 'edge') {
      batch.add(node.key, (current) => replaceIdSuffix(current, getEdgeSourceAttributeName(node), previousId, id));
    }
  }
  return batch.apply(document);
}

/** Gives a new ID to each element that no `href` can name: its ID is missing, or belongs to an earlier element. */
export function ensureReferenceableIds(document: DmnDocument, elementKeys: readonly NodeKey[]): DmnDocument {
  const { firstKeys } = getModelIndex(document).resolver.elementIds;
  return Array.from(new Set(elementKeys)).reduce((result, key) => {
    const element = findElement(document, key);
    const isReferenceable =
      !element || element.isImported || (element.id !== undefined && firstKeys.get(element.id) === key);
    return isReferenceable ? result : replaceElementId(result, key, createId(ELEMENT_NAMES[element.kind]));
  }, document);
}

/** Returns the `href` of an element after `ensureReferenceableIds`. */
export function getHref({ resolver, elementsByKey }: ModelIndex, elementKey: NodeKey): string {
  const target = resolver.targetsByPlaceholderKey.get(elementKey);
  if (target) return formatHref(target);
  const id = elementsByKey.get(elementKey)?.id;
  if (id === undefined) throw new RangeError(`elementKey ${elementKey} has no ID to refer to`);
  return `#${id}`;
}

import {
  cloneElement,
  getAttribute,
  getElementByKey,
  mapChildren,
  setAttribute,
  type NodeKey,
  type XmlElement,
} from '@terrace/xml';

import { isBiodiGeometry } from '../diagram/readBiodi';
import type { DmnDocument } from '../document/DmnDocument';
import { createId } from '../document/ids';
import { getModelIndex, type ModelIndex } from '../model/modelIndex';
import { isReferenceNode } from '../model/records';
import { getId, readReference } from '../model/references';
import { listItemDefinitionNames } from '../model/typeChoices';
import { createNameAllocator } from '../model/uniqueNames';
import { convertVersion } from './convertVersion';
import { renameNode } from './elementUpdate';
import { listUsedItemDefinitions } from './itemDefinitions';

interface ClonedElements {
  /** The new children of the target's root. */
  readonly nodes: readonly XmlElement[];
  /** The key of each copied element and connection, by its key in the source. */
  readonly keysBySourceKey: ReadonlyMap<NodeKey, NodeKey>;
}

/** Returns the keys of the elements of the model, and of the connections between them. */
function collectClonedKeys({ elements, connections }: ModelIndex): Set<NodeKey | undefined> {
  const keys = new Set<NodeKey | undefined>(elements.map(({ key }) => key));
  const requirements = connections.filter(({ kind }) => kind !== 'association');
  for (const { key, sourceKey, targetKey } of requirements.concat(connections)) {
    if (keys.has(sourceKey) && keys.has(targetKey)) keys.add(key);
  }
  return keys;
}

/** Returns a function that removes the geometry, and the connections and references that would dangle in `target`. */
function createPruner(
  source: DmnDocument,
  target: DmnDocument,
  clonedKeys: ReadonlySet<NodeKey | undefined>,
): (node: XmlElement) => XmlElement {
  const { resolver, connectionsByKey } = getModelIndex(source);
  let targetIds: Set<string | undefined> | undefined;

  function isDangling(node: XmlElement, parent: XmlElement): boolean {
    if (node.namespace !== source.root.namespace || getAttribute(node, 'href') === undefined) return false;
    const reference = readReference(node);
    if (clonedKeys.has(resolver.resolveReference(reference))) return false;
    if (isReferenceNode(node, parent)) return true;
    // A decision's owner or objective, for example, exists only in the model that the decision was copied from.
    return (
      resolver.isLocalReference(reference) &&
      !(targetIds ??= new Set(target.root.children.map(getId))).has(reference.id)
    );
  }

  function pruneSubtree(parent: XmlElement): XmlElement {
    return mapChildren(parent, (child) => {
      const isExternalConnection = connectionsByKey.has(child.key) && !clonedKeys.has(child.key);
      if (isExternalConnection || isBiodiGeometry(child) || isDangling(child, parent)) return undefined;
      const prunedChild = child.localName === 'rule' ? child : pruneSubtree(child);
      const isEmptied =
        child.localName === 'extensionElements' && prunedChild !== child && prunedChild.children.length === 0;
      return isEmptied ? undefined : prunedChild;
    });
  }
  return pruneSubtree;
}

/**
 * Copies all elements of `source` and the connections between them, with new keys, new IDs and unique names, and the
 * item definitions that they use and `target` lacks.
 */
export function cloneElements(source: DmnDocument, target: DmnDocument): ClonedElements {
  const { resolver, elementsByKey } = getModelIndex(source);
  const clonedKeys = collectClonedKeys(getModelIndex(source));
  const pruneSubtree = createPruner(source, target, clonedKeys);
  const allocateName = createNameAllocator(target);
  const keysBySourceKey = new Map<NodeKey, NodeKey>();
  const idsBySourceKey = new Map<NodeKey, string>();

  function getNewId(sourceKey: NodeKey): string {
    const id = idsBySourceKey.get(sourceKey) ?? createId(getElementByKey(source, sourceKey).localName);
    idsBySourceKey.set(sourceKey, id);
    return id;
  }

  function replaceIdentity(copy: XmlElement, original: XmlElement): XmlElement {
    const isCloned = clonedKeys.has(original.key);
    if (isCloned) keysBySourceKey.set(original.key, copy.key);
    const referencedKey =
      getAttribute(copy, 'href') === undefined ? undefined : resolver.resolveReference(readReference(copy));
    if (referencedKey !== undefined && clonedKeys.has(referencedKey))
      return setAttribute(copy, 'href', `#${getNewId(referencedKey)}`);
    if (copy.namespace !== target.root.namespace || getAttribute(copy, 'id') === undefined) return copy;
    return setAttribute(copy, 'id', isCloned ? getNewId(original.key) : createId(copy.localName));
  }

  const elementNodes = source.root.children.filter(({ key }) => clonedKeys.has(key));
  const nodes = listUsedItemDefinitions(source.root, elementNodes, listItemDefinitionNames(target))
    .concat(elementNodes)
    .map((node) => {
      const copy = cloneElement(convertVersion(pruneSubtree(node), source, target), replaceIdentity);
      const element = elementsByKey.get(node.key);
      const needsUniqueName =
        element && element.name !== '' && element.kind !== 'textAnnotation' && element.kind !== 'group';
      return needsUniqueName ? renameNode(copy, allocateName(element.name)) : copy;
    });
  return { nodes, keysBySourceKey };
}

import { diffDescendants, findPath, type NodeKey, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { getId } from '../model/references';

/** The IDs of the revision `root`. It follows the document from revision to revision by applying their difference. */
interface IdUsage {
  root: XmlElement | undefined;
  readonly uniqueKeys: Map<string, NodeKey>;
  readonly repeatedKeys: Map<string, NodeKey[]>;
}

const usagesByInitialRoot = new WeakMap<XmlElement, IdUsage>();

function addId({ uniqueKeys, repeatedKeys }: IdUsage, id: string, key: NodeKey): void {
  const otherKey = uniqueKeys.get(id);
  const keys = repeatedKeys.get(id);
  if (keys) {
    keys.push(key);
  } else if (otherKey === undefined) {
    uniqueKeys.set(id, key);
  } else {
    uniqueKeys.delete(id);
    repeatedKeys.set(id, [otherKey, key]);
  }
}

function removeId({ uniqueKeys, repeatedKeys }: IdUsage, id: string, key: NodeKey): void {
  const keys = repeatedKeys.get(id);
  keys?.splice(keys.indexOf(key), 1);
  if (keys?.[0] === undefined) {
    uniqueKeys.delete(id);
  } else if (keys.length === 1) {
    repeatedKeys.delete(id);
    uniqueKeys.set(id, keys[0]);
  }
}

function getIdUsage({ root, initialRoot }: DmnDocument): IdUsage {
  const usage = usagesByInitialRoot.get(initialRoot) ?? {
    root: undefined,
    uniqueKeys: new Map(),
    repeatedKeys: new Map(),
  };
  usagesByInitialRoot.set(initialRoot, usage);
  function applyChange(previous: XmlElement | undefined, next: XmlElement | undefined): void {
    if (previous?.startTag === next?.startTag) return;
    const previousId = previous && getId(previous);
    const nextId = next && getId(next);
    if (previousId === nextId) return;
    if (previous && previousId !== undefined) removeId(usage, previousId, previous.key);
    if (next && nextId !== undefined) addId(usage, nextId, next.key);
  }
  applyChange(usage.root, root);
  diffDescendants(usage.root, root, applyChange);
  usage.root = root;
  return usage;
}

/** Returns whether any node of the document has `id`. */
export function hasId(document: DmnDocument, id: string): boolean {
  const { uniqueKeys, repeatedKeys } = getIdUsage(document);
  return uniqueKeys.has(id) || repeatedKeys.has(id);
}

/** The `id` of a vendor's element need not be an XML ID: vendors use it for references too. */
function isStandardPath(path: readonly XmlElement[]): boolean {
  return path.every(
    (node) =>
      node.localName !== 'extensionElements' &&
      node.localName !== 'extension' &&
      node.namespace.includes('omg.org/spec/DMN/'),
  );
}

/** Returns the paths of the standard's nodes that share an ID, by ID, in no particular order. */
export function findDuplicateIdPaths(document: DmnDocument): Map<string, XmlElement[][]> {
  const pathsById = new Map<string, XmlElement[][]>();
  getIdUsage(document).repeatedKeys.forEach((keys, id) => {
    const paths = keys
      .map((key) => findPath(document, key))
      .filter((path) => path !== undefined)
      .filter(isStandardPath);
    if (paths.length > 1) pathsById.set(id, paths);
  });
  return pathsById;
}

import { getAttribute, getText, listChildren, visitElements, type XmlElement } from '@terrace/xml';

import { getTypeName } from '../model/typeChoices';

function listTypeNames(subtree: XmlElement): string[] {
  const typeNames: string[] = [];
  visitElements(subtree, (node) => {
    const typeRef =
      node.localName === 'typeRef'
        ? getText(node).trim()
        : (getAttribute(node, 'typeRef') ?? getAttribute(node, 'outputTypeRef'));
    if (typeRef !== undefined) typeNames.push(getTypeName(typeRef));
    return node.localName !== 'rule';
  });
  return typeNames;
}

/** Lists the item definitions of `root` that `nodes` use, directly or through each other, except `excludedNames`. */
export function listUsedItemDefinitions(
  root: XmlElement,
  nodes: readonly XmlElement[],
  excludedNames: readonly string[] = [],
): XmlElement[] {
  const definitions = listChildren(root, 'itemDefinition');
  const definitionsByName = new Map(definitions.map((node) => [getAttribute(node, 'name'), node]));
  for (const name of excludedNames) definitionsByName.delete(name);
  if (definitionsByName.size === 0) return [];
  // A Set's iterator also visits the values that are added during the loop.
  const usedNodes = new Set(nodes);
  for (const node of usedNodes) {
    for (const typeName of listTypeNames(node)) usedNodes.add(definitionsByName.get(typeName) ?? node);
  }
  return definitions.filter((node) => usedNodes.has(node));
}

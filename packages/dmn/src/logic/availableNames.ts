import { findChild, getAttribute, getElementByKey, type NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { findElement, listElementConnections } from '../model/queries';
import type { RequirementKind } from '../model/types';
import { getLogic } from './getLogic';
import type { Variable } from './types';

/**
 * Lists the variables that an element receives through requirements of `kind`. That of an imported element has no name,
 * because only the imported model knows it.
 */
export function listRequiredVariables(document: DmnDocument, elementKey: NodeKey, kind: RequirementKind): Variable[] {
  return listElementConnections(document, elementKey).flatMap((connection) => {
    const { sourceKey, targetKey } = connection;
    const isRequirement = connection.kind === kind && targetKey === elementKey && sourceKey !== undefined;
    const source = isRequirement ? findElement(document, sourceKey) : undefined;
    if (!source) return [];
    if (source.isImported) return { key: source.key, name: '', typeRef: undefined };
    const variableNode = findChild(getElementByKey(document, source.key), 'variable');
    const name = (variableNode && getAttribute(variableNode, 'name')) || source.name;
    return { key: variableNode?.key ?? source.key, name, typeRef: source.typeRef };
  });
}

/** Lists the names that the logic of a decision or BKM can refer to: its parameters, then its requirements. */
export function listAvailableNames(document: DmnDocument, elementKey: NodeKey): string[] {
  const variables = [
    ...(getLogic(document, elementKey)?.parameters ?? []),
    ...listRequiredVariables(document, elementKey, 'information'),
    ...listRequiredVariables(document, elementKey, 'knowledge'),
  ];
  return Array.from(new Set(variables.map(({ name }) => name))).filter((name) => name !== '');
}

import { findChild, findElementByKey, findParent, listChildren, removeElements, type NodeKey } from '@terrace/xml';

import { storeDiagram } from '../diagram/diagramEdit';
import { findDiagramNodes } from '../diagram/diagramReferences';
import type { DmnDocument } from '../document/DmnDocument';
import { hasFeature } from '../document/versions';
import { findReferences } from '../editing/elementIds';
import { updateServiceInputs } from '../editing/serviceInputs';
import { getModelIndex, type ModelIndex } from '../model/modelIndex';
import { listConnections } from '../model/queries';
import { getId } from '../model/references';

interface DeleteElementsParameters {
  /** Keys of elements, placeholders and connections, dangling ones too. Keys that the model lacks are ignored. */
  readonly elementKeys: readonly NodeKey[];
}

/** Some files refer to the variable of an element instead of the element. Such a requirement goes with the element. */
function findVariableRequirementKeys(document: DmnDocument, keys: readonly NodeKey[]): NodeKey[] {
  const danglingConnections = listConnections(document).filter(({ danglingHref }) => danglingHref !== undefined);
  if (danglingConnections.length === 0) return [];
  const variableHrefs = new Set(
    keys.flatMap((key) => {
      const node = findElementByKey(document, key);
      const variable = node && findChild(node, 'variable');
      const id = variable && getId(variable);
      return id === undefined ? [] : `#${id}`;
    }),
  );
  return danglingConnections.filter(({ danglingHref = '' }) => variableHrefs.has(danglingHref)).map(({ key }) => key);
}

/** Adds the connections that end on `keys`, and then the associations that end on those connections. */
function addAttachedConnections({ connections }: ModelIndex, keys: readonly NodeKey[]): Set<NodeKey> {
  const deletedKeys = new Set(keys);
  const endKeys: ReadonlySet<NodeKey | undefined> = deletedKeys;
  const associations = connections.filter(({ kind }) => kind === 'association');
  for (const { key, sourceKey, targetKey } of connections.concat(associations)) {
    if (endKeys.has(sourceKey) || endKeys.has(targetKey)) deletedKeys.add(key);
  }
  return deletedKeys;
}

/** The DMN 1.1 schema requires an output of each decision service in an extension, so its last one stays. */
function omitRequiredOutputs(document: DmnDocument, referenceKeys: readonly NodeKey[]): readonly NodeKey[] {
  if (hasFeature(document, 'decisionServices')) return referenceKeys;
  const removedKeys = new Set(referenceKeys);
  return referenceKeys.filter((key) => {
    const parent = findParent(document, key);
    const outputs = parent ? listChildren(parent, 'outputDecision', document.root.namespace) : [];
    return outputs[0]?.key !== key || !outputs.every((output) => removedKeys.has(output.key));
  });
}

/** Removes the elements and every requirement, association, reference and diagram node that refers to them. */
export function deleteElements(originalDocument: DmnDocument, { elementKeys }: DeleteElementsParameters): DmnDocument {
  const { elementsByKey, connectionsByKey } = getModelIndex(originalDocument);
  const existingKeys = elementKeys.filter((key) => elementsByKey.has(key) || connectionsByKey.has(key));
  if (existingKeys.length === 0) return originalDocument;

  const document = storeDiagram(originalDocument);
  const index = getModelIndex(document);
  const deletedKeys = addAttachedConnections(
    index,
    existingKeys.concat(findVariableRequirementKeys(document, existingKeys)),
  );
  const referenceKeys = omitRequiredOutputs(
    document,
    findReferences(document, deletedKeys).map(({ node }) => node.key),
  );
  const diagramNodeKeys = findDiagramNodes(document, deletedKeys).map(({ key }) => key);
  return updateServiceInputs(
    index,
    removeElements(document, Array.from(deletedKeys).concat(referenceKeys, diagramNodeKeys)),
  );
}

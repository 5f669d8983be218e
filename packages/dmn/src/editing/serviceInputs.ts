import { removeChildren, type ElementTemplate, type NodeKey, type XmlElement } from '@terrace/xml';

import { UpdateBatch } from '../diagram/UpdateBatch';
import type { DmnDocument } from '../document/DmnDocument';
import { insertInSchemaOrder } from '../document/schemaOrder';
import { areListsEqual } from '../model/equality';
import { getModelIndex, type ModelIndex } from '../model/modelIndex';
import { appendToList } from '../model/maps';
import { listMemberKeys } from '../model/queries';
import { readReference } from '../model/references';
import type { DmnElement } from '../model/types';
import { getHref } from './elementIds';

const INPUT_NAMES: readonly string[] = ['inputDecision', 'inputData'];

/** Removes the references of a decision service that have one of `localNames` and resolve to one of `keys`. */
export function removeServiceReferences(
  { resolver }: ModelIndex,
  serviceNode: XmlElement,
  localNames: readonly string[],
  keys: ReadonlySet<NodeKey | undefined>,
): XmlElement {
  return removeChildren(
    serviceNode,
    (child) => localNames.includes(child.localName) && keys.has(resolver.resolveReference(readReference(child))),
  );
}

/** Returns, for each decision service, the elements outside it that its members require information from. */
function indexRequiredInputs({ services, connections }: ModelIndex): Map<NodeKey, NodeKey[]> {
  const serviceKeysByMemberKey = new Map<NodeKey, NodeKey[]>();
  for (const service of services) {
    for (const memberKey of listMemberKeys(service)) appendToList(serviceKeysByMemberKey, memberKey, service.key);
  }
  const inputKeysByServiceKey = new Map<NodeKey, NodeKey[]>();
  connections.forEach(({ kind, sourceKey, targetKey }) => {
    if (kind !== 'information' || sourceKey === undefined || targetKey === undefined) return;
    serviceKeysByMemberKey.get(targetKey)?.forEach((serviceKey) => {
      const isInternal = serviceKeysByMemberKey.get(sourceKey)?.includes(serviceKey);
      if (!isInternal) appendToList(inputKeysByServiceKey, serviceKey, sourceKey);
    });
  });
  return inputKeysByServiceKey;
}

function createMissingInputs(
  index: ModelIndex,
  { members }: DmnElement,
  requiredKeys: readonly NodeKey[],
): ElementTemplate[] {
  const listedKeys = new Set(members?.inputDecisionKeys.concat(members.inputDataKeys));
  return Array.from(new Set(requiredKeys)).flatMap((key) => {
    const kind = index.elementsByKey.get(key)?.kind;
    if (listedKeys.has(key) || (kind !== 'decision' && kind !== 'inputData')) return [];
    return {
      localName: kind === 'decision' ? 'inputDecision' : 'inputData',
      attributes: { href: getHref(index, key) },
    };
  });
}

/**
 * Updates the inputs of each decision service whose members or requirements differ from those in `previousIndex`.
 * Inputs keep their order, and one that no member ever required stays: it is part of the service's signature.
 */
export function updateServiceInputs(previousIndex: ModelIndex, document: DmnDocument): DmnDocument {
  if (previousIndex.services.length === 0) return document;
  const index = getModelIndex(document);
  if (index === previousIndex) return document;
  const previousInputs = indexRequiredInputs(previousIndex);
  const currentInputs = indexRequiredInputs(index);
  const batch = new UpdateBatch();
  for (const service of index.services) {
    const previousService = previousIndex.elementsByKey.get(service.key);
    const previousKeys = previousInputs.get(service.key) ?? [];
    const requiredKeys = currentInputs.get(service.key) ?? [];
    const memberKeys = listMemberKeys(service);
    const hasSameMembers = !previousService || areListsEqual(listMemberKeys(previousService), memberKeys);
    if (hasSameMembers && areListsEqual(previousKeys, requiredKeys)) continue;
    const obsoleteKeys = new Set(previousKeys.concat(memberKeys));
    for (const key of requiredKeys) obsoleteKeys.delete(key);
    batch.add(service.key, (node) => {
      const prunedNode = removeServiceReferences(index, node, INPUT_NAMES, obsoleteKeys);
      return insertInSchemaOrder(document, prunedNode, createMissingInputs(index, service, requiredKeys));
    });
  }
  return batch.apply(document);
}

import { findChild, getAttribute, memoizeByElement, type NodeKey, type XmlElement } from '@terrace/xml';

import { getChildText } from '../document/childElements';
import { findLogicNode } from '../logic/logicNodes';
import { getId, readReference, type Reference } from './references';
import type { ConnectionKind, DmnElement, LogicKind, RequirementKind } from './types';
import { CONNECTION_NAMES, ELEMENT_KINDS, ELEMENT_NAMES, REFERENCED_KINDS } from './vocabulary';

/** A requirement or an association, with its references not yet resolved. */
export interface ConnectionRecord {
  readonly key: NodeKey;
  readonly id: string | undefined;
  readonly kind: ConnectionKind;
  readonly source: Reference | undefined;
  /** The target of an association. The target of a requirement is its owner. */
  readonly target: Reference | undefined;
  readonly ownerKey: NodeKey | undefined;
}

/** What one child of the root contributes to the model. It depends on that subtree alone. */
interface RootChildRecord {
  readonly element: DmnElement | undefined;
  readonly connections: readonly ConnectionRecord[];
  /** The member and input references of a decision service. */
  readonly serviceReferences: readonly Reference[];
}

const KINDS_BY_NAME = new Map(ELEMENT_KINDS.map((kind) => [ELEMENT_NAMES[kind], kind]));

const REQUIREMENT_KINDS: readonly RequirementKind[] = ['information', 'knowledge', 'authority'];
const REQUIREMENT_KINDS_BY_NAME = new Map(REQUIREMENT_KINDS.map((kind) => [CONNECTION_NAMES[kind], kind]));

const LOGIC_KINDS_BY_NAME: ReadonlyMap<string, LogicKind> = new Map([
  ['decisionTable', 'decisionTable'],
  ['literalExpression', 'literal'],
  ['context', 'context'],
  ['invocation', 'invocation'],
  ['functionDefinition', 'function'],
  ['relation', 'relation'],
  ['list', 'list'],
]);

/** Returns whether `child` is a reference of a requirement or of a decision service. */
export function isReferenceNode(child: XmlElement, parent: XmlElement): boolean {
  return REFERENCED_KINDS.has(child.localName) && child.namespace === parent.namespace;
}

export function areRecordsEqual(first: ConnectionRecord, second: ConnectionRecord): boolean {
  return (
    first.key === second.key &&
    first.id === second.id &&
    first.source?.node === second.source?.node &&
    first.target?.node === second.target?.node
  );
}

function readElement(node: XmlElement): DmnElement | undefined {
  const kind = KINDS_BY_NAME.get(node.localName);
  if (!kind) return undefined;
  const variable = findChild(node, 'variable');
  const logicNode = findLogicNode(node);
  return {
    key: node.key,
    id: getId(node),
    kind,
    name: kind === 'textAnnotation' ? getChildText(node, 'text') : (getAttribute(node, 'name') ?? ''),
    description: getChildText(node, 'description'),
    question: getChildText(node, 'question'),
    allowedAnswers: getChildText(node, 'allowedAnswers'),
    typeRef: variable && getAttribute(variable, 'typeRef'),
    logicKind: logicNode && (LOGIC_KINDS_BY_NAME.get(logicNode.localName) ?? 'other'),
    logicKey: logicNode?.key,
    isImported: false,
    importName: undefined,
    members: undefined,
  };
}

function readRequirements(owner: XmlElement): ConnectionRecord[] {
  const requirements: ConnectionRecord[] = [];
  for (const node of owner.children) {
    const kind = REQUIREMENT_KINDS_BY_NAME.get(node.localName);
    if (!kind || node.namespace !== owner.namespace) continue;
    const referenceNode = node.children.find((child) => isReferenceNode(child, node));
    const source = referenceNode && readReference(referenceNode);
    requirements.push({ key: node.key, id: getId(node), kind, source, target: undefined, ownerKey: owner.key });
  }
  return requirements;
}

function readAssociation(node: XmlElement): ConnectionRecord {
  const sourceNode = findChild(node, 'sourceRef');
  const targetNode = findChild(node, 'targetRef');
  return {
    key: node.key,
    id: getId(node),
    kind: 'association',
    source: sourceNode && readReference(sourceNode),
    target: targetNode && readReference(targetNode),
    ownerKey: undefined,
  };
}

function readServiceReferences(node: XmlElement): Reference[] {
  return node.children.filter((child) => isReferenceNode(child, node)).map((child) => readReference(child));
}

export const readRootChild = memoizeByElement((node): RootChildRecord => {
  if (node.localName === CONNECTION_NAMES.association) {
    return { element: undefined, connections: [readAssociation(node)], serviceReferences: [] };
  }
  const element = readElement(node);
  return {
    element,
    connections: element ? readRequirements(node) : [],
    serviceReferences: element?.kind === 'decisionService' ? readServiceReferences(node) : [],
  };
});

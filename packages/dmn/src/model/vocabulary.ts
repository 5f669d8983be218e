import type { ConnectionKind, ElementKind } from './types';

/** The XML local name of each element kind. */
export const ELEMENT_NAMES: Readonly<Record<ElementKind, string>> = {
  decision: 'decision',
  inputData: 'inputData',
  bkm: 'businessKnowledgeModel',
  knowledgeSource: 'knowledgeSource',
  decisionService: 'decisionService',
  textAnnotation: 'textAnnotation',
  group: 'group',
};

export const ELEMENT_KINDS: readonly ElementKind[] = [
  'inputData',
  'decision',
  'bkm',
  'decisionService',
  'knowledgeSource',
  'textAnnotation',
  'group',
];

/** The XML local name of each connection kind. */
export const CONNECTION_NAMES: Readonly<Record<ConnectionKind, string>> = {
  information: 'informationRequirement',
  knowledge: 'knowledgeRequirement',
  authority: 'authorityRequirement',
  association: 'association',
};

/** The local name of the child through which a requirement refers to a source of each kind. */
export const REFERENCE_NAMES: Readonly<Partial<Record<ElementKind, string>>> = {
  decision: 'requiredDecision',
  inputData: 'requiredInput',
  bkm: 'requiredKnowledge',
  decisionService: 'requiredKnowledge',
  knowledgeSource: 'requiredAuthority',
};

/** The element kind that a reference implies, by the reference's local name. */
export const REFERENCED_KINDS: ReadonlyMap<string, ElementKind> = new Map([
  ['requiredDecision', 'decision'],
  ['requiredInput', 'inputData'],
  ['requiredKnowledge', 'bkm'],
  ['requiredAuthority', 'knowledgeSource'],
  ['outputDecision', 'decision'],
  ['encapsulatedDecision', 'decision'],
  ['inputDecision', 'decision'],
  ['inputData', 'inputData'],
]);

import type { NodeKey } from '@terrace/xml';

export type ElementKind =
  'decision' | 'inputData' | 'bkm' | 'knowledgeSource' | 'decisionService' | 'textAnnotation' | 'group';

export type RequirementKind = 'information' | 'knowledge' | 'authority';

export type ConnectionKind = RequirementKind | 'association';

export type LogicKind =
  'decisionTable' | 'literal' | 'context' | 'invocation' | 'function' | 'relation' | 'list' | 'other';

/** The resolved references of a decision service, each list in document order. */
export interface ServiceMembers {
  readonly outputDecisionKeys: readonly NodeKey[];
  readonly encapsulatedDecisionKeys: readonly NodeKey[];
  readonly inputDecisionKeys: readonly NodeKey[];
  readonly inputDataKeys: readonly NodeKey[];
}

/** A DRG element, a text annotation or a group. An absent text property is the empty string. */
export interface DmnElement {
  readonly key: NodeKey;
  readonly id: string | undefined;
  readonly kind: ElementKind;
  /** The label: the text of a text annotation, and the ID in the imported model for a placeholder. */
  readonly name: string;
  readonly description: string;
  readonly question: string;
  readonly allowedAnswers: string;
  /** The type of the element's variable, as written in the file. */
  readonly typeRef: string | undefined;
  /** The kind of a decision's expression or of a BKM's body. */
  readonly logicKind: LogicKind | undefined;
  readonly logicKey: NodeKey | undefined;
  /** True for the placeholder of an element of another model: it has no XML node, and its kind is inferred. */
  readonly isImported: boolean;
  /** The name of the import that a placeholder belongs to. */
  readonly importName: string | undefined;
  /** Defined for a decision service of this model. */
  readonly members: ServiceMembers | undefined;
}

/** A requirement, which points from the required element to its owner, or an association. */
export interface Connection {
  readonly key: NodeKey;
  readonly id: string | undefined;
  readonly kind: ConnectionKind;
  /** An element key, or for an association also a requirement key. Undefined when the reference does not resolve. */
  readonly sourceKey: NodeKey | undefined;
  readonly targetKey: NodeKey | undefined;
  /** The `href` of the first end that does not resolve. Undefined unless the connection is dangling. */
  readonly danglingHref: string | undefined;
}

export interface ModelProperties {
  readonly name: string;
  readonly namespace: string;
  readonly description: string;
}

import { findChild, type XmlElement } from '@terrace/xml';

import { DECISION_PROPERTY_NAMES, EXPRESSION_NAMES } from '../document/schemaOrder';

const SIGNAVIO_LOGIC_NAME = 'MultiInstanceDecisionLogic';

/** The children of the standard that stand beside an expression. Any other is an expression of a later version. */
const NON_EXPRESSION_NAMES = new Set([...DECISION_PROPERTY_NAMES, 'formalParameter', 'parameter', 'binding']);

/** Trisotech wrote the conditional, filter and iterator of DMN 1.4 into DMN 1.3 files, in a namespace of its own. */
const EXPRESSION_NAMESPACE_PATTERN = /^https?:\/\/www\.(omg\.org|trisotech\.com)\/spec\/DMN\//;

export function listExpressionNodes(parent: XmlElement): XmlElement[] {
  return parent.children.filter(
    ({ localName, namespace }) => !NON_EXPRESSION_NAMES.has(localName) && EXPRESSION_NAMESPACE_PATTERN.test(namespace),
  );
}

/** Returns the expression directly inside `parent`, preferring a known kind. */
export function findExpressionNode(parent: XmlElement): XmlElement | undefined {
  const nodes = listExpressionNodes(parent);
  return nodes.find((node) => EXPRESSION_NAMES.includes(node.localName)) ?? nodes[0];
}

export function canHaveLogic(node: XmlElement): boolean {
  return node.localName === 'decision' || node.localName === 'businessKnowledgeModel';
}

/** Returns the expression of a decision, the body of a BKM, or Signavio's logic in an extension. */
export function findLogicNode(elementNode: XmlElement): XmlElement | undefined {
  if (!canHaveLogic(elementNode)) return undefined;
  const parent = findChild(elementNode, 'encapsulatedLogic') ?? elementNode;
  return (
    findExpressionNode(parent) ??
    findChild(elementNode, 'extensionElements')?.children.find((child) => child.localName === SIGNAVIO_LOGIC_NAME)
  );
}

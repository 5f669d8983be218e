import { findChild, getAttribute, getText, memoizeByElement, type XmlElement } from '@terrace/xml';

import { getChildText } from '../document/childElements';
import { findVersion } from '../document/versions';
import {
  AGGREGATIONS,
  HIT_POLICIES,
  type AnnotationColumn,
  type DecisionTable,
  type InputColumn,
  type OutputColumn,
  type Rule,
  type RuleEntry,
} from './types';

function getExpressionText(parent: XmlElement, localName: string): string {
  const expression = findChild(parent, localName);
  return expression ? getChildText(expression, 'text') : '';
}

function projectInput(node: XmlElement): InputColumn {
  const expression = findChild(node, 'inputExpression');
  return {
    key: node.key,
    label: getAttribute(node, 'label') ?? '',
    expressionText: getExpressionText(node, 'inputExpression'),
    typeRef: expression && getAttribute(expression, 'typeRef'),
    allowedValues: getExpressionText(node, 'inputValues'),
  };
}

function projectOutput(node: XmlElement): OutputColumn {
  return {
    key: node.key,
    name: getAttribute(node, 'name') ?? '',
    label: getAttribute(node, 'label') ?? '',
    typeRef: getAttribute(node, 'typeRef'),
    allowedValues: getExpressionText(node, 'outputValues'),
    defaultValue: getExpressionText(node, 'defaultOutputEntry'),
  };
}

function projectAnnotation(node: XmlElement): AnnotationColumn {
  return { key: node.key, name: getAttribute(node, 'name') ?? '' };
}

/** Memoizes a list on its first node, and returns the same array for as long as all its nodes are unchanged. */
function memoizeColumns<Column>(
  projectColumn: (node: XmlElement) => Column,
): (nodes: XmlElement[]) => readonly Column[] {
  const noColumns: readonly Column[] = [];
  const cache = new WeakMap<XmlElement, { nodes: XmlElement[]; columns: Column[] }>();
  return (nodes) => {
    const [firstNode] = nodes;
    if (!firstNode) return noColumns;
    const cached = cache.get(firstNode);
    if (cached?.nodes.length === nodes.length && cached.nodes.every((node, index) => node === nodes[index])) {
      return cached.columns;
    }
    const columns = nodes.map(projectColumn);
    cache.set(firstNode, { nodes, columns });
    return columns;
  };
}

const projectInputs = memoizeColumns(projectInput);
const projectOutputs = memoizeColumns(projectOutput);
const projectAnnotations = memoizeColumns(projectAnnotation);

const projectRule = memoizeByElement((node): Rule => {
  const inputEntries: RuleEntry[] = [];
  const outputEntries: RuleEntry[] = [];
  const annotationEntries: RuleEntry[] = [];
  let description: string | undefined;
  for (const child of node.children) {
    if (child.namespace !== node.namespace) continue;
    const { key, localName } = child;
    if (localName === 'inputEntry') inputEntries.push({ key, text: getChildText(child, 'text') });
    else if (localName === 'outputEntry') outputEntries.push({ key, text: getChildText(child, 'text') });
    else if (localName === 'annotationEntry') annotationEntries.push({ key, text: getChildText(child, 'text') });
    else if (localName === 'description') description ??= getText(child);
  }
  return { key: node.key, description: description ?? '', inputEntries, outputEntries, annotationEntries };
});

/** Projects a `decisionTable` node as read-only; `getLogic` marks the editable ones. */
export const projectDecisionTable = memoizeByElement((node): DecisionTable => {
  const rules: Rule[] = [];
  const headerNodes: XmlElement[] = [];
  for (const child of node.children) {
    if (child.namespace !== node.namespace) continue;
    if (child.localName === 'rule') rules.push(projectRule(child));
    else headerNodes.push(child);
  }
  const listHeaders = (localName: string): XmlElement[] => headerNodes.filter((child) => child.localName === localName);
  const hitPolicy = HIT_POLICIES.find((policy) => policy === getAttribute(node, 'hitPolicy')) ?? 'UNIQUE';
  const aggregation = AGGREGATIONS.find((candidate) => candidate === getAttribute(node, 'aggregation'));
  return {
    kind: 'decisionTable',
    key: node.key,
    typeRef: getAttribute(node, 'typeRef'),
    isEditable: false,
    hitPolicy,
    aggregation: hitPolicy === 'COLLECT' ? aggregation : undefined,
    outputLabel: getAttribute(node, 'outputLabel') ?? '',
    inputs: projectInputs(listHeaders('input')),
    outputs: projectOutputs(listHeaders('output')),
    annotations: projectAnnotations(listHeaders('annotation')),
    hasDescriptionColumn: findVersion(node.namespace) === '1.1' || rules.some((rule) => rule.description !== ''),
    rules,
  };
});

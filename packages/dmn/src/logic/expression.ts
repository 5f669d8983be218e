import {
  findChild,
  getAttribute,
  listChildren,
  memoizeByElement,
  serializeElement,
  type XmlElement,
} from '@terrace/xml';

import { getChildText } from '../document/childElements';
import { projectDecisionTable } from './decisionTable';
import { findExpressionNode, listExpressionNodes } from './logicNodes';
import type { Expression, ListExpression, NamedExpression, UnknownExpression, Variable } from './types';

export function projectVariable(node: XmlElement): Variable {
  return { key: node.key, name: getAttribute(node, 'name') ?? '', typeRef: getAttribute(node, 'typeRef') };
}

function projectChildExpression(parent: XmlElement | undefined): Expression | undefined {
  const node = parent && findExpressionNode(parent);
  return node && projectExpression(node);
}

function projectNamedExpression(node: XmlElement, variableName: string): NamedExpression {
  const variable = findChild(node, variableName);
  return { key: node.key, variable: variable && projectVariable(variable), expression: projectChildExpression(node) };
}

function projectList(node: XmlElement): ListExpression {
  const items = listExpressionNodes(node).map(projectExpression);
  return { kind: 'list', key: node.key, typeRef: getAttribute(node, 'typeRef'), items };
}

function projectUnknownExpression(node: XmlElement): UnknownExpression {
  return { kind: 'unknown', key: node.key, typeRef: getAttribute(node, 'typeRef'), xml: serializeElement(node) };
}

export const projectExpression: (node: XmlElement) => Expression = memoizeByElement((node): Expression => {
  const base = { key: node.key, typeRef: getAttribute(node, 'typeRef') };
  const projectPart = (localName: string): Expression | undefined => projectChildExpression(findChild(node, localName));
  const name = node.localName === 'iterator' ? getAttribute(node, 'iteratorType') : node.localName;
  switch (name) {
    case 'decisionTable':
      return projectDecisionTable(node);
    case 'literalExpression':
      // `importedValues` takes the position of the text, which is then in another file.
      if (findChild(node, 'importedValues')) return projectUnknownExpression(node);
      return { ...base, kind: 'literal', isEditable: false, text: getChildText(node, 'text') };
    case 'context':
      return {
        ...base,
        kind: 'context',
        entries: listChildren(node, 'contextEntry').map((entry) => projectNamedExpression(entry, 'variable')),
      };
    case 'invocation':
      return {
        ...base,
        kind: 'invocation',
        callee: projectChildExpression(node),
        bindings: listChildren(node, 'binding').map((binding) => projectNamedExpression(binding, 'parameter')),
      };
    case 'functionDefinition':
      return {
        ...base,
        kind: 'function',
        functionKind: getAttribute(node, 'kind') ?? 'FEEL',
        parameters: listChildren(node, 'formalParameter').map(projectVariable),
        body: projectChildExpression(node),
      };
    case 'list':
      return projectList(node);
    case 'relation':
      return {
        ...base,
        kind: 'relation',
        columns: listChildren(node, 'column').map(projectVariable),
        rows: listChildren(node, 'row').map(projectList),
      };
    case 'conditional':
      return {
        ...base,
        kind: 'conditional',
        condition: projectPart('if'),
        consequent: projectPart('then'),
        alternative: projectPart('else'),
      };
    case 'filter':
      return { ...base, kind: 'filter', collection: projectPart('in'), match: projectPart('match') };
    case 'for':
    case 'every':
    case 'some':
      return {
        ...base,
        kind: name,
        variableName: getAttribute(node, 'iteratorVariable') ?? '',
        collection: projectPart('in'),
        body: projectPart('return') ?? projectPart('satisfies'),
      };
    default:
      return projectUnknownExpression(node);
  }
});

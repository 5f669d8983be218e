import {
  findChild,
  getAttribute,
  getElementByKey,
  setAttribute,
  updateElement,
  type ElementTemplate,
  type XmlElement,
} from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { createId } from '../../document/ids';
import { insertInSchemaOrder } from '../../document/schemaOrder';
import { isNcName } from '../../model/xmlNames';
import { listRequiredVariables } from '../availableNames';
import { projectVariable } from '../expression';
import { projectLogic } from '../getLogic';
import { canHaveLogic } from '../logicNodes';
import type { Variable } from '../types';
import { upsertFunction } from './functionNodes';
import { createInputTemplate } from './insertColumn';
import { removeLogic, type LogicParameters } from './removeLogic';
import { createRuleTemplate } from './ruleNodes';

interface CreateLogicParameters extends LogicParameters {
  readonly kind: 'decisionTable' | 'literal';
}

/** Copies a type as written. In DMN 1.1 it must be a qualified name, and its prefix can be local to the variable. */
function copyTypeAttributes(document: DmnDocument, { key, typeRef }: Variable): ElementTemplate['attributes'] {
  if (document.version === '1.1' && !typeRef?.split(':').every(isNcName)) return {};
  if (!typeRef?.includes(':')) return { typeRef };
  const prefix = typeRef.slice(0, typeRef.indexOf(':'));
  const namespace = getElementByKey(document, key).scope.get(prefix);
  return namespace === document.root.scope.get(prefix) ? { typeRef } : { [`xmlns:${prefix}`]: namespace, typeRef };
}

function createTableTemplate(document: DmnDocument, elementNode: XmlElement): ElementTemplate {
  const isDecision = elementNode.localName === 'decision';
  const variables = isDecision
    ? listRequiredVariables(document, elementNode.key, 'information')
    : projectLogic(elementNode).parameters;
  const inputs = variables.map((variable) =>
    createInputTemplate(variable.name || undefined, variable.name, copyTypeAttributes(document, variable)),
  );
  if (inputs.length === 0) inputs.push(createInputTemplate());
  // The variable of a BKM has the type of the function, not that of its result.
  const resultNode = isDecision ? findChild(elementNode, 'variable') : undefined;
  const outputAttributes = {
    id: createId('output'),
    name: getAttribute(elementNode, 'name') || undefined,
    ...(resultNode && copyTypeAttributes(document, projectVariable(resultNode))),
  };
  return {
    localName: 'decisionTable',
    attributes: { id: createId('decisionTable'), hitPolicy: 'UNIQUE' },
    children: [
      ...inputs,
      { localName: 'output', attributes: outputAttributes },
      createRuleTemplate({ input: inputs.length, output: 1, annotation: 0 }),
    ],
  };
}

function createLiteralTemplate(): ElementTemplate {
  return {
    localName: 'literalExpression',
    attributes: { id: createId('literalExpression') },
    children: [{ localName: 'text', text: '' }],
  };
}

/**
 * Gives a decision or a BKM new logic, replacing any that it has. A table starts with one blank rule and an input column
 * for each information requirement of a decision, or each parameter of a BKM.
 */
export function createLogic(document: DmnDocument, { elementKey, kind }: CreateLogicParameters): DmnDocument {
  const elementNode = getElementByKey(document, elementKey);
  if (!canHaveLogic(elementNode)) {
    throw new RangeError(`elementKey ${elementKey} refers to a ${elementNode.localName}, which cannot have logic`);
  }
  const template = kind === 'decisionTable' ? createTableTemplate(document, elementNode) : createLiteralTemplate();
  return updateElement(removeLogic(document, { elementKey }), elementKey, (node) => {
    if (node.localName === 'decision') return insertInSchemaOrder(document, node, [template]);
    return upsertFunction(document, node, (functionNode) => {
      // The new body is FEEL, also where the function was Java or PMML.
      const feelFunction = setAttribute(functionNode, 'kind', getAttribute(functionNode, 'kind') && 'FEEL');
      return insertInSchemaOrder(document, feelFunction, [template]);
    });
  });
}

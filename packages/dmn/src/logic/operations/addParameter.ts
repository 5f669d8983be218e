import { getElementByKey, updateElement } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { createId } from '../../document/ids';
import { insertInSchemaOrder } from '../../document/schemaOrder';
import { upsertFunction } from './functionNodes';
import type { LogicParameters } from './removeLogic';

interface AddParameterParameters extends LogicParameters {
  readonly name: string;
}

/** Appends a parameter without a type to a BKM, which need not have a body yet. */
export function addParameter(document: DmnDocument, { elementKey, name }: AddParameterParameters): DmnDocument {
  const { localName } = getElementByKey(document, elementKey);
  if (localName !== 'businessKnowledgeModel') {
    throw new RangeError(`elementKey ${elementKey} refers to a ${localName}, which cannot have parameters`);
  }
  const template = { localName: 'formalParameter', attributes: { id: createId('parameter'), name } };
  return updateElement(document, elementKey, (bkmNode) =>
    upsertFunction(document, bkmNode, (functionNode) => insertInSchemaOrder(document, functionNode, [template])),
  );
}

import { getElementByKey, type NodeKey, type XmlElement } from '@terrace/xml';

import { upsertChild } from '../../document/childElements';
import type { DmnDocument } from '../../document/DmnDocument';
import { createId } from '../../document/ids';

/** Applies `update` to the function of a BKM, which is inserted first if it is missing. */
export function upsertFunction(
  document: DmnDocument,
  bkmNode: XmlElement,
  update: (functionNode: XmlElement) => XmlElement,
): XmlElement {
  const template = { localName: 'encapsulatedLogic', attributes: { id: createId('function') } };
  return upsertChild(document, bkmNode, template, update);
}

export function assertParameterKey(document: DmnDocument, parameterKey: NodeKey): void {
  const { localName } = getElementByKey(document, parameterKey);
  if (localName !== 'formalParameter') {
    throw new RangeError(`parameterKey ${parameterKey} refers to a ${localName}, not a formalParameter`);
  }
}

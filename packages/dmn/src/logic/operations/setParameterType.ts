import { updateElement, type NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { setTypeRef } from '../../model/typeChoices';
import { assertParameterKey } from './functionNodes';

interface SetParameterTypeParameters {
  readonly parameterKey: NodeKey;
  /** A name from `listTypeChoices`, or `undefined` to remove the type. */
  readonly typeName: string | undefined;
}

export function setParameterType(
  document: DmnDocument,
  { parameterKey, typeName }: SetParameterTypeParameters,
): DmnDocument {
  assertParameterKey(document, parameterKey);
  return updateElement(document, parameterKey, (node) => setTypeRef(document, node, typeName));
}

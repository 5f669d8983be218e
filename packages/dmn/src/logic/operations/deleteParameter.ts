import { removeElements, type NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { assertParameterKey } from './functionNodes';

interface DeleteParameterParameters {
  readonly parameterKey: NodeKey;
}

export function deleteParameter(document: DmnDocument, { parameterKey }: DeleteParameterParameters): DmnDocument {
  assertParameterKey(document, parameterKey);
  return removeElements(document, [parameterKey]);
}

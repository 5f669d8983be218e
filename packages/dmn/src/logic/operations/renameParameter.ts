import { setAttribute, updateElement, type NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { assertParameterKey } from './functionNodes';

interface RenameParameterParameters {
  readonly parameterKey: NodeKey;
  readonly name: string;
}

/** An empty name is written too, because the schema requires the attribute. Expressions that use the name stay. */
export function renameParameter(document: DmnDocument, { parameterKey, name }: RenameParameterParameters): DmnDocument {
  assertParameterKey(document, parameterKey);
  return updateElement(document, parameterKey, (node) => setAttribute(node, 'name', name));
}

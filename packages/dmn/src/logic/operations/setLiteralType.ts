import { updateElement, type NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { setTypeRef } from '../../model/typeChoices';

interface SetLiteralTypeParameters {
  readonly literalKey: NodeKey;
  /** A name from `listTypeChoices`, or `undefined` to remove the type. */
  readonly typeName: string | undefined;
}

export function setLiteralType(document: DmnDocument, { literalKey, typeName }: SetLiteralTypeParameters): DmnDocument {
  return updateElement(document, literalKey, (literalNode) => setTypeRef(document, literalNode, typeName));
}

import { updateElement, type NodeKey } from '@terrace/xml';

import { setChildText } from '../../document/childElements';
import type { DmnDocument } from '../../document/DmnDocument';

interface SetLiteralTextParameters {
  readonly literalKey: NodeKey;
  readonly text: string;
}

export function setLiteralText(document: DmnDocument, { literalKey, text }: SetLiteralTextParameters): DmnDocument {
  return updateElement(document, literalKey, (literalNode) => setChildText(document, literalNode, 'text', text));
}

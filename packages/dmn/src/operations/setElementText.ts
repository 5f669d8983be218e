import type { NodeKey } from '@terrace/xml';

import { setOptionalChildText } from '../document/childElements';
import type { DmnDocument } from '../document/DmnDocument';
import { updateElementNode } from '../editing/elementUpdate';

type ElementTextProperty = 'description' | 'question' | 'allowedAnswers';

interface SetElementTextParameters {
  readonly elementKey: NodeKey;
  /** Only a decision has a question and allowed answers. */
  readonly property: ElementTextProperty;
  /** Empty text removes the property. */
  readonly text: string;
}

export function setElementText(
  document: DmnDocument,
  { elementKey, property, text }: SetElementTextParameters,
): DmnDocument {
  return updateElementNode(document, elementKey, (node, { kind }) => {
    if (property !== 'description' && kind !== 'decision')
      throw new RangeError(`kind ${kind} has no property ${property}`);
    return setOptionalChildText(document, node, property, text);
  });
}

import type { NodeKey } from '@terrace/xml';

import { upsertChild } from '../document/childElements';
import type { DmnDocument } from '../document/DmnDocument';
import { updateElementNode } from '../editing/elementUpdate';
import { createVariableNode } from '../editing/modelNodes';
import { hasVariable } from '../model/queries';
import { setTypeRef } from '../model/typeChoices';

interface SetElementTypeParameters {
  readonly elementKey: NodeKey;
  /** The name of a type choice, or undefined to remove the type. */
  readonly typeName: string | undefined;
}

/** Sets the type of an element's variable, which is added if it is missing. */
export function setElementType(document: DmnDocument, { elementKey, typeName }: SetElementTypeParameters): DmnDocument {
  return updateElementNode(document, elementKey, (node, element) => {
    if (!hasVariable(element)) throw new RangeError(`kind ${element.kind} has no variable`);
    if (element.typeRef === typeName) return node;
    return upsertChild(document, node, createVariableNode(element.name), (variable) =>
      setTypeRef(document, variable, typeName),
    );
  });
}

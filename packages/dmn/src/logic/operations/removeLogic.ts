import { getElementByKey, removeElements, type NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { findLogicNode } from '../logicNodes';

export interface LogicParameters {
  readonly elementKey: NodeKey;
}

/** Removes the expression of a decision, or the body of a BKM, which keeps its parameters. */
export function removeLogic(document: DmnDocument, { elementKey }: LogicParameters): DmnDocument {
  const logicNode = findLogicNode(getElementByKey(document, elementKey));
  return logicNode ? removeElements(document, [logicNode.key]) : document;
}

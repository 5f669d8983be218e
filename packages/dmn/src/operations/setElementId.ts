import type { NodeKey } from '@terrace/xml';

import { hasId } from '../checks/idUsage';
import type { DmnDocument } from '../document/DmnDocument';
import { replaceElementId } from '../editing/elementIds';
import { getEditableElement } from '../editing/elementUpdate';
import { isNcName } from '../model/xmlNames';

type IdProblem = 'empty' | 'invalid' | 'duplicate';

interface SetElementIdParameters {
  readonly elementKey: NodeKey;
  readonly id: string;
}

/** Returns why `id` cannot become the element's ID, which must be an XML NCName that no node of the file has. */
export function validateElementId(
  document: DmnDocument,
  { elementKey, id }: SetElementIdParameters,
): IdProblem | undefined {
  if (getEditableElement(document, elementKey).id === id) return undefined;
  if (id === '') return 'empty';
  if (!isNcName(id)) return 'invalid';
  return hasId(document, id) ? 'duplicate' : undefined;
}

/** Sets an element's ID and updates its references. @throws RangeError if `validateElementId` finds a problem. */
export function setElementId(document: DmnDocument, parameters: SetElementIdParameters): DmnDocument {
  const { elementKey, id } = parameters;
  const problem = validateElementId(document, parameters);
  if (problem) throw new RangeError(`id "${id}" is ${problem}`);
  return getEditableElement(document, elementKey).id === id ? document : replaceElementId(document, elementKey, id);
}

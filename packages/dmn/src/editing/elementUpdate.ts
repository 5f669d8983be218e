import {
  findChild,
  getAttribute,
  replaceChild,
  setAttribute,
  updateElement,
  type NodeKey,
  type XmlElement,
} from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { getElement } from '../model/queries';
import type { DmnElement } from '../model/types';

/** Returns the element of a property edit. @throws RangeError for a placeholder. */
export function getEditableElement(document: DmnDocument, elementKey: NodeKey): DmnElement {
  const element = getElement(document, elementKey);
  if (element.isImported) throw new RangeError(`elementKey ${elementKey} is an imported element and cannot be edited`);
  return element;
}

export function updateElementNode(
  document: DmnDocument,
  elementKey: NodeKey,
  update: (node: XmlElement, element: DmnElement) => XmlElement,
): DmnDocument {
  const element = getEditableElement(document, elementKey);
  return updateElement(document, elementKey, (node) => update(node, element));
}

/** Sets the `name` attribute of an element, and that of its variable if the two were equal. */
export function renameNode(node: XmlElement, name: string): XmlElement {
  const renamedNode = setAttribute(node, 'name', name);
  const variable = findChild(node, 'variable');
  if (!variable || getAttribute(variable, 'name') !== getAttribute(node, 'name')) return renamedNode;
  return replaceChild(renamedNode, variable, setAttribute(variable, 'name', name));
}

import {
  findChild,
  getText,
  removeChildren,
  replaceChild,
  setText,
  type ElementTemplate,
  type XmlElement,
} from '@terrace/xml';

import type { DmnDocument } from './DmnDocument';
import { insertInSchemaOrder } from './schemaOrder';

/** Returns the text of the first child named `localName`, or `''` if there is none. */
export function getChildText(parent: XmlElement, localName: string): string {
  const child = findChild(parent, localName);
  return child ? getText(child) : '';
}

/** Applies `update` to the first child that has the name of `template`, which is inserted first if it is missing. */
export function upsertChild(
  document: DmnDocument,
  parent: XmlElement,
  template: ElementTemplate,
  update: (child: XmlElement) => XmlElement,
): XmlElement {
  const child = findChild(parent, template.localName, template.namespace);
  if (child) return replaceChild(parent, child, update(child));
  return upsertChild(document, insertInSchemaOrder(document, parent, [template]), template, update);
}

/** Sets the text of the child named `localName`, inserting the child if needed. No change returns `parent`. */
export function setChildText(document: DmnDocument, parent: XmlElement, localName: string, text: string): XmlElement {
  if (getChildText(parent, localName) === text) return parent;
  return upsertChild(document, parent, { localName }, (child) => setText(child, text));
}

/** Like `setChildText`, but empty text removes the child. */
export function setOptionalChildText(
  document: DmnDocument,
  parent: XmlElement,
  localName: string,
  text: string,
): XmlElement {
  if (text !== '' || getChildText(parent, localName) === '') return setChildText(document, parent, localName, text);
  const textChild = findChild(parent, localName);
  return removeChildren(parent, (child) => child === textChild);
}

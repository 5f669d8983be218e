import { adoptElement } from './cloneElement';
import { createElement, type ElementTemplate } from './createElement';
import { copyElement, NO_CHILDREN, replaceContent, type XmlElement } from './tree';
import { getChildLineBreak, getLineBreak, isWhitespace } from './whitespace';

/** A template, or an existing element that is no longer in the tree: a removed one, or the result of `cloneElement`. */
export type NewChild = ElementTemplate | XmlElement;

/** Inserts `newChildren` before the child at `index`, in the prefixes, indentation and line ending of the file. */
export function insertChildren(parent: XmlElement, index: number, newChildren: readonly NewChild[]): XmlElement {
  const { children } = parent;
  if (!Number.isInteger(index) || index < 0 || index > children.length) {
    throw new RangeError(`index ${index} is out of range for ${children.length} children of ${parent.localName}`);
  }
  if (newChildren.length === 0) return parent;
  const lineBreak = getChildLineBreak(parent);
  const insertedChildren = newChildren.map((child) =>
    'startTag' in child ? adoptElement(child, parent, lineBreak) : createElement(child, parent, lineBreak),
  );
  const trailingMarkup = children.length === 0 ? parent.trailingMarkup || getLineBreak(parent) : parent.trailingMarkup;
  return replaceContent(
    parent,
    children.slice(0, index).concat(insertedChildren, children.slice(index)),
    trailingMarkup,
  );
}

export function appendChildren(parent: XmlElement, newChildren: readonly NewChild[]): XmlElement {
  return insertChildren(parent, parent.children.length, newChildren);
}

/** Replaces the children with a reordering or with edited copies of themselves. */
export function setChildren(parent: XmlElement, children: readonly XmlElement[]): XmlElement {
  return replaceContent(parent, children, parent.trailingMarkup);
}

/** Replaces `previousChild` with its edited copy. No change returns `parent`. */
export function replaceChild(parent: XmlElement, previousChild: XmlElement, child: XmlElement): XmlElement {
  if (child === previousChild) return parent;
  const index = parent.children.indexOf(previousChild);
  if (index === -1) throw new RangeError(`previousChild ${previousChild.key} is not a child of ${parent.localName}`);
  const children = parent.children.slice();
  children[index] = child;
  return setChildren(parent, children);
}

function collapseElement(element: XmlElement): XmlElement {
  const startTag = element.startTag.slice(0, -1).trimEnd() + element.format.emptyTagEnd;
  return copyElement(element, { startTag, children: NO_CHILDREN, trailingMarkup: '', endTag: '' });
}

/**
 * Replaces each child with the result of `mapChild`, or removes it if that is `undefined`. The whitespace before a
 * removed child goes with it; comments and text stay. No change returns `parent`.
 */
export function mapChildren(parent: XmlElement, mapChild: (child: XmlElement) => XmlElement | undefined): XmlElement {
  // Overwriting a copy is several times as fast on Hermes as filling an empty array.
  const children = parent.children.slice();
  let childCount = 0;
  let orphanedMarkup = '';
  let hasChanged = false;
  for (const child of parent.children) {
    const result = mapChild(child);
    if (result !== child) hasChanged = true;
    if (result) {
      children[childCount] =
        orphanedMarkup === '' ? result : copyElement(result, { leadingMarkup: orphanedMarkup + result.leadingMarkup });
      childCount += 1;
      orphanedMarkup = '';
    } else {
      orphanedMarkup += child.leadingMarkup.trimEnd();
    }
  }
  if (!hasChanged) return parent;
  children.length = childCount;
  const trailingMarkup = orphanedMarkup + parent.trailingMarkup;
  if (children.length === 0 && isWhitespace(trailingMarkup)) return collapseElement(parent);
  return replaceContent(parent, children, trailingMarkup);
}

export function removeChildren(parent: XmlElement, shouldRemove: (child: XmlElement) => boolean): XmlElement {
  return mapChildren(parent, (child) => (shouldRemove(child) ? undefined : child));
}

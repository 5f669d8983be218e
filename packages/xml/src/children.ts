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
  const children: XmlElement[] = [];
  let orphanedMarkup = '';
  let hasChanged = false;
  parent.children.forEach((child) => {
    const result = mapChild(child);
    if (result !== child) hasChanged = true;
    if (!result) {
      orphanedMarkup += child.leadingMarkup.trimEnd();
    } else if (orphanedMarkup === '') {
      children.push(result);
    } else {
      children.push(copyElement(result, { leadingMarkup: orphanedMarkup + result.leadingMarkup }));
      orphanedMarkup = '';
    }
  });
  if (!hasChanged) return parent;
  const trailingMarkup = orphanedMarkup + parent.trailingMarkup;
  if (children.length === 0 && isWhitespace(trailingMarkup)) return collapseElement(parent);
  // The copy drops the spare capacity that `push` allocated, which the undo history would retain.
  return replaceContent(parent, children.slice(), trailingMarkup);
}

export function removeChildren(parent: XmlElement, shouldRemove: (child: XmlElement) => boolean): XmlElement {
  return mapChildren(parent, (child) => (shouldRemove(child) ? undefined : child));
}

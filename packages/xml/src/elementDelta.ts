import { diffLists } from './diffLists';
import { copyElement, NO_CHILDREN, type XmlElement } from './tree';

/** An element without the children that it shares with another revision of itself, its base. */
export interface ElementDelta {
  /** The element, without children. */
  readonly head: XmlElement;
  readonly changes: readonly ChildDelta[];
}

interface ChildDelta {
  /** In the children of the base. */
  readonly index: number;
  /** False if `child` is inserted before `index`. */
  readonly replacesChild: boolean;
  /** Undefined for a removal. */
  readonly child: XmlElement | ElementDelta | undefined;
}

/** Beyond this, a delta is no smaller than the list of children that it replaces. */
const MAX_CHANGE_COUNT = 100;

/** Returns `element` itself where a delta would save nothing. The opened document keeps all parsed elements anyway. */
export function createElementDelta(element: XmlElement, base: XmlElement): XmlElement | ElementDelta {
  if (element.source !== undefined || element.children === base.children) return element;
  const changes = diffLists(base.children, element.children);
  if (changes.length > MAX_CHANGE_COUNT) return element;
  return {
    head: copyElement(element, { children: NO_CHILDREN }),
    changes: changes.map(({ index, previous, next }) => ({
      index,
      replacesChild: previous !== undefined,
      child: previous && next ? createElementDelta(next, previous) : next,
    })),
  };
}

/** Rebuilds the element of `delta`. `base` must equal the one that `delta` was created with. */
export function applyElementDelta(delta: XmlElement | ElementDelta, base: XmlElement): XmlElement {
  if (!('head' in delta)) return delta;
  let sharedStart = 0;
  const childLists = delta.changes.map(({ index, replacesChild, child }) => {
    const sharedChildren = base.children.slice(sharedStart, index);
    sharedStart = replacesChild ? index + 1 : index;
    if (!child) return sharedChildren;
    if (!('head' in child)) return sharedChildren.concat(child);
    const baseChild = base.children[index];
    if (!baseChild) throw new RangeError(`index ${index} is out of range for the children of base ${base.key}`);
    return sharedChildren.concat(applyElementDelta(child, baseChild));
  });
  return copyElement(delta.head, { children: NO_CHILDREN.concat(...childLists, base.children.slice(sharedStart)) });
}

import { getAttribute, memoizeByElement, visitElements, type XmlElement } from '@terrace/xml';

/** A parsed `href`. `namespace` is empty for `#id` and for a bare ID. */
export interface Reference {
  readonly node: XmlElement;
  readonly href: string;
  readonly namespace: string;
  readonly id: string;
}

/** Parses the `href` of `node`, or the attribute `attributeName` that has the same form. */
export function readReference(node: XmlElement, attributeName = 'href'): Reference {
  const href = getAttribute(node, attributeName)?.trim() ?? '';
  const separatorIndex = href.lastIndexOf('#');
  return { node, href, namespace: href.slice(0, Math.max(separatorIndex, 0)), id: href.slice(separatorIndex + 1) };
}

/** Lists the `href` attributes below a child of the root, those in vendor extensions included. */
export const listSubtreeReferences = memoizeByElement((subtree): readonly Reference[] => {
  const references: Reference[] = [];
  visitElements(subtree, (node) => {
    if (getAttribute(node, 'href') !== undefined) {
      references.push(readReference(node));
    }
    return node.localName !== 'rule' && node.localName !== 'DMNDI';
  });
  return references;
});

/** Returns the ID of `node`. An empty ID counts as absent. */
export function getId(node: XmlElement): string | undefined {
  return getAttribute(node, 'id')?.trim() || undefined;
}

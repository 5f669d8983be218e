import type { NodeKey } from '@terrace/xml';

import { setChildText } from '../document/childElements';
import type { DmnDocument } from '../document/DmnDocument';
import { renameNode, updateElementNode } from '../editing/elementUpdate';

interface RenameElementParameters {
  readonly elementKey: NodeKey;
  readonly name: string;
}

/** Sets an element's name, and its variable's if the two were equal. For a text annotation, sets its text. */
export function renameElement(document: DmnDocument, { elementKey, name }: RenameElementParameters): DmnDocument {
  return updateElementNode(document, elementKey, (node, element) => {
    if (element.name === name) return node;
    return element.kind === 'textAnnotation' ? setChildText(document, node, 'text', name) : renameNode(node, name);
  });
}

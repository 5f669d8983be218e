import { setAttribute, updateElement } from '@terrace/xml';

import { setOptionalChildText } from '../document/childElements';
import type { DmnDocument } from '../document/DmnDocument';
import { getModelProperties } from '../model/queries';

export function setModelName(document: DmnDocument, { name }: { readonly name: string }): DmnDocument {
  if (getModelProperties(document).name === name) return document;
  return updateElement(document, document.root.key, (root) => setAttribute(root, 'name', name));
}

/** An empty description removes it. */
export function setModelDescription(
  document: DmnDocument,
  { description }: { readonly description: string },
): DmnDocument {
  return updateElement(document, document.root.key, (root) =>
    setOptionalChildText(document, root, 'description', description),
  );
}

import {
  listAttributes,
  replaceNamespaces,
  setAttribute,
  updateElement,
  visitElements,
  type XmlElement,
} from '@terrace/xml';

import { UpdateBatch } from '../diagram/UpdateBatch';
import type { DmnDocument } from '../document/DmnDocument';
import { getModelIndex } from '../model/modelIndex';
import { formatHref } from '../model/placeholders';
import { listSubtreeReferences } from '../model/references';

type NamespaceProblem = 'empty' | 'invalid';

/** A URI without a fragment, because an `href` appends `#` and an ID to it. */
const NAMESPACE_PATTERN = /^(?:[a-z][a-z\d+.-]*:|(?![^/?]*:))(?:\/\/[^/?:]*(?::\d*)?(?=[/?]|$)|(?!\/\/))/i;
const ILLEGAL_URI_TEXT_PATTERN = /[\s\p{Cc}#<>"[\]{}|\\^`]|%(?![\da-f]{2})/iu;

export function validateModelNamespace(namespace: string): NamespaceProblem | undefined {
  if (namespace === '') return 'empty';
  return NAMESPACE_PATTERN.test(namespace) && !ILLEGAL_URI_TEXT_PATTERN.test(namespace) ? undefined : 'invalid';
}

/** Camunda uses the namespace of its own extension attributes as the namespace of every model. */
function isVocabularyNamespace(root: XmlElement, namespace: string): boolean {
  const isPrefixBound = (node: XmlElement, name: string): boolean =>
    name.includes(':') && node.scope.get(name.slice(0, name.indexOf(':'))) === namespace;
  let isUsed = false;
  visitElements(root, (node) => {
    isUsed ||= node.namespace === namespace || listAttributes(node).some(({ name }) => isPrefixBound(node, name));
    return !isUsed;
  });
  return isUsed;
}

/** A DMN 1.1 `typeRef` names an item definition through a prefix that is bound to the model's namespace. */
function rebindTypePrefixes(document: DmnDocument, previousNamespace: string, namespace: string): DmnDocument {
  if (document.version !== '1.1' || isVocabularyNamespace(document.root, previousNamespace)) return document;
  return updateElement(document, document.root.key, (root) =>
    replaceNamespaces(root, new Map([[previousNamespace, namespace]])),
  );
}

/** Sets the model's namespace and updates the references that spell it out. @throws RangeError if it is not valid. */
export function setModelNamespace(document: DmnDocument, { namespace }: { readonly namespace: string }): DmnDocument {
  const { resolver } = getModelIndex(document);
  const previousNamespace = resolver.modelNamespace;
  if (namespace === previousNamespace) return document;
  const problem = validateModelNamespace(namespace);
  if (problem) throw new RangeError(`namespace "${namespace}" is ${problem}`);

  const batch = new UpdateBatch();
  batch.add(document.root.key, (root) => setAttribute(root, 'namespace', namespace));
  if (previousNamespace === '') return batch.apply(document);
  for (const reference of document.root.children.flatMap(listSubtreeReferences)) {
    const { node, id } = reference;
    const isImported = !resolver.elementIds.firstKeys.has(id) && resolver.findReferenceTarget(reference)?.namespace;
    if (reference.namespace === previousNamespace && !isImported) {
      batch.add(node.key, (current) => setAttribute(current, 'href', formatHref({ namespace, id })));
    }
  }
  return rebindTypePrefixes(batch.apply(document), previousNamespace, namespace);
}

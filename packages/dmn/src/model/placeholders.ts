import { createNodeKey, findChild, getAttribute, listChildren, visitElements, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { getId } from './references';
import type { DmnElement, ElementKind } from './types';

/** An element that the model refers to but cannot edit. */
export interface ExternalTarget {
  /** The namespace of its import, or empty for a decision service in an extension of this model. */
  readonly namespace: string;
  readonly id: string;
  readonly name: string;
  readonly importName: string | undefined;
  /** Undefined when only the references can tell. */
  readonly kind: ElementKind | undefined;
}

export interface ModelImport {
  readonly name: string | undefined;
  readonly namespace: string;
  readonly location: string | undefined;
}

const placeholdersByInitialRoot = new WeakMap<XmlElement, Map<string, DmnElement>>();

export function formatHref({ namespace, id }: Pick<ExternalTarget, 'namespace' | 'id'>): string {
  return `${namespace}#${id}`;
}

/**
 * An imported element's name is in a file that is not read, so its ID stands in. A generated ID, such as a UUID, says
 * nothing, and gives way to the import's name and enough digits to tell two elements apart.
 */
export function createPlaceholderName(id: string, importName: string | undefined): string {
  const digits = /[0-9a-f]{8}(?=-[0-9a-f]{4}-|[0-9a-f]{16})/i.exec(id)?.[0];
  return digits === undefined || !importName ? id : `${importName} #${digits.slice(0, 4).toUpperCase()}`;
}

export function listImports(root: XmlElement): ModelImport[] {
  return listChildren(root, 'import').map((node) => ({
    name: getAttribute(node, 'name'),
    namespace: getAttribute(node, 'namespace')?.trim() ?? '',
    location: getAttribute(node, 'locationURI'),
  }));
}

/** DMN 1.1 has no place for decision services, so tools keep them in the model's `extensionElements`. */
export function indexEmbeddedServices(root: XmlElement): Map<string, ExternalTarget> {
  const servicesById = new Map<string, ExternalTarget>();
  const extensions = findChild(root, 'extensionElements');
  if (!extensions) return servicesById;
  visitElements(extensions, (node) => {
    const id = node.localName === 'decisionService' ? getId(node) : undefined;
    if (id === undefined) return;
    const name = getAttribute(node, 'name') ?? id;
    servicesById.set(id, { namespace: '', id, name, importName: undefined, kind: 'decisionService' });
  });
  return servicesById;
}

/** Returns the placeholder of `target`. It has no XML node, so its key is allocated once per opened document. */
export function getPlaceholder({ initialRoot }: DmnDocument, target: ExternalTarget, kind: ElementKind): DmnElement {
  const placeholders = placeholdersByInitialRoot.get(initialRoot) ?? new Map<string, DmnElement>();
  placeholdersByInitialRoot.set(initialRoot, placeholders);
  const existingPlaceholder = placeholders.get(formatHref(target));
  // The kind stays when the reference that implied it is deleted.
  if (existingPlaceholder) return existingPlaceholder;
  const placeholder: DmnElement = {
    key: createNodeKey(),
    id: target.id,
    kind,
    name: target.name,
    description: '',
    question: '',
    allowedAnswers: '',
    typeRef: undefined,
    logicKind: undefined,
    logicKey: undefined,
    isImported: true,
    importName: target.importName,
    members: undefined,
  };
  placeholders.set(formatHref(target), placeholder);
  return placeholder;
}

import { getAttribute, type NodeKey, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import type { IdIndex } from './IdIndex';
import {
  createPlaceholderName,
  formatHref,
  getPlaceholder,
  indexEmbeddedServices,
  listImports,
  type ExternalTarget,
  type ModelImport,
} from './placeholders';
import type { Reference } from './references';
import type { DmnElement, ElementKind } from './types';

const FILE_NAME_PATTERN = /^[^:/]+\.(dmn|xml)$/i;

/** A `dmnElementRef`, split into its prefix and its ID. */
export interface QualifiedReference {
  readonly node: XmlElement;
  /** As written. It is tried as an ID first, because the IDs of invalid files can contain a colon. */
  readonly value: string;
  readonly prefix: string | undefined;
  readonly id: string;
}

/** Resolves the references of one revision of a model. */
export class ReferenceResolver {
  readonly elementIds: IdIndex;
  readonly connectionIds: IdIndex;
  readonly placeholders = new Map<string, DmnElement>();
  readonly targetsByPlaceholderKey = new Map<NodeKey, ExternalTarget>();
  readonly imports: readonly ModelImport[];
  readonly modelNamespace: string;
  private readonly document: DmnDocument;
  private readonly embeddedServices: ReadonlyMap<string, ExternalTarget>;

  constructor(document: DmnDocument, elementIds: IdIndex, connectionIds: IdIndex) {
    this.elementIds = elementIds;
    this.connectionIds = connectionIds;
    this.document = document;
    this.imports = listImports(document.root);
    this.modelNamespace = getAttribute(document.root, 'namespace')?.trim() ?? '';
    this.embeddedServices = indexEmbeddedServices(document.root);
  }

  /** Returns the key of the element, the placeholder or the connection that an `href` refers to. */
  resolveReference(reference: Reference): NodeKey | undefined {
    const localKey = this.isLocalReference(reference)
      ? (this.elementIds.firstKeys.get(reference.id) ?? this.connectionIds.firstKeys.get(reference.id))
      : undefined;
    return localKey ?? this.findPlaceholderKey(this.findReferenceTarget(reference));
  }

  /** Some tools write the model's own file name before the ID. */
  isLocalReference({ namespace }: Reference): boolean {
    if (namespace === '' || namespace === this.modelNamespace) return true;
    return FILE_NAME_PATTERN.test(namespace) && !this.findImport(namespace);
  }

  findPlaceholderKey(target: ExternalTarget | undefined): NodeKey | undefined {
    return target && this.placeholders.get(formatHref(target))?.key;
  }

  /** From DMN 1.5 on, the elements of an import without a name are referred to like the model's own. */
  findReferenceTarget(reference: Reference): ExternalTarget | undefined {
    const { namespace, id } = reference;
    const embeddedService = this.isLocalReference(reference) ? this.embeddedServices.get(id) : undefined;
    if (embeddedService || id === '') return embeddedService;
    const modelImport = namespace === '' ? this.imports.find(({ name }) => name === '') : this.findImport(namespace);
    return modelImport && createImportedTarget(modelImport, id);
  }

  private findImport(namespaceOrLocation: string): ModelImport | undefined {
    return this.imports.find(({ namespace, location }) => [namespace, location].includes(namespaceOrLocation));
  }

  /** Tools write either a namespace prefix or the name of the import before the ID. */
  findQualifiedTarget({ node, prefix, id }: QualifiedReference): ExternalTarget | undefined {
    if (prefix === undefined) return this.embeddedServices.get(id);
    const namespace = node.scope.get(prefix);
    const modelImport =
      this.imports.find((other) => other.namespace === namespace) ?? this.imports.find(({ name }) => name === prefix);
    return modelImport && createImportedTarget(modelImport, id);
  }

  /** Adds the placeholder of `target` to this revision, and returns its key. */
  addPlaceholder(target: ExternalTarget, inferredKind: ElementKind): NodeKey {
    const placeholder = getPlaceholder(this.document, target, target.kind ?? inferredKind);
    this.placeholders.set(formatHref(target), placeholder);
    this.targetsByPlaceholderKey.set(placeholder.key, target);
    return placeholder.key;
  }
}

function createImportedTarget({ name, namespace }: ModelImport, id: string): ExternalTarget {
  return { namespace, id, name: createPlaceholderName(id, name), importName: name, kind: undefined };
}

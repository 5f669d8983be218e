import { createNodeKey, updateElement, type ElementTemplate, type NewChild, type NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { createId } from '../document/ids';
import { insertInSchemaOrder } from '../document/schemaOrder';
import { hasFeature } from '../document/versions';
import { hasVariable, isElementKindSupported } from '../model/queries';
import type { ConnectionKind, ElementKind } from '../model/types';
import { CONNECTION_NAMES, ELEMENT_NAMES, REFERENCE_NAMES } from '../model/vocabulary';

/** An element as the end of a new connection. */
export interface ConnectionEnd {
  readonly key: NodeKey;
  readonly kind: ElementKind;
  readonly href: string;
}

export function insertNodes(document: DmnDocument, parentKey: NodeKey, nodes: readonly NewChild[]): DmnDocument {
  return updateElement(document, parentKey, (parent) => insertInSchemaOrder(document, parent, nodes));
}

export function createVariableNode(name: string): ElementTemplate {
  return { localName: 'variable', attributes: { id: createId('InformationItem'), name } };
}

export function insertElementNode(
  document: DmnDocument,
  kind: ElementKind,
  name: string,
): { readonly document: DmnDocument; readonly element: ConnectionEnd } {
  if (!isElementKindSupported(document, kind))
    throw new RangeError(`kind ${kind} is not part of DMN ${document.version}`);
  const key = createNodeKey();
  const localName = ELEMENT_NAMES[kind];
  const id = createId(localName);
  const content: Partial<ElementTemplate> =
    kind === 'textAnnotation'
      ? { attributes: { id }, children: [{ localName: 'text', text: name }] }
      : { attributes: { id, name }, children: hasVariable({ kind }) ? [createVariableNode(name)] : [] };
  return {
    document: insertNodes(document, document.root.key, [{ key, localName, ...content }]),
    element: { key, kind, href: `#${id}` },
  };
}

/** Returns the child through which a requirement refers to `source`. */
export function createRequirementReference({ kind, href }: ConnectionEnd): ElementTemplate {
  const localName = REFERENCE_NAMES[kind];
  if (localName === undefined) throw new RangeError(`kind ${kind} cannot be the source of a requirement`);
  return { localName, attributes: { href } };
}

export function insertConnectionNode(
  document: DmnDocument,
  kind: ConnectionKind,
  source: ConnectionEnd,
  target: ConnectionEnd,
): { readonly document: DmnDocument; readonly connectionKey: NodeKey } {
  const connectionKey = createNodeKey();
  const localName = CONNECTION_NAMES[kind];
  const isAssociation = kind === 'association';
  const id = isAssociation || hasFeature(document, 'requirementIds') ? createId(localName) : undefined;
  const children = isAssociation
    ? [
        { localName: 'sourceRef', attributes: { href: source.href } },
        { localName: 'targetRef', attributes: { href: target.href } },
      ]
    : [createRequirementReference(source)];
  const node = { key: connectionKey, localName, attributes: { id }, children };
  return { document: insertNodes(document, isAssociation ? document.root.key : target.key, [node]), connectionKey };
}

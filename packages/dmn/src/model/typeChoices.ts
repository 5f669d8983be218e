import { declareNamespace, findPrefix, getAttribute, listChildren, setAttribute, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { getModelProperties } from './queries';
import { isNcName } from './xmlNames';

interface TypeChoice {
  readonly name: string;
  readonly isBuiltIn: boolean;
}

const BUILT_IN_TYPE_NAMES: readonly string[] = [
  'string',
  'number',
  'boolean',
  'date',
  'time',
  'date and time',
  'days and time duration',
  'years and months duration',
  'list',
  'context',
  'Any',
];

/** A DMN 1.1 `typeRef` is a QName, so the types whose names have spaces go by their XML Schema names. */
const DMN_1_1_TYPE_NAMES: ReadonlyMap<string, string> = new Map([
  ['date and time', 'dateTime'],
  ['days and time duration', 'dayTimeDuration'],
  ['years and months duration', 'yearMonthDuration'],
]);

export function listItemDefinitionNames({ root }: DmnDocument): string[] {
  const names = listChildren(root, 'itemDefinition').map((node) => getAttribute(node, 'name') ?? '');
  return Array.from(new Set(names)).filter((name) => name !== '');
}

/** Lists the FEEL types, then the item definitions that a `typeRef` of the document's version can name. */
export function listTypeChoices(document: DmnDocument): TypeChoice[] {
  const itemNames = listItemDefinitionNames(document).filter(
    (name) => !BUILT_IN_TYPE_NAMES.includes(name) && (document.version !== '1.1' || isNcName(name)),
  );
  return [
    ...BUILT_IN_TYPE_NAMES.map((name) => ({ name, isBuiltIn: true })),
    ...itemNames.map((name) => ({ name, isBuiltIn: false })),
  ];
}

/** Returns the name under which `listTypeChoices` offers the type that `typeRef` refers to. */
export function getTypeName(typeRef: string): string {
  const localName = typeRef.slice(typeRef.indexOf(':') + 1);
  return BUILT_IN_TYPE_NAMES.find((name) => DMN_1_1_TYPE_NAMES.get(name) === localName) ?? localName;
}

/** The parts of a DMN 1.1 `typeRef`. */
interface QualifiedTypeName {
  readonly namespace: string;
  readonly preferredPrefix: string;
  readonly localName: string;
}

/** Returns undefined for a name that a DMN 1.1 `typeRef` cannot hold. */
export function qualifyTypeName(document: DmnDocument, typeName: string): QualifiedTypeName | undefined {
  const localName = DMN_1_1_TYPE_NAMES.get(typeName) ?? typeName;
  if (!isNcName(localName)) return undefined;
  if (BUILT_IN_TYPE_NAMES.includes(typeName))
    return { namespace: document.namespaces.feel, preferredPrefix: 'feel', localName };
  return { namespace: getModelProperties(document).namespace, preferredPrefix: 'tns', localName };
}

function setQualifiedTypeRef(document: DmnDocument, node: XmlElement, typeName: string): XmlElement {
  const qualifiedName = qualifyTypeName(document, typeName);
  if (!qualifiedName) throw new RangeError(`typeName "${typeName}" is not valid in DMN 1.1`);
  const { namespace, preferredPrefix, localName } = qualifiedName;
  if (namespace === '') return setAttribute(node, 'typeRef', localName);
  const declaredNode = declareNamespace(node, namespace, preferredPrefix);
  const prefix = findPrefix(declaredNode.scope, namespace, preferredPrefix);
  return setAttribute(declaredNode, 'typeRef', prefix ? `${prefix}:${localName}` : localName);
}

/**
 * Sets the `typeRef` attribute of `node` in the form of the document's version, or removes it if `typeName` is
 * undefined. A `typeRef` that already names the type stays as written.
 */
export function setTypeRef(document: DmnDocument, node: XmlElement, typeName: string | undefined): XmlElement {
  if (typeName === undefined || document.version !== '1.1') return setAttribute(node, 'typeRef', typeName);
  const typeRef = getAttribute(node, 'typeRef');
  if (typeRef !== undefined && getTypeName(typeRef) === typeName) return node;
  return setQualifiedTypeRef(document, node, typeName);
}

import {
  findChild,
  getAttribute,
  getText,
  listAttributes,
  mapChildren,
  removeChildren,
  replaceNamespaces,
  setAttribute,
  setText,
  type XmlElement,
} from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { insertInSchemaOrder } from '../document/schemaOrder';
import { getFirstVersion, isVersionAtLeast, type DmnVersion } from '../document/versions';
import { getTypeName, qualifyTypeName, setTypeRef } from '../model/typeChoices';
import { getModelProperties } from '../model/queries';
import { PasteError } from './PasteError';

const FIRST_VERSIONS_BY_NAME: ReadonlyMap<string, DmnVersion> = new Map([
  ['decisionService', getFirstVersion('decisionServices')],
  ['annotation', getFirstVersion('annotationColumns')],
  ['annotationEntry', getFirstVersion('annotationColumns')],
  ['group', getFirstVersion('groups')],
  ['functionItem', '1.3'],
  ['conditional', '1.4'],
  ['filter', '1.4'],
  ['for', '1.4'],
  ['every', '1.4'],
  ['some', '1.4'],
  ['typeConstraint', '1.5'],
]);

/** In DMN 1.1 these have no attribute, description or extension. */
const ANONYMOUS_NAMES = ['informationRequirement', 'knowledgeRequirement', 'authorityRequirement', 'contextEntry'];

/** Before DMN 1.3 these have no `typeRef`. */
const UNARY_TESTS_NAMES = ['inputEntry', 'inputValues', 'outputValues', 'allowedValues'];

const FUNCTION_NAMES = ['encapsulatedLogic', 'functionDefinition'];

function assertSupported(node: XmlElement, { version }: DmnDocument): void {
  const isExternalFunction =
    FUNCTION_NAMES.includes(node.localName) && (getAttribute(node, 'kind') ?? 'FEEL') !== 'FEEL';
  const firstVersion = isExternalFunction ? '1.2' : FIRST_VERSIONS_BY_NAME.get(node.localName);
  if (firstVersion && !isVersionAtLeast(version, firstVersion)) {
    throw new PasteError('unsupportedByVersion', `${node.localName} needs DMN ${firstVersion}, not ${version}`);
  }
}

function removeMetadata(node: XmlElement): XmlElement {
  const attributeNames = listAttributes(node)
    .map(({ name }) => name)
    .filter((name) => !name.startsWith('xmlns'));
  const bareNode = attributeNames.reduce((result, name) => setAttribute(result, name, undefined), node);
  return removeChildren(bareNode, ({ localName }) => localName === 'description' || localName === 'extensionElements');
}

function convertTypeRefAttribute(node: XmlElement, source: DmnDocument, target: DmnDocument): XmlElement {
  const typeRef = getAttribute(node, 'typeRef');
  if (typeRef === undefined) return node;
  const untypedNode = setAttribute(node, 'typeRef', undefined);
  if (UNARY_TESTS_NAMES.includes(node.localName) && !isVersionAtLeast(target.version, '1.3')) return untypedNode;
  const typeName = getTypeName(typeRef);
  if (target.version !== '1.1') return source.version === '1.1' ? setTypeRef(target, node, typeName) : node;
  // Camunda's DMN 1.1 types, such as `integer`, have no prefix and belong to no model.
  if (source.version === '1.1' && !typeRef.includes(':')) return node;
  return qualifyTypeName(target, typeName) ? setTypeRef(target, untypedNode, typeName) : untypedNode;
}

/** An item definition names its type in the text of a child, where an insertion does not rebind a prefix. */
function convertTypeRefText(node: XmlElement, source: DmnDocument, target: DmnDocument): XmlElement {
  const typeName = getTypeName(getText(node).trim());
  if (target.version !== '1.1') return source.version === '1.1' ? setText(node, typeName) : node;
  const qualifiedName = qualifyTypeName(target, typeName);
  if (!qualifiedName?.namespace) return setText(node, qualifiedName?.localName ?? 'Any');
  const { namespace, preferredPrefix, localName } = qualifiedName;
  return setText(setAttribute(node, `xmlns:${preferredPrefix}`, namespace), `${preferredPrefix}:${localName}`);
}

/** DMN 1.2 moved the variable of a BKM before its logic. */
function reorderVariable(node: XmlElement, target: DmnDocument): XmlElement {
  const variable = node.localName === 'businessKnowledgeModel' ? findChild(node, 'variable') : undefined;
  if (!variable) return node;
  return insertInSchemaOrder(
    target,
    removeChildren(node, (child) => child === variable),
    [variable],
  );
}

function convertSubtree(node: XmlElement, source: DmnDocument, target: DmnDocument): XmlElement {
  if (node.localName === 'extensionElements') return node;
  if (node.localName === 'typeRef') return convertTypeRefText(node, source, target);
  assertSupported(node, target);
  const convertedChildren = mapChildren(node, (child) => convertSubtree(child, source, target));
  const convertedNode = reorderVariable(convertTypeRefAttribute(convertedChildren, source, target), target);
  if (target.version !== '1.1') return convertedNode;
  if (ANONYMOUS_NAMES.includes(node.localName)) return removeMetadata(convertedNode);
  return FUNCTION_NAMES.includes(node.localName) ? setAttribute(convertedNode, 'kind', undefined) : convertedNode;
}

/** Rewrites an element of `source` for the DMN version of `target`. @throws PasteError if that version lacks a part. */
export function convertVersion(node: XmlElement, source: DmnDocument, target: DmnDocument): XmlElement {
  // A DMN 1.1 `typeRef` names the model that defines the type, so it is converted between two such models too.
  const isSameModel = getModelProperties(source).namespace === getModelProperties(target).namespace;
  const needsConversion = source.version !== target.version || (target.version === '1.1' && !isSameModel);
  if (!needsConversion && source.namespaces.model === target.namespaces.model) return node;
  const replacements = new Map([
    [source.namespaces.model, target.namespaces.model],
    [source.namespaces.feel, target.namespaces.feel],
  ]);
  const movedNode = replaceNamespaces(node, replacements);
  return needsConversion ? convertSubtree(movedNode, source, target) : movedNode;
}

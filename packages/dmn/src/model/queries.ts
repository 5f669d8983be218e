import { getAttribute, type NodeKey } from '@terrace/xml';

import { getChildText } from '../document/childElements';
import type { DmnDocument } from '../document/DmnDocument';
import { hasFeature, type DmnFeature } from '../document/versions';
import { getAdjacency } from './adjacency';
import { getModelIndex } from './modelIndex';
import type { Connection, DmnElement, ElementKind, ModelProperties } from './types';

const REQUIRED_FEATURES: Readonly<Partial<Record<ElementKind, DmnFeature>>> = {
  decisionService: 'decisionServices',
  group: 'groups',
};

const NO_CONNECTIONS: readonly Connection[] = [];

/** Lists the elements of this model in document order, without the placeholders of imported ones. */
export function listElements(document: DmnDocument): readonly DmnElement[] {
  return getModelIndex(document).elements;
}

export function listImportedElements(document: DmnDocument): readonly DmnElement[] {
  return getModelIndex(document).importedElements;
}

export function listConnections(document: DmnDocument): readonly Connection[] {
  return getModelIndex(document).connections;
}

export function findElement(document: DmnDocument, elementKey: NodeKey): DmnElement | undefined {
  return getModelIndex(document).elementsByKey.get(elementKey);
}

export function getElement(document: DmnDocument, elementKey: NodeKey): DmnElement {
  const element = findElement(document, elementKey);
  if (!element) throw new RangeError(`elementKey ${elementKey} is not an element of the model`);
  return element;
}

export function findConnection(document: DmnDocument, connectionKey: NodeKey): Connection | undefined {
  return getModelIndex(document).connectionsByKey.get(connectionKey);
}

/** Lists the connections that start or end at an element, or at a requirement. */
export function listElementConnections(document: DmnDocument, elementKey: NodeKey): readonly Connection[] {
  return getAdjacency(listConnections(document)).get(elementKey) ?? NO_CONNECTIONS;
}

/** Lists the output decisions and then the encapsulated decisions of a decision service. */
export function listMemberKeys({ members }: DmnElement): NodeKey[] {
  return members ? members.outputDecisionKeys.concat(members.encapsulatedDecisionKeys) : [];
}

export function getModelProperties({ root }: DmnDocument): ModelProperties {
  return {
    name: getAttribute(root, 'name') ?? '',
    namespace: getAttribute(root, 'namespace') ?? '',
    description: getChildText(root, 'description'),
  };
}

/** Returns whether elements of this kind have a variable, and so a type. */
export function hasVariable({ kind }: Pick<DmnElement, 'kind'>): boolean {
  return kind === 'decision' || kind === 'inputData' || kind === 'bkm' || kind === 'decisionService';
}

/** Returns the feature that an element of `kind` needs, if some DMN version lacks it. */
export function findRequiredFeature(kind: ElementKind): DmnFeature | undefined {
  return REQUIRED_FEATURES[kind];
}

export function isElementKindSupported(document: DmnDocument, kind: ElementKind): boolean {
  const feature = findRequiredFeature(kind);
  return feature === undefined || hasFeature(document, feature);
}

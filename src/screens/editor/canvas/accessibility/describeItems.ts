import {
  findConnection,
  findElement,
  listElementConnections,
  type DmnDocument,
  type DmnElement,
  type Edge,
  type NodeKey,
  type ProblemSeverity,
} from '@terrace/dmn';
import type { TFunction } from 'i18next';
import { getElementLabel } from '../../elementLabels';

/** Further connections are only counted, so that an input of 500 decisions is still a short announcement. */
const MAX_LISTED_NAME_COUNT = 5;

const RELATIONS = ['requires', 'requiredBy', 'associatedWith'] as const;
type Relation = (typeof RELATIONS)[number];

function getSpokenName(document: DmnDocument, key: NodeKey | undefined, t: TFunction): string {
  const requirement = key === undefined ? undefined : findConnection(document, key);
  if (requirement) return t(`common.connectionKinds.${requirement.kind}`);
  const element = key === undefined ? undefined : findElement(document, key);
  return getElementLabel({ name: element?.name ?? '' });
}

function joinNames(document: DmnDocument, keys: readonly NodeKey[], t: TFunction): string {
  const listedNames = keys.slice(0, MAX_LISTED_NAME_COUNT).map((key) => getSpokenName(document, key, t));
  const names = listedNames.join(t('canvas.accessibility.nameSeparator'));
  const count = keys.length - listedNames.length;
  return count > 0 ? t('canvas.accessibility.namesAndMore', { names, count }) : names;
}

/** Returns what a screen reader says for the shape of an element: its name, its kind, its connections and any problem. */
export function describeShape(
  document: DmnDocument,
  element: DmnElement,
  severity: ProblemSeverity | undefined,
  t: TFunction,
): string {
  const relatedKeys: Record<Relation, NodeKey[]> = { requires: [], requiredBy: [], associatedWith: [] };
  for (const { kind, sourceKey, targetKey } of listElementConnections(document, element.key)) {
    const isIncoming = targetKey === element.key;
    const otherKey = isIncoming ? sourceKey : targetKey;
    const relation = kind === 'association' ? 'associatedWith' : isIncoming ? 'requires' : 'requiredBy';
    if (otherKey !== undefined) relatedKeys[relation].push(otherKey);
  }
  const name = element.name.trim() || t('common.unnamed');
  const sentences = [t('canvas.accessibility.element', { name, kind: t(`common.elementKinds.${element.kind}`) })];
  for (const relation of RELATIONS) {
    const keys = relatedKeys[relation];
    if (keys.length > 0) sentences.push(t(`canvas.accessibility.${relation}`, { names: joinNames(document, keys, t) }));
  }
  if (severity) sentences.push(t(`canvas.accessibility.${severity}`));
  return sentences.join(' ');
}

export function describeEdge(document: DmnDocument, edge: Edge, t: TFunction): string {
  const connection = findConnection(document, edge.connectionKey);
  return t('canvas.accessibility.connection', {
    kind: t(`common.connectionKinds.${edge.kind}`),
    source: getSpokenName(document, connection?.sourceKey, t),
    target: getSpokenName(document, connection?.targetKey, t),
  });
}

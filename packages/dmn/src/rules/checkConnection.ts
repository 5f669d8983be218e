import type { NodeKey } from '@terrace/xml';

import { getDiagram, getEdge, getEdgeEnd, getShape } from '../diagram/queries';
import type { Edge, Shape } from '../diagram/types';
import type { DmnDocument } from '../document/DmnDocument';
import { getElement, listElementConnections } from '../model/queries';
import type { ConnectionKind } from '../model/types';
import { canStartConnection, findDefaultConnectionKind, isConnectionAllowed } from './connectionRules';

type RefusalReason =
  /** No connection of `kind` starts at the source's kind. */
  | 'forbiddenSource'
  /** No connection of `kind` leads from the source's kind to the target's. */
  | 'forbiddenTarget'
  /** No `kind` was given, and the connect handle offers none for the pair. */
  | 'forbiddenPair'
  | 'selfConnection'
  | 'duplicate'
  /** A requirement belongs to its target, and an imported element cannot be edited. */
  | 'importedTarget';

export type ConnectionVerdict =
  | { readonly isAllowed: true; readonly kind: ConnectionKind }
  | { readonly isAllowed: false; readonly kind: ConnectionKind | undefined; readonly reason: RefusalReason };

export interface ConnectionParameters {
  readonly diagramIndex: number;
  readonly sourceShapeKey: NodeKey;
  readonly targetShapeKey: NodeKey;
  /** Without it, the kinds of the two elements decide. */
  readonly kind?: ConnectionKind;
}

export interface ReconnectionParameters {
  readonly diagramIndex: number;
  readonly edgeKey: NodeKey;
  readonly end: 'source' | 'target';
  /** The shape that `end` moves to. */
  readonly shapeKey: NodeKey;
}

interface Candidate {
  readonly kind: ConnectionKind;
  readonly source: Shape | Edge;
  readonly target: Shape | Edge;
  /** The connection that is being reconnected, which is no duplicate of itself. */
  readonly connectionKey?: NodeKey;
}

export function getModelKey(end: Shape | Edge): NodeKey {
  return 'elementKey' in end ? end.elementKey : end.connectionKey;
}

function findKindRefusal({ kind, source, target }: Candidate): RefusalReason | undefined {
  if ('elementKey' in source && 'elementKey' in target) {
    if (!canStartConnection(kind, source.kind)) return 'forbiddenSource';
    return isConnectionAllowed(kind, source.kind, target.kind) ? undefined : 'forbiddenTarget';
  }
  // One end of this association is a requirement.
  return source.kind === 'textAnnotation' || target.kind === 'textAnnotation' ? undefined : 'forbiddenTarget';
}

function isDuplicate(document: DmnDocument, { kind, source, target, connectionKey }: Candidate): boolean {
  const targetKey = getModelKey(target);
  return listElementConnections(document, getModelKey(source)).some(
    (other) =>
      other.kind === kind &&
      other.key !== connectionKey &&
      (other.targetKey === targetKey || (kind === 'association' && other.sourceKey === targetKey)),
  );
}

function findRefusal(document: DmnDocument, candidate: Candidate): RefusalReason | undefined {
  const { kind, source, target } = candidate;
  if (getModelKey(source) === getModelKey(target)) return 'selfConnection';
  const kindRefusal = findKindRefusal(candidate);
  if (kindRefusal) return kindRefusal;
  if (kind !== 'association' && getElement(document, getModelKey(target)).isImported) return 'importedTarget';
  return isDuplicate(document, candidate) ? 'duplicate' : undefined;
}

function checkCandidate(document: DmnDocument, candidate: Candidate): ConnectionVerdict {
  const { kind } = candidate;
  const reason = findRefusal(document, candidate);
  return reason ? { isAllowed: false, kind, reason } : { isAllowed: true, kind };
}

/** Decides whether two shapes can be connected. A connection that closes a cycle is allowed; the check reports it. */
export function checkConnection(document: DmnDocument, parameters: ConnectionParameters): ConnectionVerdict {
  const diagram = getDiagram(document, parameters.diagramIndex);
  const source = getShape(diagram, parameters.sourceShapeKey);
  const target = getShape(diagram, parameters.targetShapeKey);
  const kind = parameters.kind ?? findDefaultConnectionKind(source.kind, target.kind);
  if (kind) return checkCandidate(document, { kind, source, target });
  return {
    isAllowed: false,
    kind,
    reason: source.elementKey === target.elementKey ? 'selfConnection' : 'forbiddenPair',
  };
}

/** Decides whether one end of an edge can move to another shape. The connection keeps its kind. */
export function checkReconnection(
  document: DmnDocument,
  { diagramIndex, edgeKey, end, shapeKey }: ReconnectionParameters,
): ConnectionVerdict {
  const diagram = getDiagram(document, diagramIndex);
  const { kind, connectionKey, sourceShapeKey, targetShapeKey } = getEdge(diagram, edgeKey);
  const ends = { source: getEdgeEnd(diagram, sourceShapeKey), target: getEdgeEnd(diagram, targetShapeKey) };
  return checkCandidate(document, { kind, connectionKey, ...ends, [end]: getShape(diagram, shapeKey) });
}

/** Returns the kind of an allowed connection. @throws RangeError if `verdict` is a refusal. */
export function getAllowedKind(verdict: ConnectionVerdict): ConnectionKind {
  if (!verdict.isAllowed) throw new RangeError(`The connection is refused with reason ${verdict.reason}`);
  return verdict.kind;
}

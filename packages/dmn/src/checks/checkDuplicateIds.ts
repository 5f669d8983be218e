import { getAttribute, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { ENTRY_NAMES } from '../logic/operations/ruleNodes';
import { COLUMN_KINDS } from '../logic/tableCells';
import { getModelIndex } from '../model/modelIndex';
import { memoizeByRevision } from '../model/revisionCache';
import type { DmnElement } from '../model/types';
import { findDuplicateIdPaths } from './idUsage';
import { describeSubject } from './problemSubject';
import type { DuplicateIdProblem } from './types';

type NodePath = readonly XmlElement[];

/** Where a child is in its parent: among all children, and among those of its name. */
interface ChildPosition {
  readonly index: number;
  readonly indexByName: number;
}

const STRUCTURE_ATTRIBUTES = ['id', 'href', 'dmnElementRef'];

const positionMaps = new WeakMap<XmlElement, Map<XmlElement, ChildPosition>>();

function getPosition(path: NodePath, depth: number): ChildPosition | undefined {
  const parent = path[depth - 1];
  const child = path[depth];
  if (!parent || !child) return undefined;
  let positions = positionMaps.get(parent);
  if (!positions) {
    const countsByName = new Map<string, number>();
    positions = new Map(
      parent.children.map((node, index) => {
        const indexByName = countsByName.get(node.localName) ?? 0;
        countsByName.set(node.localName, indexByName + 1);
        return [node, { index, indexByName }];
      }),
    );
    positionMaps.set(parent, positions);
  }
  return positions.get(child);
}

function comparePaths(first: NodePath, second: NodePath): number {
  const depth = first.findIndex((node, index) => node !== second[index]);
  if (depth === -1 || depth === second.length) return first.length - second.length;
  return (getPosition(first, depth)?.index ?? 0) - (getPosition(second, depth)?.index ?? 0);
}

function findCell(path: NodePath): Pick<DuplicateIdProblem, 'tableKey' | 'cell'> {
  const ruleDepth = path.findIndex((node) => node.localName === 'rule');
  const ruleIndex = getPosition(path, ruleDepth)?.indexByName;
  if (ruleIndex === undefined) return {};
  const entryDepth = ruleDepth + 1;
  const entryNode = path[entryDepth] ?? path[ruleDepth]?.children.find((node) => node.localName.endsWith('Entry'));
  const kind = COLUMN_KINDS.find((candidate) => ENTRY_NAMES[candidate] === entryNode?.localName) ?? 'output';
  const columnIndex = getPosition(path, entryDepth)?.indexByName ?? 0;
  return { tableKey: path[ruleDepth - 1]?.key, cell: { ruleIndex, kind, columnIndex } };
}

/** Returns the element that contains the node, or that its shape or edge draws. */
function findOwner(document: DmnDocument, path: NodePath): DmnElement | undefined {
  const { elementsByKey, connectionsByKey, resolver } = getModelIndex(document);
  const [drawnId] = path.flatMap((node) => getAttribute(node, 'dmnElementRef') ?? []);
  const key =
    drawnId === undefined
      ? path[1]?.key
      : (resolver.elementIds.firstKeys.get(drawnId) ?? resolver.connectionIds.firstKeys.get(drawnId));
  return key === undefined ? undefined : elementsByKey.get(connectionsByKey.get(key)?.targetKey ?? key);
}

function listDuplicateIdProblems(document: DmnDocument): DuplicateIdProblem[] {
  return Array.from(findDuplicateIdPaths(document), ([duplicateId, paths]) => {
    const [firstPath = [], secondPath = []] = paths.sort(comparePaths);
    const owner = findOwner(document, secondPath) ?? findOwner(document, firstPath);
    return { duplicateId, paths, secondPath, owner };
  })
    .sort((first, second) => comparePaths(first.secondPath, second.secondPath))
    .map(({ duplicateId, paths, secondPath, owner }) => ({
      id: `duplicateId:${duplicateId}`,
      code: 'duplicateId',
      severity: 'error',
      ...describeSubject(owner),
      ...findCell(secondPath),
      duplicateId,
      nodeKeys: paths.flatMap((path) => path[path.length - 1]?.key ?? []),
    }));
}

/** Tests whether two revisions of a node have the same nodes in the same order, with the same IDs and references. */
function hasSameStructure(previous: XmlElement | undefined, next: XmlElement): boolean {
  if (previous === next) return true;
  return (
    previous?.key === next.key &&
    previous.children.length === next.children.length &&
    STRUCTURE_ATTRIBUTES.every((name) => getAttribute(previous, name) === getAttribute(next, name)) &&
    next.children.every((child, index) => hasSameStructure(previous.children[index], child))
  );
}

function hasCurrentNames(document: DmnDocument, problems: readonly DuplicateIdProblem[]): boolean {
  const { elementsByKey } = getModelIndex(document);
  return problems.every(
    ({ elementKey, elementName }) => elementKey === undefined || elementsByKey.get(elementKey)?.name === elementName,
  );
}

/**
 * Reports each repeated ID once, at its second use, because references resolve to the first. A table of copied rules has
 * thousands, so an edit of text or geometry reuses the problems of the revision before it.
 */
export const checkDuplicateIds = memoizeByRevision<readonly DuplicateIdProblem[]>((document, previous) =>
  previous?.result.length &&
  hasSameStructure(previous.root, document.root) &&
  hasCurrentNames(document, previous.result)
    ? previous.result
    : listDuplicateIdProblems(document),
);

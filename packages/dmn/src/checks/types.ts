import type { NodeKey } from '@terrace/xml';

import type { CellAddress, ColumnKind } from '../logic/types';
import type { ElementKind, RequirementKind } from '../model/types';

export type ProblemSeverity = 'error' | 'warning';

interface ProblemBase {
  /** Unique in the list, and stable across edits that leave the problem in place. */
  readonly id: string;
  readonly severity: ProblemSeverity;
  /** The element to select. Undefined if the problem belongs to the model, such as an item definition's ID. */
  readonly elementKey: NodeKey | undefined;
  readonly elementKind: ElementKind | undefined;
  /** `''` if the element is unnamed or absent. */
  readonly elementName: string;
  /** Defined, with `cell`, if the problem is in a rule. The table may be nested in the element's logic. */
  readonly tableKey?: NodeKey;
  readonly cell?: CellAddress;
}

export interface MissingReferenceProblem extends ProblemBase {
  readonly code: 'missingReference';
  readonly referenceKind: RequirementKind | 'association' | 'serviceMember';
  /** The requirement, association or member reference that the fix removes. */
  readonly referenceKey: NodeKey;
  readonly href: string;
}

export interface ForbiddenRequirementProblem extends ProblemBase {
  readonly code: 'forbiddenRequirement';
  readonly connectionKey: NodeKey;
  readonly requirementKind: RequirementKind;
  readonly sourceKind: ElementKind;
  readonly sourceName: string;
}

export interface CycleProblem extends ProblemBase {
  readonly code: 'cycle';
  /** In document order. A single member requires itself. */
  readonly memberKeys: readonly NodeKey[];
  readonly memberNames: readonly string[];
  /** The requirements between the members. */
  readonly connectionKeys: readonly NodeKey[];
}

export interface DuplicateIdProblem extends ProblemBase {
  readonly code: 'duplicateId';
  readonly duplicateId: string;
  /** Every XML node with the ID, in document order. The fix gives all but the first a new one. */
  readonly nodeKeys: readonly NodeKey[];
}

/** One per rule, describing the first kind of column whose count differs. */
export interface RuleColumnMismatchProblem extends ProblemBase {
  readonly code: 'ruleColumnMismatch';
  readonly tableKey: NodeKey;
  /** The first missing cell, or the last regular cell before the extra ones. */
  readonly cell: CellAddress;
  readonly columnKind: ColumnKind;
  readonly entryCount: number;
  readonly columnCount: number;
}

export interface ElementProblem extends ProblemBase {
  readonly code: 'unnamedElement' | 'decisionWithoutLogic' | 'unusedInput';
}

/** The problems that `fixProblem` resolves without further input. */
export type FixableProblem =
  MissingReferenceProblem | ForbiddenRequirementProblem | DuplicateIdProblem | RuleColumnMismatchProblem;

export type Problem = FixableProblem | CycleProblem | ElementProblem;

export type ProblemCode = Problem['code'];

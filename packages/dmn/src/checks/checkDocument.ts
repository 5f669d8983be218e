import type { DmnDocument } from '../document/DmnDocument';
import { areListsEqual } from '../model/equality';
import { memoizeByRevision } from '../model/revisionCache';
import { checkCycles } from './checkCycles';
import { checkDuplicateIds } from './checkDuplicateIds';
import { checkElements } from './checkElements';
import { checkForbiddenRequirements, checkMissingReferences } from './checkReferences';
import { checkRuleColumns } from './checkRuleColumns';
import type { Problem } from './types';

/** The checks that report errors come first. */
const CHECKS: readonly ((document: DmnDocument) => readonly Problem[])[] = [
  checkCycles,
  checkMissingReferences,
  checkForbiddenRequirements,
  checkDuplicateIds,
  checkRuleColumns,
  checkElements,
];

function areProblemsEqual(first: Problem, second: Problem): boolean {
  if (first.id !== second.id || first.elementName !== second.elementName) return false;
  // Warnings, which can be thousands, have no further fields.
  return first.severity === 'warning' || JSON.stringify(first) === JSON.stringify(second);
}

/** Lists errors, then warnings. An edit that changes no problem returns the same array as the revision before it. */
export const checkDocument: (document: DmnDocument) => readonly Problem[] = memoizeByRevision<readonly Problem[]>(
  (document, previous) => {
    const problems = CHECKS.flatMap((check) => check(document));
    return previous && areListsEqual(problems, previous.result, areProblemsEqual) ? previous.result : problems;
  },
);

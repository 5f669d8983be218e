import { memoizeByElement } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { listElementTables, listTableOwners } from '../logic/getLogic';
import { findRuleMismatch } from '../logic/tableCells';
import { readRootChild } from '../model/records';
import { describeSubject } from './problemSubject';
import type { RuleColumnMismatchProblem } from './types';

const checkElementTables = memoizeByElement((elementNode): readonly RuleColumnMismatchProblem[] => {
  const problems: RuleColumnMismatchProblem[] = [];
  for (const table of listElementTables(elementNode)) {
    table.rules.forEach((rule, ruleIndex) => {
      const mismatch = findRuleMismatch(table, rule);
      if (!mismatch) return;
      const { columnKind, entryCount, columnCount } = mismatch;
      const columnIndex = Math.max(0, Math.min(entryCount, columnCount - 1));
      problems.push({
        id: `ruleColumnMismatch:${rule.key}`,
        code: 'ruleColumnMismatch',
        severity: 'error',
        ...describeSubject(readRootChild(elementNode).element),
        tableKey: table.key,
        cell: { ruleIndex, kind: columnKind, columnIndex },
        ...mismatch,
      });
    });
  }
  return problems;
});

export function checkRuleColumns(document: DmnDocument): RuleColumnMismatchProblem[] {
  return listTableOwners(document.root).flatMap(checkElementTables);
}

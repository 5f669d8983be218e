import type { CellAddress, CellRange, ColumnAddress, ColumnKind, DecisionTable, Rule, RuleEntry } from './types';

interface RuleMismatch {
  readonly columnKind: ColumnKind;
  readonly entryCount: number;
  readonly columnCount: number;
}

export const COLUMN_KINDS: readonly ColumnKind[] = ['input', 'output', 'annotation'];

export function getColumnCount(table: DecisionTable, kind: ColumnKind): number {
  if (kind === 'input') return table.inputs.length;
  return kind === 'output' ? table.outputs.length : table.annotations.length;
}

export function getEntries(rule: Rule, kind: ColumnKind): readonly RuleEntry[] {
  if (kind === 'input') return rule.inputEntries;
  return kind === 'output' ? rule.outputEntries : rule.annotationEntries;
}

/**
 * Lists the columns in display order: inputs, outputs, annotations, description.
 * An entry of `coveredRules` that has no column in the table gets one in the list.
 */
export function listColumns(table: DecisionTable, coveredRules: readonly Rule[] = []): ColumnAddress[] {
  const columns = COLUMN_KINDS.flatMap((kind) => {
    const length = coveredRules.reduce(
      (count, rule) => Math.max(count, getEntries(rule, kind).length),
      getColumnCount(table, kind),
    );
    return Array.from({ length }, (_, columnIndex): ColumnAddress => ({ kind, columnIndex }));
  });
  return table.hasDescriptionColumn ? [...columns, { kind: 'description', columnIndex: 0 }] : columns;
}

/** Returns `undefined` for a missing rule or entry. A missing annotation entry is valid, and reads as `''`. */
export function getCellText(table: DecisionTable, { ruleIndex, kind, columnIndex }: CellAddress): string | undefined {
  const rule = table.rules[ruleIndex];
  if (!rule) return undefined;
  if (kind === 'description') return rule.description;
  const text = getEntries(rule, kind)[columnIndex]?.text;
  return kind === 'annotation' && columnIndex < table.annotations.length ? (text ?? '') : text;
}

export function getRangeTexts(table: DecisionTable, { ruleIndex, ruleCount, columns }: CellRange): string[][] {
  return Array.from({ length: ruleCount }, (_, offset) =>
    columns.map(
      ({ kind, columnIndex }) => getCellText(table, { ruleIndex: ruleIndex + offset, kind, columnIndex }) ?? '',
    ),
  );
}

/** Returns the first kind of column whose count differs from the rule's entries. Annotation entries are optional. */
export function findRuleMismatch(table: DecisionTable, rule: Rule): RuleMismatch | undefined {
  let columnKind: ColumnKind;
  if (rule.inputEntries.length !== table.inputs.length) columnKind = 'input';
  else if (rule.outputEntries.length !== table.outputs.length) columnKind = 'output';
  else if (rule.annotationEntries.length > table.annotations.length) columnKind = 'annotation';
  else return undefined;
  return {
    columnKind,
    entryCount: getEntries(rule, columnKind).length,
    columnCount: getColumnCount(table, columnKind),
  };
}

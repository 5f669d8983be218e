import { COLUMN_KINDS, getEntries } from '../logic/tableCells';
import type { CellAddress, DecisionTable, Expression, Logic, NamedExpression, Rule } from '../logic/types';
import { visitExpressions } from '../logic/visitExpressions';
import { findFoldedRange, foldText } from './foldText';
import type { SearchMatch } from './types';

type SearchTarget = Omit<SearchMatch, 'range'>;

const foldedRules = new WeakMap<Rule, string>();

export function matchTargets(targets: readonly SearchTarget[], foldedQuery: string): SearchMatch[] {
  return targets.flatMap((target) => {
    const range = findFoldedRange(target.text, foldedQuery);
    return range ? { ...target, range } : [];
  });
}

/** All text of a rule in one cached string, so that a keystroke costs one comparison per rule and not one per cell. */
function getFoldedRule(rule: Rule): string {
  let foldedRule = foldedRules.get(rule);
  if (foldedRule === undefined) {
    const entries = rule.inputEntries.concat(rule.outputEntries, rule.annotationEntries);
    foldedRule = foldText(`${entries.map(({ text }) => text).join(' ')} ${rule.description}`);
    foldedRules.set(rule, foldedRule);
  }
  return foldedRule;
}

function listCellTargets(table: DecisionTable, rule: Rule, ruleIndex: number): SearchTarget[] {
  const createTarget = (text: string, cell: CellAddress): SearchTarget => ({
    field: 'cell',
    text,
    tableKey: table.key,
    cell,
  });
  const entryTargets = COLUMN_KINDS.flatMap((kind) =>
    getEntries(rule, kind).map(({ text }, columnIndex) => createTarget(text, { ruleIndex, kind, columnIndex })),
  );
  return [...entryTargets, createTarget(rule.description, { ruleIndex, kind: 'description', columnIndex: 0 })];
}

/** A column is one result, also if several of its texts match. */
function searchHeaders(table: DecisionTable, foldedQuery: string): SearchMatch[] {
  const headerTexts = {
    input: table.inputs.map(({ label, expressionText, allowedValues }) => [label, expressionText, allowedValues]),
    output: table.outputs.map(({ name, label, allowedValues }) => [name, label, allowedValues]),
    annotation: table.annotations.map(({ name }) => [name]),
  };
  return COLUMN_KINDS.flatMap((kind) =>
    headerTexts[kind].flatMap((texts, columnIndex) => {
      const column = { kind, columnIndex };
      const targets = texts.map((text): SearchTarget => ({ field: 'columnHeader', text, tableKey: table.key, column }));
      return matchTargets(targets, foldedQuery).slice(0, 1);
    }),
  );
}

function searchTable(table: DecisionTable, foldedQuery: string, maxMatchCount: number): SearchMatch[] {
  const matches = searchHeaders(table, foldedQuery);
  table.rules.forEach((rule, ruleIndex) => {
    if (matches.length >= maxMatchCount || !getFoldedRule(rule).includes(foldedQuery)) return;
    for (const match of matchTargets(listCellTargets(table, rule, ruleIndex), foldedQuery)) matches.push(match);
  });
  return matches;
}

/** Lists the texts of `expression` itself, without those of the expressions nested in it. */
function listOwnTargets(expression: Expression, pathLabels: readonly string[]): SearchTarget[] {
  const createTarget = (text: string, expressionKey = expression.key): SearchTarget => ({
    field: 'expression',
    text,
    expressionKey,
    pathLabels,
  });
  const listEntryTargets = (entries: readonly NamedExpression[]): SearchTarget[] =>
    entries.flatMap((entry) => (entry.variable ? createTarget(entry.variable.name, entry.expression?.key) : []));
  switch (expression.kind) {
    case 'literal':
      return [createTarget(expression.text)];
    case 'context':
      return listEntryTargets(expression.entries);
    case 'invocation':
      return listEntryTargets(expression.bindings);
    case 'function':
      return expression.parameters.map(({ name }) => createTarget(name));
    case 'relation':
      return expression.columns.map(({ name }) => createTarget(name));
    case 'for':
    case 'every':
    case 'some':
      return [createTarget(expression.variableName)];
    default:
      return [];
  }
}

/** Stops looking once it has `maxMatchCount` matches, and may return a few more. */
export function searchLogic(logic: Logic, foldedQuery: string, maxMatchCount: number): SearchMatch[] {
  const parameterTargets = logic.parameters.map(({ name }): SearchTarget => ({ field: 'expression', text: name }));
  const matches = matchTargets(parameterTargets, foldedQuery);
  visitExpressions(logic.expression, (expression, { pathLabels }) => {
    const remainingCount = maxMatchCount - matches.length;
    if (remainingCount <= 0) return;
    const ownMatches =
      expression.kind === 'decisionTable'
        ? searchTable(expression, foldedQuery, remainingCount)
        : matchTargets(listOwnTargets(expression, pathLabels), foldedQuery);
    for (const match of ownMatches) matches.push(match);
  });
  return matches;
}

import {
  findRuleMismatch,
  getColumnTitle,
  getEntries,
  listColumns,
  type CellKind,
  type ColumnAddress,
  type DecisionTable,
  type FeelDialect,
  type Rule,
} from '@terrace/dmn';
import { i18n } from '../../../i18n';

export interface GridColumn extends ColumnAddress {
  /** Stays with the column when it moves. */
  readonly id: string;
  /** True for a column that the table lacks, which displays the extra entries of mismatched rules. */
  readonly isExtra: boolean;
}

interface TableStructure {
  readonly columns: readonly GridColumn[];
  readonly mismatchedRuleIndexes: readonly number[];
}

const COLUMN_LIST_NAMES = { input: 'inputs', output: 'outputs', annotation: 'annotations' } as const;

const structuresByTable = new WeakMap<DecisionTable, TableStructure>();

function createGridColumn(table: DecisionTable, { kind, columnIndex }: ColumnAddress): GridColumn {
  const key = kind === 'description' ? undefined : table[COLUMN_LIST_NAMES[kind]][columnIndex]?.key;
  const id = String(key ?? `${table.key}:${kind}:${columnIndex}`);
  return { kind, columnIndex, id, isExtra: key === undefined && kind !== 'description' };
}

function createStructure(table: DecisionTable): TableStructure {
  const mismatchedRules: Rule[] = [];
  const mismatchedRuleIndexes: number[] = [];
  table.rules.forEach((rule, ruleIndex) => {
    if (findRuleMismatch(table, rule)) {
      mismatchedRules.push(rule);
      mismatchedRuleIndexes.push(ruleIndex);
    }
  });
  const columns = listColumns(table, mismatchedRules).map((column) => createGridColumn(table, column));
  return { columns, mismatchedRuleIndexes };
}

export function getTableStructure(table: DecisionTable): TableStructure {
  let structure = structuresByTable.get(table);
  if (structure === undefined) {
    structure = createStructure(table);
    structuresByTable.set(table, structure);
  }
  return structure;
}

/** Returns -1 for a column that is not displayed. */
export function findGridIndex(table: DecisionTable, { kind, columnIndex }: ColumnAddress): number {
  return getTableStructure(table).columns.findIndex(
    (column) => column.kind === kind && column.columnIndex === columnIndex,
  );
}

/** Returns `undefined` where the rule has no entry. Annotation entries are optional, and read as `''`. */
export function getEntryText(rule: Rule, { kind, columnIndex, isExtra }: GridColumn): string | undefined {
  if (kind === 'description') {
    return rule.description;
  }
  return getEntries(rule, kind)[columnIndex]?.text ?? (kind === 'annotation' && !isExtra ? '' : undefined);
}

/** Returns `undefined` for the kinds of cell that hold prose. */
export function getDialect(kind: CellKind): FeelDialect | undefined {
  if (kind === 'input') {
    return 'unaryTests';
  }
  return kind === 'output' ? 'expression' : undefined;
}

/** Returns the column's title, or a translated stand-in such as "Input 2". */
export function getColumnName(table: DecisionTable, column: GridColumn): string {
  if (column.kind === 'description') {
    return i18n.t('export.document.description');
  }
  if (column.isExtra) {
    return i18n.t('logic.grid.extraColumn');
  }
  return getColumnTitle(table, column) || i18n.t(`logic.grid.${column.kind}Name`, { number: column.columnIndex + 1 });
}

/** Returns the lines beneath a header's title: the input expression or output name if it differs, and the type. */
export function listColumnDetails(table: DecisionTable, { kind, columnIndex }: ColumnAddress): string[] {
  const input = kind === 'input' ? table.inputs[columnIndex] : undefined;
  const output = kind === 'output' ? table.outputs[columnIndex] : undefined;
  const label = (input ?? output)?.label;
  const source = input?.expressionText ?? output?.name ?? '';
  // Without a label, the source is the title.
  return [
    (label && label !== source ? source : '').trim().replaceAll(/\s+/g, ' '),
    (input ?? output)?.typeRef ?? '',
  ].filter((line) => line !== '');
}

/** These hit policies rank results by the order of an output's allowed values. */
export function isRankingPolicy({ hitPolicy }: DecisionTable): boolean {
  return hitPolicy === 'PRIORITY' || hitPolicy === 'OUTPUT ORDER';
}

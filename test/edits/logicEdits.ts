import * as dmn from '@terrace/dmn';
import type { ColumnKind, DecisionTable, DmnDocument, NodeKey } from '@terrace/dmn';

import type { Random } from './random';
import type { RandomEdit, RandomEdits } from './randomEdit';

interface TableContext {
  readonly document: DmnDocument;
  readonly random: Random;
  readonly table: DecisionTable;
  readonly tableKey: NodeKey;
}

type ContextEdit<Context> = (context: Context) => DmnDocument | undefined;

function editTable(edit: ContextEdit<TableContext>): RandomEdit {
  return (document, random) => {
    const table = random.pickItem(dmn.listDecisionTables(document).filter(({ isEditable }) => isEditable));
    return table && edit({ document, random, table, tableKey: table.key });
  };
}

function editRule(edit: ContextEdit<TableContext & { ruleIndex: number }>): RandomEdit {
  return editTable((context) => {
    const ruleCount = context.table.rules.length;
    return ruleCount > 0 ? edit({ ...context, ruleIndex: context.random.pickInteger(0, ruleCount - 1) }) : undefined;
  });
}

function editColumn(edit: ContextEdit<TableContext & { kind: ColumnKind; columnIndex: number }>): RandomEdit {
  return editTable((context) => {
    const column = context.random.pickItem(dmn.listColumns(context.table));
    if (!column || column.kind === 'description') return undefined;
    return edit({ ...context, kind: column.kind, columnIndex: column.columnIndex });
  });
}

function editLiteral(edit: (document: DmnDocument, literalKey: NodeKey, random: Random) => DmnDocument): RandomEdit {
  return (document, random) => {
    const expressions = dmn.listElements(document).map(({ key }) => dmn.getLogic(document, key)?.expression);
    const literal = random.pickItem(expressions.filter((expression) => expression?.kind === 'literal'));
    return literal && edit(document, literal.key, random);
  };
}

function editParameter(
  edit: (document: DmnDocument, parameterKey: NodeKey, random: Random) => DmnDocument,
): RandomEdit {
  return (document, random) => {
    const parameters = dmn.listElements(document).flatMap(({ key }) => dmn.getLogic(document, key)?.parameters ?? []);
    const parameter = random.pickItem(parameters);
    return parameter && edit(document, parameter.key, random);
  };
}

function pickLogicOwnerKey(document: DmnDocument, random: Random): NodeKey | undefined {
  return random.pickItem(dmn.listElements(document).filter(({ key }) => dmn.getLogic(document, key)))?.key;
}

function pickTypeName(document: DmnDocument, random: Random): string | undefined {
  return random.pickItem([undefined, ...dmn.listTypeChoices(document)])?.name;
}

export const LOGIC_EDITS: RandomEdits = {
  createLogic: (document, random) => {
    const elementKey = pickLogicOwnerKey(document, random);
    const kind = random.pickOption(['decisionTable', 'literal']);
    return elementKey === undefined ? undefined : dmn.createLogic(document, { elementKey, kind });
  },
  removeLogic: (document, random) => {
    const elementKey = pickLogicOwnerKey(document, random);
    return elementKey === undefined ? undefined : dmn.removeLogic(document, { elementKey });
  },
  addParameter: (document, random) => {
    const bkm = random.pickItem(dmn.listElements(document).filter(({ kind }) => kind === 'bkm'));
    return bkm && dmn.addParameter(document, { elementKey: bkm.key, name: random.pickText() });
  },
  renameParameter: editParameter((document, parameterKey, random) =>
    dmn.renameParameter(document, { parameterKey, name: random.pickText() }),
  ),
  setParameterType: editParameter((document, parameterKey, random) =>
    dmn.setParameterType(document, { parameterKey, typeName: pickTypeName(document, random) }),
  ),
  deleteParameter: editParameter((document, parameterKey) => dmn.deleteParameter(document, { parameterKey })),
  fixProblem: (document, random) => {
    const problem = random.pickItem(dmn.checkDocument(document).filter(dmn.isFixableProblem));
    return problem && dmn.fixProblem(document, problem);
  },
  setLiteralText: editLiteral((document, literalKey, random) =>
    dmn.setLiteralText(document, { literalKey, text: random.pickText() }),
  ),
  setLiteralType: editLiteral((document, literalKey, random) =>
    dmn.setLiteralType(document, { literalKey, typeName: pickTypeName(document, random) }),
  ),
  setHitPolicy: editTable(({ document, random, tableKey }) =>
    dmn.setHitPolicy(document, {
      tableKey,
      hitPolicy: random.pickOption(dmn.HIT_POLICIES),
      aggregation: random.pickItem(dmn.AGGREGATIONS),
    }),
  ),
  setCellText: editRule(({ document, random, table, tableKey, ruleIndex }) => {
    const column = random.pickItem(dmn.listColumns(table));
    return column && dmn.setCellText(document, { tableKey, ruleIndex, ...column, text: random.pickText() });
  }),
  pasteCells: editRule(({ document, random, table, tableKey, ruleIndex }) => {
    const column = random.pickItem(dmn.listColumns(table));
    const rows = Array.from({ length: 3 }, () => [random.pickText(), random.pickText()]);
    return column && dmn.pasteCells(document, { tableKey, ruleIndex, ...column, rows }).document;
  }),
  clearCells: editRule(({ document, table, tableKey, ruleIndex }) =>
    dmn.clearCells(document, { tableKey, range: { ruleIndex, ruleCount: 1, columns: dmn.listColumns(table) } }),
  ),
  insertRule: editTable(({ document, random, table, tableKey }) =>
    dmn.insertRule(document, { tableKey, ruleIndex: random.pickInteger(0, table.rules.length) }),
  ),
  duplicateRules: editRule((context) => dmn.duplicateRules(context.document, context)),
  deleteRules: editRule((context) => dmn.deleteRules(context.document, context)),
  moveRule: editRule(({ document, random, table, tableKey, ruleIndex }) =>
    dmn.moveRule(document, { tableKey, fromIndex: ruleIndex, toIndex: random.pickInteger(0, table.rules.length - 1) }),
  ),
  insertColumn: editTable(({ document, random, table, tableKey }) => {
    const kind = random.pickOption(['input', 'output', 'annotation']);
    if (kind === 'annotation' && !dmn.hasFeature(document, 'annotationColumns')) return undefined;
    return dmn.insertColumn(document, {
      tableKey,
      kind,
      columnIndex: random.pickInteger(0, dmn.getColumnCount(table, kind)),
    });
  }),
  duplicateColumn: editColumn((context) => dmn.duplicateColumn(context.document, context)),
  deleteColumn: editColumn((context) =>
    dmn.canDeleteColumn(context.table, context.kind) ? dmn.deleteColumn(context.document, context) : undefined,
  ),
  moveColumn: editColumn(({ document, random, table, tableKey, kind, columnIndex }) =>
    dmn.moveColumn(document, {
      tableKey,
      kind,
      fromIndex: columnIndex,
      toIndex: random.pickInteger(0, dmn.getColumnCount(table, kind) - 1),
    }),
  ),
  updateColumn: editColumn(({ document, random, tableKey, kind, columnIndex }) => {
    const [label, name, expressionText, allowedValues] = Array.from({ length: 4 }, () => random.pickText());
    const changes = { label, name, expressionText, allowedValues, typeName: pickTypeName(document, random) };
    return dmn.updateColumn(document, { tableKey, kind, columnIndex, changes });
  }),
};

import {
  getLogic,
  listDecisionTables,
  listElements,
  type DmnDocument,
  type Expression,
  type LocatedDecisionTable,
  type LiteralExpression,
} from '@terrace/dmn';

/** The logic of one decision or BKM. */
export interface TitledLogic {
  /** The element's name, followed by a BKM's parameters. */
  readonly title: string;
  readonly expression: Expression;
}

export interface TitledLiteral extends TitledLogic {
  readonly expression: LiteralExpression;
}

interface PrintContents {
  /** Includes the tables inside boxed expressions. */
  readonly tables: readonly LocatedDecisionTable[];
  readonly literals: readonly TitledLiteral[];
  /** The other boxed expressions, which the pages only name. */
  readonly omittedLogic: readonly TitledLogic[];
}

/** The name of the element, followed by the entries that a nested table lies in. */
export function getTableTitle({ elementName, entryNames }: LocatedDecisionTable, unnamedLabel: string): string {
  return [elementName.trim() || unnamedLabel, ...entryNames].join(' › ');
}

/** Sorts the logic of `document` by how it is printed. Each list is in document order. */
export function listPrintContents(document: DmnDocument, unnamedLabel: string): PrintContents {
  const literals: TitledLiteral[] = [];
  const omittedLogic: TitledLogic[] = [];
  for (const element of listElements(document)) {
    const { expression, parameters = [] } = getLogic(document, element.key) ?? {};
    if (expression === undefined || expression.kind === 'decisionTable') continue;
    const parameterList = parameters.length > 0 ? `(${parameters.map(({ name }) => name).join(', ')})` : '';
    const title = (element.name.trim() || unnamedLabel) + parameterList;
    if (expression.kind === 'literal') {
      literals.push({ title, expression });
    } else {
      omittedLogic.push({ title, expression });
    }
  }
  return { tables: listDecisionTables(document), literals, omittedLogic };
}

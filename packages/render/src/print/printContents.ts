import {
  getLogic,
  listDecisionTables,
  listElements,
  type DmnDocument,
  type Expression,
  type LiteralExpression,
  type LocatedDecisionTable,
  type Variable,
} from '@terrace/dmn';

export interface TitledLogic<Content extends Expression = Expression> {
  /** The element's name, a BKM's parameters, and the entries that a nested table lies in. */
  readonly title: string;
  readonly expression: Content;
}

interface PrintContents {
  /** Includes the tables inside boxed expressions. */
  readonly tables: readonly TitledLogic<LocatedDecisionTable>[];
  readonly literals: readonly TitledLogic<LiteralExpression>[];
  /** The other boxed expressions, which the pages only name. */
  readonly omittedLogic: readonly TitledLogic[];
}

/** Sorts the logic of `document` by how it is printed. Each list is in document order. */
export function listPrintContents(document: DmnDocument, unnamedLabel: string): PrintContents {
  function formatSignature(elementName: string, parameters: readonly Variable[] = []): string {
    const parameterList = parameters.length > 0 ? `(${parameters.map(({ name }) => name).join(', ')})` : '';
    return (elementName.trim() || unnamedLabel) + parameterList;
  }

  const tables = listDecisionTables(document).map((table) => {
    const signature = formatSignature(table.elementName, getLogic(document, table.elementKey)?.parameters);
    return { title: [signature, ...table.entryNames].join(' › '), expression: table };
  });
  const literals: TitledLogic<LiteralExpression>[] = [];
  const omittedLogic: TitledLogic[] = [];
  for (const element of listElements(document)) {
    const { expression, parameters } = getLogic(document, element.key) ?? {};
    if (expression === undefined || expression.kind === 'decisionTable') continue;
    const title = formatSignature(element.name, parameters);
    if (expression.kind === 'literal') {
      literals.push({ title, expression });
    } else {
      omittedLogic.push({ title, expression });
    }
  }
  return { tables, literals, omittedLogic };
}

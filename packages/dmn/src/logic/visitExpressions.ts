import type { NodeKey } from '@terrace/xml';

import type { Expression, RelationExpression } from './types';

/** Where an expression is nested. Both lists start with the outermost level. */
interface ExpressionLocation {
  /** The names of the context entries and bindings around the expression. */
  readonly entryNames: readonly string[];
  /** `entryNames`, and also the numbers of list items and relation rows, and the names of relation columns. */
  readonly pathLabels: readonly string[];
}

const TOP_LOCATION: ExpressionLocation = { entryNames: [], pathLabels: [] };

interface ExpressionPart {
  readonly expression: Expression | undefined;
  readonly variable?: { readonly name: string };
  readonly positionLabels?: readonly string[];
}

function toParts(expressions: readonly (Expression | undefined)[]): ExpressionPart[] {
  return expressions.map((expression) => ({ expression }));
}

function listRelationCells({ rows, columns }: RelationExpression): ExpressionPart[] {
  return rows.flatMap(({ items }, rowIndex) =>
    items.map((expression, columnIndex) => ({
      expression,
      positionLabels: [String(rowIndex + 1), columns[columnIndex]?.name || String(columnIndex + 1)],
    })),
  );
}

function listParts(expression: Expression): readonly ExpressionPart[] {
  switch (expression.kind) {
    case 'context':
      return expression.entries;
    case 'invocation':
      return [{ expression: expression.callee }, ...expression.bindings];
    case 'function':
      return toParts([expression.body]);
    case 'list':
      return expression.items.map((item, index) => ({ expression: item, positionLabels: [String(index + 1)] }));
    case 'relation':
      return listRelationCells(expression);
    case 'conditional':
      return toParts([expression.condition, expression.consequent, expression.alternative]);
    case 'filter':
      return toParts([expression.collection, expression.match]);
    case 'for':
    case 'every':
    case 'some':
      return toParts([expression.collection, expression.body]);
    case 'decisionTable':
    case 'literal':
    case 'unknown':
      return [];
  }
}

/** Visits `expression` and those nested in it in document order. */
export function visitExpressions(
  expression: Expression | undefined,
  visitExpression: (expression: Expression, location: ExpressionLocation) => void,
  location = TOP_LOCATION,
): void {
  if (!expression) return;
  visitExpression(expression, location);
  for (const { expression: nestedExpression, variable, positionLabels = [] } of listParts(expression)) {
    const names = variable ? [variable.name] : [];
    visitExpressions(nestedExpression, visitExpression, {
      entryNames: location.entryNames.concat(names),
      pathLabels: location.pathLabels.concat(names, positionLabels),
    });
  }
}

/** Returns whether `expression`, or one nested in it, has `expressionKey`. */
export function containsExpression(expression: Expression | undefined, expressionKey: NodeKey): boolean {
  if (!expression) return false;
  return (
    expression.key === expressionKey ||
    listParts(expression).some((part) => containsExpression(part.expression, expressionKey))
  );
}

import type { Expression } from './types';

interface ExpressionPart {
  readonly expression: Expression | undefined;
  readonly variable?: { readonly name: string };
}

function toParts(expressions: readonly (Expression | undefined)[]): ExpressionPart[] {
  return expressions.map((expression) => ({ expression }));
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
      return toParts(expression.items);
    case 'relation':
      return toParts(expression.rows);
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

/** Visits `expression` and those nested in it in document order, each with the names of the entries around it. */
export function visitExpressions(
  expression: Expression | undefined,
  visitExpression: (expression: Expression, entryNames: readonly string[]) => void,
  entryNames: readonly string[] = [],
): void {
  if (!expression) return;
  visitExpression(expression, entryNames);
  for (const part of listParts(expression)) {
    visitExpressions(
      part.expression,
      visitExpression,
      part.variable ? [...entryNames, part.variable.name] : entryNames,
    );
  }
}

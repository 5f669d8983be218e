import type { NodeKey } from '@terrace/xml';

export const HIT_POLICIES = ['UNIQUE', 'ANY', 'PRIORITY', 'FIRST', 'RULE ORDER', 'OUTPUT ORDER', 'COLLECT'] as const;
export const AGGREGATIONS = ['SUM', 'MIN', 'MAX', 'COUNT'] as const;

export type HitPolicy = (typeof HIT_POLICIES)[number];
export type Aggregation = (typeof AGGREGATIONS)[number];

export type ColumnKind = 'input' | 'output' | 'annotation';

/** `description` is the rule's own description, where Camunda keeps a note. Its `columnIndex` is 0. */
export type CellKind = ColumnKind | 'description';

export interface ColumnAddress {
  readonly kind: CellKind;
  /** Counts within `kind`. */
  readonly columnIndex: number;
}

export interface CellAddress extends ColumnAddress {
  readonly ruleIndex: number;
}

/** A rectangle of cells: consecutive rules, and columns from `listColumns` in display order. */
export interface CellRange {
  readonly ruleIndex: number;
  readonly ruleCount: number;
  readonly columns: readonly ColumnAddress[];
}

export interface InputColumn {
  readonly key: NodeKey;
  readonly label: string;
  readonly expressionText: string;
  readonly typeRef: string | undefined;
  /** FEEL unary tests such as `"Low","High"`, or `''`. */
  readonly allowedValues: string;
}

export interface OutputColumn {
  readonly key: NodeKey;
  readonly name: string;
  readonly label: string;
  readonly typeRef: string | undefined;
  readonly allowedValues: string;
  readonly defaultValue: string;
}

export interface AnnotationColumn {
  readonly key: NodeKey;
  readonly name: string;
}

export interface RuleEntry {
  readonly key: NodeKey;
  readonly text: string;
}

/** The entries are those in the file, which may be fewer or more than the table's columns. */
export interface Rule {
  readonly key: NodeKey;
  readonly description: string;
  readonly inputEntries: readonly RuleEntry[];
  readonly outputEntries: readonly RuleEntry[];
  readonly annotationEntries: readonly RuleEntry[];
}

interface ExpressionBase {
  readonly key: NodeKey;
  readonly typeRef: string | undefined;
}

/** An edit keeps the identity of every rule, and of the three column lists, that it does not change. */
export interface DecisionTable extends ExpressionBase {
  readonly kind: 'decisionTable';
  /** False for a table inside a boxed expression, and in a read-only document. */
  readonly isEditable: boolean;
  readonly hitPolicy: HitPolicy;
  /** Defined only for `COLLECT`. */
  readonly aggregation: Aggregation | undefined;
  readonly outputLabel: string;
  readonly inputs: readonly InputColumn[];
  readonly outputs: readonly OutputColumn[];
  readonly annotations: readonly AnnotationColumn[];
  readonly hasDescriptionColumn: boolean;
  readonly rules: readonly Rule[];
}

export interface LiteralExpression extends ExpressionBase {
  readonly kind: 'literal';
  readonly isEditable: boolean;
  readonly text: string;
}

/** A parameter, a relation column or the variable of a context entry. */
export interface Variable {
  readonly key: NodeKey;
  readonly name: string;
  readonly typeRef: string | undefined;
}

/** A context entry or an invocation's binding. The entry without a variable is the context's result. */
export interface NamedExpression {
  readonly key: NodeKey;
  readonly variable: Variable | undefined;
  readonly expression: Expression | undefined;
}

export interface ContextExpression extends ExpressionBase {
  readonly kind: 'context';
  readonly entries: readonly NamedExpression[];
}

export interface InvocationExpression extends ExpressionBase {
  readonly kind: 'invocation';
  readonly callee: Expression | undefined;
  readonly bindings: readonly NamedExpression[];
}

export interface FunctionExpression extends ExpressionBase {
  readonly kind: 'function';
  /** `FEEL`, `Java` or `PMML`. */
  readonly functionKind: string;
  readonly parameters: readonly Variable[];
  readonly body: Expression | undefined;
}

export interface ListExpression extends ExpressionBase {
  readonly kind: 'list';
  readonly items: readonly Expression[];
}

export interface RelationExpression extends ExpressionBase {
  readonly kind: 'relation';
  readonly columns: readonly Variable[];
  readonly rows: readonly ListExpression[];
}

export interface ConditionalExpression extends ExpressionBase {
  readonly kind: 'conditional';
  readonly condition: Expression | undefined;
  readonly consequent: Expression | undefined;
  readonly alternative: Expression | undefined;
}

export interface FilterExpression extends ExpressionBase {
  readonly kind: 'filter';
  readonly collection: Expression | undefined;
  readonly match: Expression | undefined;
}

export interface IteratorExpression extends ExpressionBase {
  readonly kind: 'for' | 'every' | 'some';
  readonly variableName: string;
  readonly collection: Expression | undefined;
  /** `return` of a `for`, `satisfies` of the others. */
  readonly body: Expression | undefined;
}

/** An expression of a later version, or a vendor's logic in an extension. */
export interface UnknownExpression extends ExpressionBase {
  readonly kind: 'unknown';
  readonly xml: string;
}

export type Expression =
  | DecisionTable
  | LiteralExpression
  | ContextExpression
  | InvocationExpression
  | FunctionExpression
  | ListExpression
  | RelationExpression
  | ConditionalExpression
  | FilterExpression
  | IteratorExpression
  | UnknownExpression;

/** The logic of a decision, or the body of a BKM. */
export interface Logic {
  readonly expression: Expression | undefined;
  /** Empty for a decision. */
  readonly parameters: readonly Variable[];
}

export interface LocatedDecisionTable extends DecisionTable {
  /** The decision or BKM that contains the table. */
  readonly elementKey: NodeKey;
  readonly elementName: string;
  /** The names of the context entries and bindings around a nested table, outermost first. */
  readonly entryNames: readonly string[];
}

import { parser } from '@bpmn-io/lezer-feel';
import { highlightTree, tagHighlighter, tags, type Tag } from '@lezer/highlight';

import { tokenizeSimpleFeel } from './simpleFeel';

/** Input entries and allowed values are unary tests; all other FEEL text is an expression. */
export type FeelDialect = 'expression' | 'unaryTests';

export type FeelTokenKind = 'plain' | 'string' | 'number' | 'keyword' | 'operator' | 'function' | 'comment';

export interface FeelToken {
  readonly text: string;
  readonly kind: FeelTokenKind;
}

/** Longer text stays plain, because it is parsed again on each keystroke. */
const MAX_HIGHLIGHTED_LENGTH = 5_000;
const MAX_CACHED_TEXT_COUNT = 2_000;

const PARSERS = { expression: parser, unaryTests: parser.configure({ top: 'UnaryTests' }) };

const TOKEN_STYLES: readonly { class: FeelTokenKind; tag: readonly Tag[] }[] = [
  { class: 'string', tag: [tags.string] },
  { class: 'number', tag: [tags.number] },
  { class: 'keyword', tag: [tags.controlKeyword, tags.operatorKeyword, tags.definitionKeyword, tags.bool, tags.null] },
  { class: 'operator', tag: [tags.compareOperator, tags.arithmeticOperator] },
  { class: 'function', tag: [tags.function(tags.variableName)] },
  { class: 'comment', tag: [tags.comment] },
];

const highlighter = tagHighlighter(TOKEN_STYLES);

// Cells repeat their values, and a virtualized row is highlighted each time it scrolls into view.
const tokenCache = new Map<string, readonly FeelToken[]>();

export function parseTokens(text: string, dialect: FeelDialect): FeelToken[] {
  const tokens: FeelToken[] = [];
  let offset = 0;
  function appendToken(end: number, kind: FeelTokenKind): void {
    if (end > offset) tokens.push({ text: text.slice(offset, end), kind });
    offset = end;
  }
  highlightTree(PARSERS[dialect].parse(text), highlighter, (start, end, className) => {
    appendToken(start, 'plain');
    appendToken(end, TOKEN_STYLES.find((style) => style.class === className)?.class ?? 'plain');
  });
  appendToken(text.length, 'plain');
  return tokens;
}

/** Splits `text` for highlighting. The tokens always concatenate to `text`, also if it is not valid FEEL. */
export function tokenizeFeel(text: string, dialect: FeelDialect): readonly FeelToken[] {
  if (text.length > MAX_HIGHLIGHTED_LENGTH) return [{ text, kind: 'plain' }];
  const cacheKey = `${dialect}:${text}`;
  let tokens = tokenCache.get(cacheKey);
  if (!tokens) {
    if (tokenCache.size >= MAX_CACHED_TEXT_COUNT) tokenCache.clear();
    tokens = tokenizeSimpleFeel(text, dialect) ?? parseTokens(text, dialect);
    tokenCache.set(cacheKey, tokens);
  }
  return tokens;
}

/** Splits a list of unary tests at its top-level commas. `not(...)` and `-` list no values. */
export function splitUnaryTests(text: string): string[] {
  const { topNode } = PARSERS.unaryTests.parse(text);
  if (topNode.getChild('not')) return [];
  const tests = topNode.getChild('PositiveUnaryTests')?.getChildren('PositiveUnaryTest') ?? [];
  return tests.map(({ from, to }) => text.slice(from, to).trim()).filter((test) => test !== '');
}

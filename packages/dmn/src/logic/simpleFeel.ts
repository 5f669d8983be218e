import type { FeelDialect, FeelToken, FeelTokenKind } from './feel';

const DIGITS = String.raw`\d+(?:\.\d+)?`;
const NUMBER = `-?${DIGITS}`;
const STRING = String.raw`"[^"\\\n]*"`;
const KEYWORD = 'true|false|null';
const LITERAL = `(?:${NUMBER}|${STRING}|${KEYWORD})`;
const INTERVAL = String.raw`[[(]${NUMBER}\.\.${NUMBER}[\])]`;
const TEST = `(?:(?:[<>]=? ?)?${LITERAL}|${INTERVAL})`;

const SIMPLE_TEXT_PATTERNS: Readonly<Record<FeelDialect, RegExp>> = {
  expression: new RegExp(`^${LITERAL}?$`),
  unaryTests: new RegExp(`^(?:-|${TEST}(?:, ?${TEST})*)?$`),
};

/** Its group makes `split` return the highlighted tokens at the odd indexes. */
const TOKEN_PATTERN = new RegExp(String.raw`(${DIGITS}|${STRING}|${KEYWORD}|[<>]=?|-(?=\d))`);

function getTokenKind(text: string): FeelTokenKind {
  if (text.startsWith('"')) return 'string';
  if (/^[<>-]/.test(text)) return 'operator';
  return Number.isNaN(Number(text)) ? 'keyword' : 'number';
}

/** True for what most cells hold: nothing, a literal or, as unary tests, a list of literals, comparisons and intervals. */
export function isSimpleFeel(text: string, dialect: FeelDialect): boolean {
  return SIMPLE_TEXT_PATTERNS[dialect].test(text);
}

/** Returns the parser's tokens in a fraction of its time, or `undefined` if `text` is not simple. */
export function tokenizeSimpleFeel(text: string, dialect: FeelDialect): FeelToken[] | undefined {
  if (!isSimpleFeel(text, dialect)) return undefined;
  return text
    .split(TOKEN_PATTERN)
    .map((part, index): FeelToken => ({ text: part, kind: index % 2 === 0 ? 'plain' : getTokenKind(part) }))
    .filter((token) => token.text !== '');
}

import { isFullWidth, isZeroWidth } from './measureText';

const ZERO_WIDTH_JOINER = '\u200d';
/** Japanese typography starts no line with these, and ends none with an opening bracket. */
const NO_BREAK_BEFORE = '、。，．・：；？！ー）」』】〕〉》ぁぃぅぇぉっゃゅょァィゥェォッャュョ々,.:;?!)]';
const NO_BREAK_AFTER = '（「『【〔〈《([';

/** Splits `text` into characters as a reader sees them: a surrogate pair, an accent or a joined emoji stays whole. */
export function splitCharacters(text: string): string[] {
  const characters: string[] = [];
  let current = '';
  for (const character of text) {
    const continuesCurrent = isZeroWidth(character.codePointAt(0) ?? 0) || current.endsWith(ZERO_WIDTH_JOINER);
    if (current !== '' && !continuesCurrent) {
      characters.push(current);
      current = '';
    }
    current += character;
  }
  if (current !== '') characters.push(current);
  return characters;
}

function splitBetweenCharacters(text: string, canBreak: (previous: string, next: string) => boolean): string[] {
  const segments: string[] = [];
  let segment = '';
  let previous = '';
  for (const character of splitCharacters(text)) {
    if (segment !== '' && canBreak(previous, character)) {
      segments.push(segment);
      segment = '';
    }
    segment += character;
    previous = character;
  }
  if (segment !== '') segments.push(segment);
  return segments;
}

function isWordBoundary(previous: string, next: string): boolean {
  if (next === ' ') return false;
  if (previous === ' ') return true;
  // A minus sign stays with its number, and a date or a number with separators stays whole.
  if (previous === '-' || previous === '/' || previous === ',') return next < '0' || next > '9';
  const hasFullWidthSide = isFullWidth(previous.codePointAt(0) ?? 0) || isFullWidth(next.codePointAt(0) ?? 0);
  return hasFullWidthSide && !NO_BREAK_BEFORE.includes(next) && !NO_BREAK_AFTER.includes(previous);
}

function isIdentifierBoundary(previous: string, next: string): boolean {
  const startsCapitalizedPart = previous !== previous.toUpperCase() && next !== next.toLowerCase();
  return next !== ' ' && (previous === '_' || previous === '.' || startsCapitalizedPart);
}

/** Splits `text` wherever a line may end. A word keeps the spaces that follow it. */
export function splitWords(text: string): string[] {
  return splitBetweenCharacters(text, isWordBoundary);
}

/** Splits `creditScore`, `credit_score` or `applicant.age` into its parts. */
export function splitIdentifier(word: string): string[] {
  return splitBetweenCharacters(word, isIdentifierBoundary);
}

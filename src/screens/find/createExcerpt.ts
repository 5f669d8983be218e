import type { TextRange } from '@terrace/dmn';

/** About half a line on a phone, so that the match is always on the first line. */
const LEADING_LENGTH = 24;
const TRAILING_LENGTH = 160;

interface Excerpt {
  readonly before: string;
  readonly match: string;
  readonly after: string;
}

function collapseWhiteSpace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Returns the match with a little of the text around it, as one paragraph. */
export function createExcerpt(text: string, { start, end }: TextRange): Excerpt {
  const before = collapseWhiteSpace(text.slice(0, start)).trimStart();
  const after = collapseWhiteSpace(text.slice(end)).trimEnd();
  // A cut drops a partial first word, and half of a surrogate pair.
  const shortBefore = `…${before.slice(-LEADING_LENGTH).replace(/^\S* (?=.)|^[\udc00-\udfff]/, '')}`;
  const shortAfter = `${after.slice(0, TRAILING_LENGTH).replace(/[\ud800-\udbff]$/, '')}…`;
  return {
    before: before.length > LEADING_LENGTH ? shortBefore : before,
    match: collapseWhiteSpace(text.slice(start, end)),
    after: after.length > TRAILING_LENGTH ? shortAfter : after,
  };
}

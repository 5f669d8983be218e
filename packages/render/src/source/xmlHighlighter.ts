import { findPartitionIndex } from '@terrace/layout';

type XmlTokenKind = 'punctuation' | 'tagName' | 'attributeName' | 'attributeValue' | 'comment' | 'text';

export interface XmlToken {
  readonly kind: XmlTokenKind;
  readonly text: string;
}

/** Returns the tokens of the source from `start` up to `end`, cut at those offsets. */
export type XmlHighlighter = (start: number, end: number) => XmlToken[];

interface TokenRange {
  readonly kind: XmlTokenKind;
  readonly start: number;
  readonly end: number;
}

/** Markup that may contain `<`. */
const SECTIONS = [
  { opening: '<!--', closing: '-->', kind: 'comment' },
  { opening: '<![CDATA[', closing: ']]>', kind: 'text' },
  { opening: '<?', closing: '?>', kind: 'comment' },
] as const;

function findSection(source: string, start: number): TokenRange | undefined {
  const section = SECTIONS.find(({ opening }) => source.startsWith(opening, start));
  if (section === undefined) return undefined;
  const closingOffset = source.indexOf(section.closing, start + section.opening.length);
  return { kind: section.kind, start, end: closingOffset < 0 ? source.length : closingOffset + section.closing.length };
}

/** Returns the offset of every tag, comment, CDATA section and processing instruction, after the offset 0. */
function listMarkupOffsets(source: string): number[] {
  const offsets = [0];
  for (let offset = source.indexOf('<'); offset >= 0;) {
    if (offset > 0) offsets.push(offset);
    const marker = source[offset + 1];
    const section = marker === '!' || marker === '?' ? findSection(source, offset) : undefined;
    offset = source.indexOf('<', section?.end ?? offset + 1);
  }
  return offsets;
}

function listTagTokens(source: string, start: number, end: number): TokenRange[] {
  const tokenPattern = /("[^"]*"|'[^']*')|([^\s<>/="']+)|<\/?|\/?>|\s+|[^]/y;
  const tokens: TokenRange[] = [];
  let nameKind: XmlTokenKind = 'tagName';
  tokenPattern.lastIndex = start;
  for (let match = tokenPattern.exec(source); match && match.index < end; match = tokenPattern.exec(source)) {
    const [text, value, name] = match;
    const kind = value ? 'attributeValue' : name ? nameKind : 'punctuation';
    tokens.push({ kind, start: match.index, end: Math.min(end, tokenPattern.lastIndex) });
    if (name) nameKind = 'attributeName';
    if (text.endsWith('>')) break;
  }
  return tokens;
}

/** Returns the tokens of one piece of markup and of the text that follows it. */
function listSegmentTokens(source: string, start: number, end: number): TokenRange[] {
  const section = findSection(source, start);
  const tokens = section ? [section] : source[start] === '<' ? listTagTokens(source, start, end) : [];
  return [...tokens, { kind: 'text', start: tokens.at(-1)?.end ?? start, end }];
}

/** Indexes `source` once, so that any part of it can be highlighted without reading what comes before. */
export function createXmlHighlighter(source: string): XmlHighlighter {
  const offsets = listMarkupOffsets(source);
  // Consecutive rows often lie in one segment, and a segment can be megabytes long.
  let lastSegment: { index: number; tokens: TokenRange[] } | undefined;

  function getSegmentTokens(index: number): TokenRange[] {
    if (lastSegment?.index !== index) {
      const tokens = listSegmentTokens(source, offsets[index] ?? 0, offsets[index + 1] ?? source.length);
      lastSegment = { index, tokens };
    }
    return lastSegment.tokens;
  }

  return (start, end) => {
    const tokens: XmlToken[] = [];
    const firstIndex = findPartitionIndex(offsets, (offset) => offset <= start) - 1;
    for (let index = firstIndex; (offsets[index] ?? end) < end; index++) {
      for (const token of getSegmentTokens(index)) {
        const text = source.slice(Math.max(start, token.start), Math.min(end, token.end));
        if (text !== '') tokens.push({ kind: token.kind, text });
      }
    }
    return tokens;
  };
}

import { measureText, type FontRole } from './measureText';
import { splitCharacters, splitIdentifier, splitWords } from './splitText';

const ELLIPSIS = '…';

interface WrappedText {
  readonly lines: readonly string[];
  /** The finest kind of boundary at which a line had to end. */
  readonly breakLevel: BreakLevel;
}

export const BreakLevel = { word: 0, identifierPart: 1, character: 2 } as const;
export type BreakLevel = (typeof BreakLevel)[keyof typeof BreakLevel];

/** Wraps `text` into lines of at most `maxWidthEm`. Line breaks and spaces stay, except spaces at the end of a line. */
export function wrapText(text: string, font: FontRole, maxWidthEm: number): WrappedText {
  const lines: string[] = [];
  let breakLevel: BreakLevel = BreakLevel.word;
  let line = '';
  let lineWidthEm = 0;

  function endLine(): void {
    lines.push(line.trimEnd());
    line = '';
    lineWidthEm = 0;
  }

  function appendSegment(segment: string, level: BreakLevel): void {
    const visibleWidthEm = measureText(segment.trimEnd(), font);
    if (visibleWidthEm > maxWidthEm && level !== BreakLevel.character) {
      const finerLevel = level === BreakLevel.word ? BreakLevel.identifierPart : BreakLevel.character;
      const parts = level === BreakLevel.word ? splitIdentifier(segment) : splitCharacters(segment);
      if (finerLevel > breakLevel) breakLevel = finerLevel;
      for (const part of parts) appendSegment(part, finerLevel);
      return;
    }
    if (line !== '' && visibleWidthEm > 0 && lineWidthEm + visibleWidthEm > maxWidthEm) endLine();
    line += segment;
    lineWidthEm += segment.endsWith(' ') ? measureText(segment, font) : visibleWidthEm;
  }

  for (const paragraph of text.split(/\r\n|[\r\n]/)) {
    if (measureText(paragraph, font) <= maxWidthEm) {
      line = paragraph;
    } else {
      for (const word of splitWords(paragraph)) appendSegment(word, BreakLevel.word);
    }
    endLine();
  }
  return { lines, breakLevel };
}

/** Ends `line` with an ellipsis, and drops as many characters as that needs to stay within `maxWidthEm`. */
export function appendEllipsis(line: string, font: FontRole, maxWidthEm: number): string {
  let keptText = '';
  let widthEm = measureText(ELLIPSIS, font);
  for (const character of splitCharacters(line)) {
    widthEm += measureText(character, font);
    if (widthEm > maxWidthEm) break;
    keptText += character;
  }
  return keptText.trimEnd() + ELLIPSIS;
}

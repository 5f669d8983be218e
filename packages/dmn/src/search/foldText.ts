import type { TextRange } from './types';

/** Letters that Unicode does not decompose, and the Greek final sigma. */
const LETTER_FOLDS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Removes the differences that a search ignores: case, accents, character width and the kind of whitespace. */
export function foldText(text: string): string {
  if (!/[^ -~]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s/g, ' ')
    .replace(/[ßæœøłđıς]/g, (letter) => LETTER_FOLDS[letter] ?? letter);
}

/** Returns the first occurrence of `foldedQuery` as offsets into `text`, whose length folding can change. */
export function findFoldedRange(text: string, foldedQuery: string): TextRange | undefined {
  const foldedStart = foldText(text).indexOf(foldedQuery);
  if (foldedStart === -1) return undefined;
  const foldedEnd = foldedStart + foldedQuery.length;
  let start = 0;
  let end = 0;
  let foldedOffset = 0;
  for (const character of text) {
    const foldedLength = foldText(character).length;
    // A combining accent folds to nothing, and belongs to the letter before it.
    if (foldedOffset >= foldedEnd && foldedLength > 0) break;
    if (foldedOffset <= foldedStart) start = end;
    foldedOffset += foldedLength;
    end += character.length;
  }
  return { start, end };
}

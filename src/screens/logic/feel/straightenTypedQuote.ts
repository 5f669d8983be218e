const CURLY_QUOTE_PATTERN = /^[“”„«»]$/;

/**
 * Replaces a curly quote with `"` if it is the only text that the change inserted. No prop turns off the smart quotes
 * of iOS. Existing and pasted text stays as it is.
 */
export function straightenTypedQuote(previousText: string, text: string): string {
  let index = 0;
  while (index < text.length && text[index] === previousText[index]) {
    index += 1;
  }
  const suffix = text.slice(index + 1);
  const isTypedQuote = CURLY_QUOTE_PATTERN.test(text.charAt(index)) && previousText.slice(index).endsWith(suffix);
  const isDeletion = previousText.slice(index).endsWith(text.slice(index));
  return isTypedQuote && !isDeletion ? `${text.slice(0, index)}"${suffix}` : text;
}

import { decodeHTML } from 'entities/decode';

const HTML_START_PATTERN = /^\s*<(p|div|span|ul|ol|h[1-6]|table|html)[\s>]/i;
const BLOCK_END_PATTERN = /<(br|\/p|\/div|\/li|\/h[1-6]|\/t[dh])\b[^<>]*>/gi;

/** Returns the readable text of an HTML fragment, which some tools store in a description. Other text is unchanged. */
export function stripHtmlMarkup(text: string): string {
  if (!HTML_START_PATTERN.test(text)) return text;
  return decodeHTML(text.replace(BLOCK_END_PATTERN, ' ').replace(/<\/?[a-z][^<>]*>/gi, ''))
    .replace(/\s+/g, ' ')
    .trim();
}

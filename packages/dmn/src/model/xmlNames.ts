import { qname as isQualifiedName } from 'xml-name-validator';

/** Returns whether `text` is an XML NCName: a name without a colon, as IDs are. */
export function isNcName(text: string): boolean {
  return !text.includes(':') && isQualifiedName(text);
}

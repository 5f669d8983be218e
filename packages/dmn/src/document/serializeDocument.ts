import { serializeXml, serializeXmlToText } from '@terrace/xml';

import type { DmnDocument } from './DmnDocument';

/** Returns the original bytes of an unedited document, else UTF-8. */
export function serializeDocument(document: DmnDocument): Uint8Array {
  return serializeXml(document);
}

/** Returns the text that `serializeDocument` writes. */
export function serializeToText(document: DmnDocument): string {
  return serializeXmlToText(document);
}

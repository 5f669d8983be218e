import { getDiagram, type DmnDocument } from '@terrace/dmn';
import { serializeThumbnail } from '@terrace/render';
import type { FileReference, RecentFile } from '@terrace/services';
import { getDocumentTitle } from './documentTitle';

/** A diagram that cannot be drawn has no thumbnail: the recovery screen must still be able to save its document. */
function createThumbnail(document: DmnDocument): string {
  try {
    return serializeThumbnail(getDiagram(document, 0));
  } catch {
    return '';
  }
}

/** Returns what the Start screen shows of a recent file or a recovery copy. */
export function describeDocument(
  document: DmnDocument,
  file: FileReference | null,
): Pick<RecentFile, 'modelName' | 'thumbnail'> {
  return { modelName: getDocumentTitle(document, file), thumbnail: createThumbnail(document) };
}

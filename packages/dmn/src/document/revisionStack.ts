import { applyElementDelta, createElementDelta, type ElementDelta, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from './DmnDocument';

/** The difference between a revision and the one above it on its stack. Revisions differ only in their root. */
interface RevisionDelta {
  readonly rootDelta: XmlElement | ElementDelta;
}

export type StoredRevision = DmnDocument | RevisionDelta;

/** The newest entries of a stack keep their documents, whose projections can still be cached. */
const WHOLE_REVISION_COUNT = 20;

function isWholeRevision(revision: StoredRevision | undefined): revision is DmnDocument {
  return revision !== undefined && 'root' in revision;
}

/**
 * Adds `entry` to an undo or redo stack, and reduces an older entry to a delta. Otherwise each step would keep its own
 * copy of every list of children on the path of its edit, such as all shapes or all rules. `pinnedDocument` stays whole,
 * for a caller that compares it by identity.
 */
export function pushRevision<Entry extends { readonly document: StoredRevision }>(
  stack: readonly Entry[],
  entry: Entry,
  pinnedDocument: DmnDocument | null,
): Entry[] {
  const entries = stack.concat([entry]);
  const index = stack.length - WHOLE_REVISION_COUNT;
  const oldEntry = entries[index];
  const base = entries[index + 1]?.document;
  if (isWholeRevision(oldEntry?.document) && isWholeRevision(base) && oldEntry.document !== pinnedDocument) {
    entries[index] = { ...oldEntry, document: { rootDelta: createElementDelta(oldEntry.document.root, base.root) } };
  }
  return entries;
}

/** Returns the document of the top entry of a stack. `currentDocument` is the revision that followed it. */
export function restoreRevision(revision: StoredRevision, currentDocument: DmnDocument): DmnDocument {
  if (isWholeRevision(revision)) return revision;
  return { ...currentDocument, root: applyElementDelta(revision.rootDelta, currentDocument.root) };
}

import type { XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';

/** Enough for the current revision and the intermediate ones of an edit. The undo history must not retain more. */
const MAX_CACHED_REVISIONS = 4;

interface CacheEntry<Result> {
  readonly root: XmlElement;
  readonly result: Result;
}

/** The most recently used revision of the same opened document, from which unchanged objects are reused. */
export type PreviousRevision<Result> = CacheEntry<Result> | undefined;

/** Caches `compute` for the most recently used revisions of each opened document. */
export function memoizeByRevision<Result>(
  compute: (document: DmnDocument, previous: PreviousRevision<Result>) => Result,
): (document: DmnDocument) => Result {
  const entriesByInitialRoot = new WeakMap<XmlElement, readonly CacheEntry<Result>[]>();
  return (document) => {
    const { root, initialRoot } = document;
    const entries = entriesByInitialRoot.get(initialRoot) ?? [];
    const latestEntry = entries[0];
    if (latestEntry?.root === root) return latestEntry.result;
    const entry = entries.find((other) => other.root === root) ?? { root, result: compute(document, latestEntry) };
    const otherEntries = entries.filter((other) => other !== entry);
    entriesByInitialRoot.set(initialRoot, [entry, ...otherEntries].slice(0, MAX_CACHED_REVISIONS));
    return entry.result;
  };
}

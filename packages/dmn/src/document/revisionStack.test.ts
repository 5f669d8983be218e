import fc from 'fast-check';

import { applyEditSequence } from '../../../../test/edits/editSequence';
import { parseServiceModel } from '../../../../test/fixtures/diagramModels';
import { serializeToText, type DmnDocument } from '..';
import { pushRevision, restoreRevision, type StoredRevision } from './revisionStack';

const ATTEMPT_COUNT = 150;

type Stack = readonly { readonly document: StoredRevision }[];

function createRevisions(seed: number): DmnDocument[] {
  const document = parseServiceModel();
  return [document, ...applyEditSequence(document, seed, ATTEMPT_COUNT).map((step) => step.document)];
}

/** Returns the stack of all revisions but the last, which is the current one. */
function createStack(revisions: readonly DmnDocument[], pinnedDocument: DmnDocument | null = null): Stack {
  return revisions
    .slice(0, -1)
    .reduce<Stack>((stack, document) => pushRevision(stack, { document }, pinnedDocument), []);
}

/** Undoes every step, and returns the revisions from the oldest to the current one. */
function restoreAll(revisions: readonly DmnDocument[], pinnedDocument?: DmnDocument): DmnDocument[] {
  return createStack(revisions, pinnedDocument).reduceRight(
    (restored, { document }) => [restoreRevision(document, restored[0]), ...restored],
    revisions.slice(-1),
  );
}

it('restores the text of every revision', () => {
  const property = fc.property(fc.nat(), (seed) => {
    const revisions = createRevisions(seed);

    expect(restoreAll(revisions).map(serializeToText)).toEqual(revisions.map(serializeToText));
  });
  fc.assert(property, { seed: 2027, numRuns: 10 });
});

it('keeps only the 20 newest revisions whole', () => {
  const revisions = createRevisions(1);

  const wholeEntries = createStack(revisions).filter(({ document }, index) => document === revisions[index]);

  expect(wholeEntries.map(({ document }) => document)).toEqual(revisions.slice(-21, -1));
});

it('restores the pinned document as the same object', () => {
  const revisions = createRevisions(1);

  expect(restoreAll(revisions, revisions[3])[3]).toBe(revisions[3]);
});

it('restores the opened root, so that saving writes the original bytes', () => {
  const revisions = createRevisions(1);

  expect(restoreAll(revisions)[0].root).toBe(revisions[0].root);
});

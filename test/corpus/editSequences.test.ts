import { parseDocument, serializeDocument, type DmnDocument } from '@terrace/dmn';

import { listDanglingReferences } from '../edits/danglingReferences';
import { describeDocument } from '../edits/describeDocument';
import { applyEditSequence, RANDOM_EDITS } from '../edits/editSequence';
import { listCorpusModels } from './corpusFiles';
import { listViolations } from './schemaValidation';

const SEEDS_PER_FILE = 2;
const ATTEMPT_COUNT = 30;
/** Every revision is checked for references; every fifth one, and the last, also by reopening and by its schema. */
const CHECKPOINT_INTERVAL = 5;

const sequences = listCorpusModels()
  .filter(({ document }) => !document.isReadOnly)
  .flatMap((model, modelIndex) =>
    Array.from({ length: SEEDS_PER_FILE }, (_, seedIndex) => {
      const seed = modelIndex * SEEDS_PER_FILE + seedIndex;
      const steps = applyEditSequence(model.document, seed, ATTEMPT_COUNT);
      const checkpoints = steps.filter((_step, index) => (steps.length - 1 - index) % CHECKPOINT_INTERVAL === 0);
      return { ...model, seed, steps, checkpoints };
    }),
  );

const violationsByDocument = listViolations(
  sequences.flatMap(({ document, checkpoints }) => [document, ...checkpoints.map((step) => step.document)]),
);

function listNewViolations(original: DmnDocument, edited: DmnDocument): string[] {
  const originalViolations = violationsByDocument.get(original) ?? [];
  return (violationsByDocument.get(edited) ?? []).filter((violation) => !originalViolations.includes(violation));
}

it('applies every operation', () => {
  const appliedNames = new Set(sequences.flatMap(({ steps }) => steps.map(({ editName }) => editName)));

  expect(Array.from(appliedNames).sort()).toEqual(Object.keys(RANDOM_EDITS).sort());
});

describe.each(sequences)('$name with seed $seed', ({ document, bytes, steps, checkpoints }) => {
  it('gains no schema violation', () => {
    expect(checkpoints.flatMap((step) => listNewViolations(document, step.document))).toEqual([]);
  });

  it('gains no dangling reference', () => {
    const originalReferences = listDanglingReferences(document);

    const newReferences = steps.flatMap(({ editName, document: editedDocument }) =>
      listDanglingReferences(editedDocument)
        .filter((id) => !originalReferences.includes(id))
        .map((id) => `${editName}: ${id}`),
    );

    expect(newReferences).toEqual([]);
  });

  it('reopens as the same model', () => {
    const reopenedDocuments = checkpoints.map((step) => parseDocument(serializeDocument(step.document)));

    expect(reopenedDocuments.map(describeDocument)).toEqual(checkpoints.map((step) => describeDocument(step.document)));
  });

  it('saves the original bytes when every edit is undone', () => {
    expect(Buffer.from(serializeDocument(document)).equals(bytes)).toBe(true);
  });
});

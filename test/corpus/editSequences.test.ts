import { getDiagram, parseDocument, serializeDocument, serializeToText, type DmnDocument } from '@terrace/dmn';

import { listDanglingReferences } from '../edits/danglingReferences';
import { describeDocument } from '../edits/describeDocument';
import { applyEditSequence, RANDOM_EDITS } from '../edits/editSequence';
import { decodeCorpusFile, listCorpusModels } from './corpusFiles';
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

/** A shape is stored even if the file gives its element an ID that no `dmnElementRef` can validly name. */
function isCausedByInvalidId(violation: string, original: DmnDocument): boolean {
  const id = /attribute 'dmnElementRef': '(?:included\d*:)?([^']+)'/.exec(violation)?.[1];
  return id !== undefined && serializeToText(original).includes(`${id}"`);
}

function listNewViolations(original: DmnDocument, edited: DmnDocument): string[] {
  const originalViolations = violationsByDocument.get(original) ?? [];
  return (violationsByDocument.get(edited) ?? []).filter(
    (violation) => !originalViolations.includes(violation) && !isCausedByInvalidId(violation, original),
  );
}

/** xmllint skips everything after a misplaced element, so an edit of such a file reveals violations that it had. */
const fullyValidatedSequences = sequences.filter(({ document }) =>
  violationsByDocument.get(document)?.every((violation) => !violation.includes('This element is not expected')),
);

it('applies every operation', () => {
  const appliedNames = new Set(sequences.flatMap(({ steps }) => steps.map(({ editName }) => editName)));

  expect(Array.from(appliedNames).sort()).toEqual(Object.keys(RANDOM_EDITS).sort());
});

it.each(fullyValidatedSequences)('$name with seed $seed gains no schema violation', ({ document, checkpoints }) => {
  expect(checkpoints.flatMap((step) => listNewViolations(document, step.document))).toEqual([]);
});

describe.each(sequences)('$name with seed $seed', ({ document, bytes, steps, checkpoints }) => {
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

  it('leaves no layout unstored after a geometry edit', () => {
    const layoutSteps = steps.filter(({ editName }) => editName === 'applyAutoLayout');

    expect(layoutSteps.filter((step) => getDiagram(step.document, 0).isGenerated)).toEqual([]);
  });

  // Undo restores the first revision, whose nodes the later ones share. The text shows that no edit has mutated them.
  it('saves the original bytes when every edit is undone', () => {
    expect(serializeToText(document) === decodeCorpusFile(bytes)).toBe(true);
    expect(Buffer.from(serializeDocument(document)).equals(bytes)).toBe(true);
  });
});

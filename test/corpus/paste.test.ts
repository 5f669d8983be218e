import { copyShapes, getDiagram, listElements, PasteError, pasteShapes, type DmnDocument } from '@terrace/dmn';

import { listDanglingReferences } from '../edits/danglingReferences';
import { parseModel } from '../fixtures/diagramModels';
import { listCorpusModels } from './corpusFiles';
import { listViolations } from './schemaValidation';

const TARGET_VERSIONS = ['1.1', '1.2', '1.3', '1.4', '1.5'] as const;

const models = listCorpusModels().filter(({ document }) => listElements(document).length > 0);
const originalViolations = listViolations(models.map(({ document }) => document));

/** Returns undefined if the target's version lacks something that `text` holds. */
function pasteIfSupported(target: DmnDocument, text: string): DmnDocument | undefined {
  try {
    return pasteShapes(target, { diagramIndex: 0, text }).document;
  } catch (error) {
    if (error instanceof PasteError && error.reason === 'unsupportedByVersion') return undefined;
    throw error;
  }
}

const cases = models
  .filter(({ document }) => originalViolations.get(document)?.length === 0)
  .map(({ name, document }) => {
    const shapeKeys = getDiagram(document, 0).shapes.map(({ key }) => key);
    const text = copyShapes(document, { diagramIndex: 0, shapeKeys });
    return {
      name,
      results: TARGET_VERSIONS.flatMap((version) => pasteIfSupported(parseModel('', { version }), text) ?? []),
    };
  });

const violations = listViolations(cases.flatMap(({ results }) => results));

it.each(cases)('$name pastes as a valid model into every version that has its features', ({ results }) => {
  expect(results.at(-1)?.version).toBe('1.5');
  expect(results.flatMap((result) => violations.get(result))).toEqual([]);
  expect(results.flatMap(listDanglingReferences)).toEqual([]);
});

import {
  listDiagrams,
  listElements,
  parseDocument,
  renameElement,
  serializeDocument,
  serializeToText,
} from '@terrace/dmn';

import { decodeCorpusFile, listCorpusModels } from './corpusFiles';

const NEW_NAME = 'Renamed in the corpus test';

const models = listCorpusModels();

/** Splits at tags rather than at line breaks, which is stricter, and independent of line breaks inside a name. */
function listTags(text: string): string[] {
  return text.replace(/^<\?xml[^>]*\?>/, '').split('<');
}

it('finds models in the corpus', () => {
  expect(models.length).toBeGreaterThan(0);
});

it.each(models)('$name opens and saves byte-identical', ({ document, bytes }) => {
  expect(listDiagrams(document).length).toBeGreaterThan(0);
  expect(Buffer.from(serializeDocument(document)).equals(bytes)).toBe(true);
});

// An unedited document saves a copy of its bytes, so only this test shows that the tree holds all of them.
it.each(models)('$name serializes from its tree to its own text', ({ document, bytes }) => {
  expect(serializeToText(document) === decodeCorpusFile(bytes)).toBe(true);
});

const renameCases = models.flatMap((model) => {
  const element = listElements(model.document).find(({ kind }) => kind !== 'textAnnotation');
  return element && !model.document.isReadOnly ? { ...model, element } : [];
});

it.each(renameCases)('$name changes only the name attributes on a rename', ({ document, element }) => {
  const renamedDocument = renameElement(document, { elementKey: element.key, name: NEW_NAME });

  const originalTags = listTags(serializeToText(document));
  const renamedTags = listTags(serializeToText(renamedDocument));
  const changedIndexes = renamedTags.flatMap((tag, index) => (tag === originalTags[index] ? [] : index));
  const removeName = (tag = ''): string => tag.replace(/\sname\s*=\s*("[^"]*"|'[^']*')/, '');
  expect(renamedTags).toHaveLength(originalTags.length);
  expect([1, 2]).toContain(changedIndexes.length);
  expect(changedIndexes.map((index) => removeName(renamedTags[index]))).toEqual(
    changedIndexes.map((index) => removeName(originalTags[index])),
  );
  expect(listElements(parseDocument(serializeDocument(renamedDocument))).map(({ name }) => name)).toContain(NEW_NAME);
});

import { listDecisionTables, type DmnDocument } from '@terrace/dmn';
import { renderHtml } from '../fixtures/printOptions';
import { listCorpusModels } from './corpusFiles';

const MODELS = listCorpusModels();

function countVisibleCharacters(texts: readonly string[]): number {
  return texts.join('').replace(/\s/g, '').length;
}

/** Includes the entries that have no column, which are printed too. */
function listCellTexts(document: DmnDocument): string[] {
  return listDecisionTables(document).flatMap((table) =>
    table.rules.flatMap(({ inputEntries, outputEntries, annotationEntries, description }) => [
      ...[...inputEntries, ...outputEntries, ...annotationEntries].map(({ text }) => text),
      description,
    ]),
  );
}

/** Returns the cells of `html`, with each character reference replaced by one character. */
function listPrintedCellTexts(html: string): string[] {
  return Array.from(html.matchAll(/<td[^>]*>([^<]*)</g), ([, text]) => text.replace(/&\w+;/g, '&'));
}

it('draws every diagram with finite coordinates', () => {
  const invalidModels = MODELS.filter(({ document }) => /="[^"<>]*(NaN|Infinity|undefined)/.test(renderHtml(document)));

  expect(invalidModels.map(({ name }) => name)).toEqual([]);
});

it('prints all the text of every cell', () => {
  const incompleteModels = MODELS.filter(
    ({ document }) =>
      countVisibleCharacters(listPrintedCellTexts(renderHtml(document))) !==
      countVisibleCharacters(listCellTexts(document)),
  );

  expect(incompleteModels.map(({ name }) => name)).toEqual([]);
});

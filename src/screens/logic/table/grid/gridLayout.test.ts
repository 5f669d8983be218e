import { createTableDocument, getFirstTable } from '../../../../../test/fixtures/logicDocuments';
import { layOutColumns } from './columnLayout';
import { createLineCounter } from './rowLayout';

function layOutOutputs(texts: readonly string[], availableWidth: number) {
  const rules = texts.map((text) => [[], [text, '1']] as const);
  const table = getFirstTable(createTableDocument({ columns: '<output name="A"/><output name="B"/>', rules }).document);
  const columns = layOutColumns(table, { fontScale: 1, availableWidth, userWidths: {} });
  return {
    widths: columns.map(({ width }) => width),
    lineCounts: table.rules.map(createLineCounter(columns, 1).countLines),
  };
}

it('fits a column to its widest cell', () => {
  expect(layOutOutputs(['1', 'x'.repeat(20)], 250)).toEqual({ widths: [184, 100], lineCounts: [1, 1] });
});

it('shares spare width between the columns', () => {
  expect(layOutOutputs(['1'], 601).widths).toEqual([300, 301]);
});

it('wraps a cell that is wider than most of the viewport', () => {
  expect(layOutOutputs(['x'.repeat(50)], 250)).toEqual({ widths: [200, 100], lineCounts: [3] });
});

it('gives each line of a multi-line cell its height, up to 12', () => {
  expect(layOutOutputs(['a\nb\nc', 'a\n'.repeat(50)], 250).lineCounts).toEqual([3, 12]);
});

it('fits to the first 100 rules only, and wraps a wider cell after them', () => {
  const { widths, lineCounts } = layOutOutputs([...Array<string>(100).fill('1'), 'x'.repeat(12)], 200);

  expect([widths, lineCounts[100]]).toEqual([[100, 100], 2]);
});

it('wraps a rule of one line when its column becomes narrower', () => {
  const rules = [[[], ['x'.repeat(20)]]] as const;
  const table = getFirstTable(createTableDocument({ columns: '<output name="A"/>', rules }).document);
  const layOutAt = (availableWidth: number) => layOutColumns(table, { fontScale: 1, availableWidth, userWidths: {} });
  const wideCounter = createLineCounter(layOutAt(400), 1);
  const wideLineCounts = table.rules.map(wideCounter.countLines);

  const narrowCounter = createLineCounter(layOutAt(150), 1, wideCounter);

  expect([wideLineCounts, table.rules.map(narrowCounter.countLines)]).toEqual([[1], [2]]);
});

import { createTableDocument, getFirstTable } from '../../../../test/fixtures/logicDocuments';
import { listCellSuggestions } from './suggestions';

it('suggests the allowed values, then the other used values by frequency', () => {
  const { document } = createTableDocument({
    rules: ['"C"', '"D"', '-', '"D"', '"B"', ''].map((plan) => [['1', plan], ['1']]),
  });

  expect(listCellSuggestions(getFirstTable(document), { kind: 'input', columnIndex: 1 })).toEqual([
    '"A"',
    '"B"',
    '"D"',
    '"C"',
  ]);
});

it('suggests an allowed string with commas as one value', () => {
  const { document } = createTableDocument({
    columns: '<output><outputValues><text>"a, b, c"</text></outputValues></output>',
    rules: [],
  });

  expect(listCellSuggestions(getFirstTable(document), { kind: 'output', columnIndex: 0 })).toEqual(['"a, b, c"']);
});

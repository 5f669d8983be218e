import { createTableDocument, getFirstTable, parseModelBody } from '../../../../test/fixtures/logicDocuments';
import { listCellSuggestions, listModelValues } from './suggestions';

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

it.each([
  ['a boolean', 'typeRef="feel:boolean"', 'Employed', ['true', 'false']],
  ['an item definition', 'typeRef="tPlan"', 'Plan', ['"A"', '"B"']],
  ['the result of a decision', '', 'Risk', ['"High"']],
  ['a named output', '', 'level', ['"High"']],
  ['a qualified output', '', 'Risk.level', ['"High"']],
  ['an unknown name', 'typeRef="string"', 'Age', []],
])('lists the values of an input that is %s', (_name, attributes, expressionText, expectedValues) => {
  const formatRule = (text: string) => `<rule><outputEntry><text>${text}</text></outputEntry></rule>`;
  const document = parseModelBody(`
    <itemDefinition name="tPlan"><allowedValues><text>"A","B"</text></allowedValues></itemDefinition>
    <decision name="Fee"><decisionTable>
      <input><inputExpression ${attributes}><text>${expressionText}</text></inputExpression></input><output/>
    </decisionTable></decision>
    <decision name="Risk"><decisionTable>
      <output name="level"/>${formatRule('"High"')}${formatRule('fallback')}
    </decisionTable></decision>`);

  expect(listModelValues(document, getFirstTable(document), { kind: 'input', columnIndex: 0 })).toEqual(expectedValues);
});

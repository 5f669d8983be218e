import { createTableDocument, parseModelBody } from '../../../../test/fixtures/logicDocuments';
import type { DmnDocument } from '../document';
import { searchDocument } from './searchDocument';

const listMatches = (document: DmnDocument, query: string) =>
  searchDocument(document, query).groups.flatMap(({ matches }) => matches);

it.each([
  ['Crédit Score', 'CREDIT', 'Crédit'],
  ['Credit', 'crédit', 'Credit'],
  ['Un cafe\u0301 noir', 'cafe', 'cafe\u0301'],
  ['Größe der Straße', 'strasse', 'Straße'],
  ['😀 Київ', 'КИЇВ', 'Київ'],
  ['信用ｽｺｱ判定', 'スコア', 'ｽｺｱ'],
  ['Two&#10;lines', 'two lines', 'Two\nlines'],
  ['a.*b', ' .* ', '.*'],
])('in the name %j, finds %j as %j', (name, query, expectedText) => {
  const matches = listMatches(parseModelBody(`<inputData name="${name}"/>`), query);

  expect(matches.map(({ text, range }) => text.slice(range.start, range.end))).toEqual([expectedText]);
});

it.each([
  ['id', '<inputData id="needle"/>'],
  ['description', '<inputData><description>needle</description></inputData>'],
  ['question', '<decision><question>needle</question></decision>'],
  ['name', '<textAnnotation><text>needle</text></textAnnotation>'],
  ['expression', '<decision><list><literalExpression><text>needle</text></literalExpression></list></decision>'],
  ['expression', '<decision><context><contextEntry><variable name="needle"/></contextEntry></context></decision>'],
  [
    'cell',
    '<decision><list><decisionTable><rule><description>needle</description></rule></decisionTable></list></decision>',
  ],
])('finds the %s in %s', (field, body) => {
  expect(listMatches(parseModelBody(body), 'needle')).toMatchObject([{ field }]);
});

describe('in a table', () => {
  const { document, tableKey } = createTableDocument();

  it('locates a cell', () => {
    expect(listMatches(document, 'high')).toEqual([
      {
        field: 'cell',
        text: '"High"',
        range: { start: 1, end: 5 },
        tableKey,
        cell: { ruleIndex: 1, kind: 'output', columnIndex: 0 },
      },
    ]);
  });

  it('lists a column once when its label and its expression match', () => {
    expect(listMatches(document, 'plan')).toMatchObject([
      { field: 'columnHeader', text: 'Plan', column: { kind: 'input', columnIndex: 1 } },
    ]);
  });

  it('does not match across cells', () => {
    expect(listMatches(document, '18 "A"')).toEqual([]);
  });
});

it('lists the elements whose name matches first', () => {
  const document = parseModelBody(
    '<inputData name="Age"><description>risk</description></inputData><decision name="Risk"/>',
  );

  expect(searchDocument(document, 'risk').groups.map(({ element }) => element.name)).toEqual(['Risk', 'Age']);
});

it('finds nothing for a blank query', () => {
  expect(searchDocument(createTableDocument().document, ' ')).toEqual({
    groups: [],
    matchCount: 0,
    isTruncated: false,
  });
});

it.each([
  [500, false],
  [501, true],
])('lists 500 of %i matches', (ruleCount, isTruncated) => {
  const { document } = createTableDocument({ rules: Array.from({ length: ruleCount }, () => [[], ['needle']]) });

  expect(searchDocument(document, 'needle')).toMatchObject({ matchCount: 500, isTruncated });
});

it.each([
  ['span', []],
  ['credit risk', [{ field: 'description', text: 'Credit risk' }]],
])('searches only the readable text of an HTML description for %j', (query, expectedMatches) => {
  const description = '<![CDATA[<p><span>Credit&nbsp;</span>risk</p>]]>';
  const document = parseModelBody(`<inputData><description>${description}</description></inputData>`);

  expect(listMatches(document, query)).toMatchObject(expectedMatches);
});

it('locates a relation cell by its entry, row and column', () => {
  const formatRow = (text: string) => `<row><literalExpression><text>${text}</text></literalExpression></row>`;
  const relation = `<relation><column name="Fee"/>${formatRow('10')}${formatRow('needle')}</relation>`;
  const document = parseModelBody(
    `<decision><context><contextEntry><variable name="Rates"/>${relation}</contextEntry></context></decision>`,
  );

  expect(listMatches(document, 'needle')).toMatchObject([{ pathLabels: ['Rates', '2', 'Fee'] }]);
});

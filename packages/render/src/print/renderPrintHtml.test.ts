import { parseDocumentText } from '@terrace/dmn';
import { decodeHTML } from 'entities';
import fc from 'fast-check';
import { PRINT_OPTIONS, renderHtml } from '../../../../test/fixtures/printOptions';
import {
  createDecisionXml,
  createDiagramsXml,
  createLiteralXml,
  createModelXml,
  createShapeXml,
  createTableXml,
  THREE_TABLES_MODEL_XML,
} from '../../../../test/fixtures/reviewModels';
import { renderPrintHtml } from './renderPrintHtml';

function printModel(modelXml: string, options = PRINT_OPTIONS): string {
  return renderHtml(parseDocumentText(modelXml), options);
}

function createTableModelXml(inputLabels: string[], rules: string[][]): string {
  return createModelXml(createDecisionXml('A', 'Risk', createTableXml(inputLabels, rules)));
}

function createNumberedModelXml(inputCount: number, ruleCount: number): string {
  const labels = Array.from({ length: inputCount }, (_, index) => `Input ${index + 1}`);
  const rules = Array.from({ length: ruleCount }, (_, ruleIndex) =>
    [...labels, 'Result'].map((_, columnIndex) => `"rule ${ruleIndex} column ${columnIndex}"`),
  );
  return createTableModelXml(labels, rules);
}

function listTexts(html: string, openingTag: string): string[] {
  return Array.from(html.matchAll(new RegExp(`${openingTag}([^<]*)<`, 'g')), ([, text]) => decodeHTML(text));
}

const listPages = (html: string): string[] => html.split('<div class="page">').slice(1);
const listCaptions = (html: string): string[] => listTexts(html, '</h2><p class="caption">');

describe('renderPrintHtml', () => {
  it('puts the title and the diagram on the first page, and every table after it', () => {
    const pages = listPages(printModel(THREE_TABLES_MODEL_XML));

    expect(pages.map((page) => listTexts(page, '<h[12]>'))).toEqual([
      ['Loans', 'Diagram'],
      ['Risk category', 'Fee rules', 'Offer › Rate', 'Not printed', 'Sign-off'],
    ]);
  });

  it('gives each diagram a page, as vector graphics', () => {
    const shape = createShapeXml('A', [0, 0, 160, 80]);
    const modelXml = createModelXml(createDecisionXml('A', 'Risk') + createDiagramsXml({ One: shape, Two: shape }));

    expect(listPages(printModel(modelXml)).map((page) => [listTexts(page, '<h2>')[0], page.includes('<svg')])).toEqual([
      ['One', true],
      ['Two', true],
    ]);
  });

  it('prints the entry of a rule that has no column', () => {
    const html = printModel(createTableModelXml(['Age'], [['1', '2', '3']]));

    expect(listTexts(html, '<th class="\\w+"><div>')).toEqual(['Age', 'No column', 'Result']);
    expect(listTexts(html, '<td>')).toEqual(['1', '2', '3']);
  });

  it('prints an empty model on one page', () => {
    const html = printModel(createModelXml(''));

    expect(listCaptions(html)).toEqual(['Empty']);
    expect(listTexts(html, '</span><span>')).toEqual(['page 1/1']);
  });

  it('prints the header of a table without inputs or rules', () => {
    const html = printModel(createTableModelXml([], []));

    expect([listCaptions(html), listTexts(html, '<div>')]).toEqual([['UNIQUE · 0 rules'], ['Result']]);
  });

  it('shows the expression, type, allowed values and default in a header', () => {
    const table = `<decisionTable hitPolicy="COLLECT" aggregation="SUM">
      <input label="Age"><inputExpression typeRef="number"><text>Applicant.age</text></inputExpression>
        <inputValues><text>[0..120]</text></inputValues></input>
      <output><defaultOutputEntry><text>0</text></defaultOutputEntry></output></decisionTable>`;

    const html = printModel(createModelXml(createDecisionXml('A', 'Points', table)));

    expect(listTexts(html.slice(html.indexOf('<thead>'), html.indexOf('</thead>')), '<(?:span|div[^>]*)>')).toEqual([
      'C+',
      'Age',
      'Applicant.age\nnumber\n[0..120]',
      'Points',
      'default 0',
    ]);
  });

  it('repeats the title and the header on each page of a long table', () => {
    const tablePages = listPages(printModel(createNumberedModelXml(1, 60))).slice(1);

    expect(
      tablePages.map((page) => [listTexts(page, '<h2>')[0], ...listCaptions(page), ...listTexts(page, '<div>')]),
    ).toEqual([
      ['Risk', 'UNIQUE · rules 1-24/60', 'Input 1', 'Result'],
      ['Risk', 'UNIQUE · rules 25-48/60', 'Input 1', 'Result'],
      ['Risk', 'UNIQUE · rules 49-60/60', 'Input 1', 'Result'],
    ]);
  });

  it('continues a wide table in bands of columns, each with the rule numbers', () => {
    const html = printModel(createNumberedModelXml(11, 2));

    expect(listCaptions(html)).toEqual(['UNIQUE · 2 rules · columns 1-6/12', 'UNIQUE · 2 rules · columns 7-12/12']);
    expect(listTexts(html, '<tr><th>')).toEqual(['1', '2', '1', '2']);
  });

  it('moves a tall rule to the next page whole', () => {
    const tallRule = ['-', 'line\n'.repeat(25)];

    const html = printModel(createTableModelXml(['Age'], [tallRule, tallRule]));

    expect(listCaptions(html)).toEqual(['UNIQUE · rules 1-1/2', 'UNIQUE · rules 2-2/2']);
  });

  it('continues a rule that is taller than a page', () => {
    const html = printModel(createTableModelXml(['Age'], [['-', 'line\n'.repeat(50)]]));

    expect(listTexts(html, '<tr><th>')).toEqual(['1', '…']);
    expect(html.match(/\bline\b(?!-)/g)).toHaveLength(50);
  });

  it('keeps the spaces inside a cell', () => {
    expect(listTexts(printModel(createTableModelXml([], [['"a  b"']])), '<td>')).toEqual(['"a  b"']);
  });

  it('writes markup in names, headers and cells as text', () => {
    const markup = `</td><script>"a" & 'b'`;
    const diagram = createDiagramsXml({ [markup]: createShapeXml('A', [0, 0, 400, 80]) });
    const modelXml = createModelXml(
      createDecisionXml('A', markup, createTableXml([markup], [[markup, '1']])) + diagram,
    );

    const html = printModel(modelXml, { ...PRINT_OPTIONS, labels: { ...PRINT_OPTIONS.labels, title: markup } });

    expect(html).not.toContain('<script');
    expect(listTexts(html, '<(?:title|h1|h2|text[^>]*|div|td)>').filter((text) => text === markup)).toHaveLength(7);
  });

  it('prints every character of every cell exactly once', () => {
    const cellArbitrary = fc.string({ unit: fc.constantFrom(...'abc <&"\n審😀'), maxLength: 120, size: 'max' });
    const rulesArbitrary = fc
      .integer({ min: 1, max: 20 })
      .chain((length) => fc.array(fc.array(cellArbitrary, { minLength: length, maxLength: length }), { minLength: 1 }));
    const sortCharacters = (texts: string[]): string => [...texts.join('').replace(/\s/g, '')].sort().join('');
    fc.assert(
      fc.property(rulesArbitrary, (rules) => {
        const html = printModel(
          createTableModelXml(
            rules[0].slice(1).map(() => 'Input'),
            rules,
          ),
        );

        expect(sortCharacters(listTexts(html, '<td>'))).toBe(sortCharacters(rules.flat()));
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('reports rising progress below 1 while it works through a long table', () => {
    const progress = [...renderPrintHtml(parseDocumentText(createNumberedModelXml(1, 200)), PRINT_OPTIONS)];

    expect(progress).toEqual([...progress].sort((first, second) => first - second));
    expect(progress.at(-1)).toBeCloseTo(0.955, 3);
  });
});

describe('the printed logic', () => {
  const listBoxTexts = (html: string): string[] => listTexts(html, '<div class="box [^>]*>');
  const printLiteral = (text: string): string =>
    printModel(createModelXml(createDecisionXml('A', 'Fee', createLiteralXml(text))));

  it('has the literal expressions after the tables', () => {
    const literalXml = createDecisionXml('A', 'Fee', createLiteralXml('1'));
    const tableXml = createDecisionXml('B', 'Risk', createTableXml(['Age'], []));

    const html = printModel(createModelXml(literalXml + tableXml));

    expect(listTexts(html, '<h2>')).toEqual(['Diagram', 'Risk', 'Fee', 'Sign-off']);
  });

  it('keeps the markup, line breaks and indentation of an expression as text', () => {
    expect(listBoxTexts(printLiteral('if a < b\n  then "</div><b>"'))).toEqual(['if a < b\n  then "</div><b>"']);
  });

  it('wraps an expression that is wider than the page', () => {
    const [text] = listBoxTexts(printLiteral('x'.repeat(200)));

    expect(text.split('\n').map((line) => line.length)).toEqual([137, 63]);
  });

  it('continues an expression that is taller than a page', () => {
    const text = Array.from({ length: 50 }, (_, index) => `line ${index}`).join('\n');

    const html = printLiteral(text);

    expect(listCaptions(html)).toEqual(['literal · part 1/2', 'literal · part 2/2']);
    expect(listBoxTexts(html).join('\n')).toBe(text);
  });

  it.each([
    ['an expression', createLiteralXml('1')],
    ['a table', createTableXml(['Age'], [])],
  ])('has the parameters of a knowledge model in the title of %s', (_kind, bodyXml) => {
    const logicXml = `<formalParameter name="amount"/><formalParameter name="rate"/>${bodyXml}`;
    const elementXml = `<businessKnowledgeModel name="Fee"><encapsulatedLogic>${logicXml}</encapsulatedLogic></businessKnowledgeModel>`;

    expect(listTexts(printModel(createModelXml(elementXml)), '<h2>')).toContain('Fee(amount, rate)');
  });

  it('names the elements whose boxed expression is left out', () => {
    expect(listBoxTexts(printModel(THREE_TABLES_MODEL_XML))).toEqual(['Offer · context']);
  });
});

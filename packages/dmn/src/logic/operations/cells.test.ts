import { createTableDocument, getFirstTable, readSavedCells } from '../../../../../test/fixtures/logicDocuments';
import { serializeToText } from '../../document';
import { clearCells, fillCells, listColumns, pasteCells, setCellText } from '..';

const { document, tableKey } = createTableDocument();
const firstCell = { tableKey, ruleIndex: 0, kind: 'input', columnIndex: 0 } as const;

describe('setCellText', () => {
  it('changes only the text of the cell', () => {
    expect(serializeToText(setCellText(document, { ...firstCell, text: '< 21' }))).toBe(
      serializeToText(document).replace('>18<', '>&lt; 21<'),
    );
  });

  it('keeps a CDATA section', () => {
    const fixture = createTableDocument({ rules: [[['<![CDATA[< 18]]>', '-'], ['1']]] });

    const updatedDocument = setCellText(fixture.document, { ...firstCell, tableKey: fixture.tableKey, text: '< 21' });

    expect(serializeToText(updatedDocument)).toBe(serializeToText(fixture.document).replace('< 18', '< 21'));
  });

  it('returns the same document for the same text', () => {
    expect(setCellText(document, { ...firstCell, text: '18' })).toBe(document);
  });

  it('adds the missing entries up to the cell', () => {
    const fixture = createTableDocument({ rules: [[[], ['1']]] });

    const updatedDocument = setCellText(fixture.document, {
      ...firstCell,
      tableKey: fixture.tableKey,
      columnIndex: 1,
      text: '"B"',
    });

    expect(readSavedCells(updatedDocument)).toEqual([['-', '"B"', '1']]);
  });

  it('edits the extra entry of a mismatched rule', () => {
    const fixture = createTableDocument({ rules: [[['1', '2', '3'], ['1']]] });

    const updatedDocument = setCellText(fixture.document, {
      ...firstCell,
      tableKey: fixture.tableKey,
      columnIndex: 2,
      text: '4',
    });

    expect(getFirstTable(updatedDocument).rules[0]?.inputEntries[2]?.text).toBe('4');
  });

  it('writes a description as the first child of the rule', () => {
    expect(serializeToText(setCellText(document, { ...firstCell, kind: 'description', text: 'Note' }))).toContain(
      '<rule id="rule_0"><description>Note</description><inputEntry',
    );
  });

  it('removes an emptied description', () => {
    const describedDocument = setCellText(document, { ...firstCell, kind: 'description', text: 'Note' });

    expect(serializeToText(setCellText(describedDocument, { ...firstCell, kind: 'description', text: '' }))).toBe(
      serializeToText(document),
    );
  });

  it.each([
    [{ columnIndex: 7 }, 'columnIndex 7 is out of range for 2 input columns'],
    [{ ruleIndex: 2 }, 'ruleIndex 2 is out of range for 2 rules'],
  ])('refuses %j', (address, expectedMessage) => {
    expect(() => setCellText(document, { ...firstCell, ...address, text: '1' })).toThrow(expectedMessage);
  });
});

describe('a range', () => {
  const range = { ruleIndex: 1, ruleCount: 1, columns: listColumns(getFirstTable(document)).slice(1) };

  it('is cleared to a dash in inputs and to empty text in outputs', () => {
    expect(readSavedCells(clearCells(document, { tableKey, range }))).toEqual([
      ['18', '"A"', '"Low"'],
      ['65', '-', ''],
    ]);
  });

  it('is filled with one text', () => {
    expect(readSavedCells(fillCells(document, { tableKey, range, text: '0' }))).toEqual([
      ['18', '"A"', '"Low"'],
      ['65', '0', '0'],
    ]);
  });
});

describe('pasteCells', () => {
  const secondCell = { ...firstCell, ruleIndex: 1, columnIndex: 1 };

  it('adds the rules that the rows need', () => {
    const result = pasteCells(document, {
      ...secondCell,
      rows: [
        ['a', 'b'],
        ['c', 'd'],
      ],
    });

    expect(readSavedCells(result.document)).toEqual([
      ['18', '"A"', '"Low"'],
      ['65', 'a', 'b'],
      ['-', 'c', 'd'],
    ]);
    expect(result).toMatchObject({ addedRuleCount: 1, droppedColumnCount: 0, range: { ruleIndex: 1, ruleCount: 2 } });
  });

  it('writes the description of an added rule', () => {
    const fixture = createTableDocument({ version: '1.1', rules: [] });
    const parameters = { ...firstCell, tableKey: fixture.tableKey, rows: [['a', '', 'c', 'Note']] };

    expect(readSavedCells(pasteCells(fixture.document, parameters).document)).toEqual([['a', '-', 'c', 'Note']]);
  });

  it('writes a dash for an empty input cell', () => {
    expect(readSavedCells(pasteCells(document, { ...firstCell, rows: [['', 'b', '']] }).document)[0]).toEqual([
      '-',
      'b',
      '',
    ]);
  });

  it('counts the columns that do not fit', () => {
    expect(pasteCells(document, { ...secondCell, rows: [['a', 'b', 'c', 'd']] }).droppedColumnCount).toBe(2);
  });

  it('leaves the cells beyond a short row', () => {
    expect(readSavedCells(pasteCells(document, { ...firstCell, rows: [['a'], ['b', 'c']] }).document)).toEqual([
      ['a', '"A"', '"Low"'],
      ['b', 'c', '"High"'],
    ]);
  });

  it('fills a table that has no rules', () => {
    const fixture = createTableDocument({ rules: [] });

    expect(
      readSavedCells(
        pasteCells(fixture.document, { ...firstCell, tableKey: fixture.tableKey, rows: [['a']] }).document,
      ),
    ).toEqual([['a', '-', '']]);
  });

  it('returns the same document for no rows', () => {
    expect(pasteCells(document, { ...firstCell, rows: [] }).document).toBe(document);
  });
});

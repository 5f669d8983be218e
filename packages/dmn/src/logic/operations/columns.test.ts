import { createTableDocument, getFirstTable, readSavedCells } from '../../../../../test/fixtures/logicDocuments';
import { checkDocument } from '../../checks';
import { serializeToText } from '../../document';
import { deleteColumn, duplicateColumn, insertColumn, insertRule, moveColumn, updateColumn, type ColumnKind } from '..';

const { document, tableKey } = createTableDocument();

describe('insertColumn', () => {
  it.each<[ColumnKind, number, string[]]>([
    ['input', 0, ['-', '18', '"A"', '"Low"']],
    ['input', 2, ['18', '"A"', '-', '"Low"']],
    ['output', 0, ['18', '"A"', '', '"Low"']],
    ['annotation', 0, ['18', '"A"', '"Low"', '']],
  ])('inserts an %s column at index %i', (kind, columnIndex, expectedTexts) => {
    expect(readSavedCells(insertColumn(document, { tableKey, kind, columnIndex }))[0]).toEqual(expectedTexts);
  });

  it('shifts no value when a column and a rule are left empty', () => {
    const updatedDocument = insertRule(insertColumn(document, { tableKey, kind: 'output', columnIndex: 0 }), {
      tableKey,
      ruleIndex: 1,
    });

    expect(readSavedCells(updatedDocument)).toEqual([
      ['18', '"A"', '', '"Low"'],
      ['-', '-', '', ''],
      ['65', '"B"', '', '"High"'],
    ]);
    expect(checkDocument(updatedDocument)).toEqual([]);
  });

  it('refuses an annotation column in DMN 1.1', () => {
    const fixture = createTableDocument({ version: '1.1' });

    expect(() =>
      insertColumn(fixture.document, { tableKey: fixture.tableKey, kind: 'annotation', columnIndex: 0 }),
    ).toThrow('kind annotation is not supported by DMN 1.1');
  });
});

describe('duplicateColumn', () => {
  const updatedDocument = duplicateColumn(document, { tableKey, kind: 'input', columnIndex: 0 });

  it('copies the cells', () => {
    expect(readSavedCells(updatedDocument)[1]).toEqual(['65', '65', '"B"', '"High"']);
  });

  it('gives every copied node a new ID', () => {
    expect(checkDocument(updatedDocument)).toEqual([]);
  });
});

describe('deleteColumn', () => {
  it('removes the entries of the column', () => {
    expect(readSavedCells(deleteColumn(document, { tableKey, kind: 'input', columnIndex: 0 }))).toEqual([
      ['"A"', '"Low"'],
      ['"B"', '"High"'],
    ]);
  });

  it('refuses the last output column', () => {
    expect(() => deleteColumn(document, { tableKey, kind: 'output', columnIndex: 0 })).toThrow(
      'columnIndex 0 is the last output column',
    );
  });
});

describe('moveColumn', () => {
  it('moves the cells and the allowed values with the column', () => {
    const updatedDocument = moveColumn(document, { tableKey, kind: 'input', fromIndex: 1, toIndex: 0 });

    expect(readSavedCells(updatedDocument)[0]).toEqual(['"A"', '18', '"Low"']);
    expect(getFirstTable(updatedDocument).inputs[0]?.allowedValues).toBe('"A","B"');
  });

  it('keeps a note under its column in a rule that lacks the other annotation entry', () => {
    const fixture = createTableDocument({
      columns: '<output/><annotation name="A"/><annotation name="B"/>',
      rules: [[[], ['1'], ['note']]],
    });

    const updatedDocument = moveColumn(fixture.document, {
      tableKey: fixture.tableKey,
      kind: 'annotation',
      fromIndex: 0,
      toIndex: 1,
    });

    expect(readSavedCells(updatedDocument)).toEqual([['1', '', 'note']]);
  });
});

describe('updateColumn', () => {
  it('changes the header of an input', () => {
    const changes = { label: 'Born', expressionText: 'born', typeName: 'date', allowedValues: '< today()' };

    expect(
      getFirstTable(updateColumn(document, { tableKey, kind: 'input', columnIndex: 0, changes })).inputs[0],
    ).toMatchObject({
      label: 'Born',
      expressionText: 'born',
      typeRef: 'date',
      allowedValues: '< today()',
    });
  });

  it('changes the header of an output', () => {
    const changes = { name: 'Level', typeName: '', allowedValues: '"High","Low"' };

    expect(
      getFirstTable(updateColumn(document, { tableKey, kind: 'output', columnIndex: 0, changes })).outputs[0],
    ).toMatchObject({
      name: 'Level',
      typeRef: undefined,
      allowedValues: '"High","Low"',
    });
  });

  it('removes emptied allowed values', () => {
    expect(
      serializeToText(
        updateColumn(document, { tableKey, kind: 'input', columnIndex: 1, changes: { allowedValues: '' } }),
      ),
    ).not.toContain('inputValues');
  });

  it('returns the same document for the current values', () => {
    const changes = { label: 'Age', expressionText: 'age', typeName: 'number', allowedValues: '' };

    expect(updateColumn(document, { tableKey, kind: 'input', columnIndex: 0, changes })).toBe(document);
  });
});

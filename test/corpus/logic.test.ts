import {
  getCellText,
  getLogic,
  listDecisionTables,
  listElements,
  parseDocument,
  searchDocument,
  serializeDocument,
  serializeToText,
  setCellText,
  tokenizeFeel,
  type DmnDocument,
  type Expression,
} from '@terrace/dmn';
import { visitElements } from '@terrace/xml';

import { EXPRESSION_NAMES } from '../../packages/dmn/src/document/schemaOrder';
import { visitExpressions } from '../../packages/dmn/src/logic/visitExpressions';
import { listCorpusModels } from './corpusFiles';

const NEW_TEXT = 'edited in the corpus test';

const models = listCorpusModels();

function listExpressions(document: DmnDocument): Expression[] {
  const expressions: Expression[] = [];
  for (const { key } of listElements(document)) {
    visitExpressions(getLogic(document, key)?.expression, (expression) => expressions.push(expression));
  }
  return expressions;
}

describe.each(models)('$name', ({ document }) => {
  it('projects every expression node', () => {
    const projectedKeys = new Set(listExpressions(document).map(({ key }) => key));
    const missedNames: string[] = [];

    visitElements(document.root, ({ key, localName, namespace }) => {
      const isExpression = namespace === document.root.namespace && EXPRESSION_NAMES.includes(localName);
      if (isExpression && !projectedKeys.has(key)) missedNames.push(localName);
      return localName !== 'extensionElements';
    });

    expect(missedNames).toEqual([]);
  });

  it('highlights every literal and the first rule of every table without losing text', () => {
    const texts = listExpressions(document).flatMap((expression) => {
      if (expression.kind === 'literal') return expression.text;
      const rule = expression.kind === 'decisionTable' ? expression.rules[0] : undefined;
      return rule ? [...rule.inputEntries, ...rule.outputEntries].map(({ text }) => text) : [];
    });

    expect(
      texts.map((text) =>
        tokenizeFeel(text, 'expression')
          .map((token) => token.text)
          .join(''),
      ),
    ).toEqual(texts);
  });
});

const cellCases = models.flatMap(({ name, document }) => {
  const tableIndex = listDecisionTables(document).findIndex(
    ({ isEditable, rules }) => isEditable && rules[0]?.outputEntries[0]?.text,
  );
  const table = listDecisionTables(document)[tableIndex];
  if (!table) return [];
  const cell = { ruleIndex: 0, kind: 'output', columnIndex: 0 } as const;
  return {
    name,
    document,
    tableIndex,
    cell,
    editedDocument: setCellText(document, { tableKey: table.key, ...cell, text: NEW_TEXT }),
  };
});

describe.each(cellCases)('a cell edit in $name', ({ document, editedDocument, tableIndex, cell }) => {
  it('changes only the text of that cell', () => {
    const removeDeclaration = (text: string) => text.replace(/^<\?xml[^>]*\?>/, '');
    const originalText = removeDeclaration(serializeToText(document));
    const [head = '', tail = ''] = removeDeclaration(serializeToText(editedDocument)).split(NEW_TEXT);

    expect(originalText.startsWith(head) && originalText.endsWith(tail)).toBe(true);
    expect(originalText.slice(head.length, -tail.length)).not.toMatch(/<\/(\w+:)?text>/);
  });

  it('is in the reopened file', () => {
    const table = listDecisionTables(parseDocument(serializeDocument(editedDocument)))[tableIndex];

    expect(table && getCellText(table, cell)).toBe(NEW_TEXT);
  });

  it('is found by a search', () => {
    expect(searchDocument(editedDocument, NEW_TEXT).groups).toMatchObject([{ matches: [{ cell }] }]);
  });
});

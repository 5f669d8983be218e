import {
  createTableDocument,
  getFirstTable,
  getKeyById,
  parseModelBody,
} from '../../../../test/fixtures/logicDocuments';
import { getLogic, listDecisionTables } from './getLogic';
import { setCellText } from './operations/setCellText';

const createLiteralXml = (text: string) => `<literalExpression><text>${text}</text></literalExpression>`;

function projectLogic(logic: string) {
  const document = parseModelBody(`<decision id="d"><variable name="d"/>${logic}</decision>`);
  return getLogic(document, getKeyById(document, 'd'))?.expression;
}

it('projects a decision table', () => {
  expect(
    getFirstTable(createTableDocument({ attributes: 'hitPolicy="COLLECT" aggregation="MAX"' }).document),
  ).toMatchObject({
    isEditable: true,
    hitPolicy: 'COLLECT',
    aggregation: 'MAX',
    elementName: 'Risk level',
    hasDescriptionColumn: false,
    inputs: [{ label: 'Age', expressionText: 'age', typeRef: 'number' }, { allowedValues: '"A","B"' }],
    outputs: [{ name: 'Risk', typeRef: 'string' }],
    rules: [{ inputEntries: [{ text: '18' }, { text: '"A"' }] }, { outputEntries: [{ text: '"High"' }] }],
  });
});

it.each([
  ['literal', createLiteralXml('1'), { isEditable: true, text: '1' }],
  [
    'context',
    `<context><contextEntry><variable name="a"/>${createLiteralXml('1')}</contextEntry><contextEntry>${createLiteralXml('a')}</contextEntry></context>`,
    { entries: [{ variable: { name: 'a' }, expression: { text: '1', isEditable: false } }, { variable: undefined }] },
  ],
  [
    'invocation',
    `<invocation>${createLiteralXml('f')}<binding><parameter name="p"/></binding></invocation>`,
    { callee: { text: 'f' }, bindings: [{ variable: { name: 'p' }, expression: undefined }] },
  ],
  [
    'function',
    `<functionDefinition kind="Java"><formalParameter name="p"/>${createLiteralXml('p')}</functionDefinition>`,
    { functionKind: 'Java', parameters: [{ name: 'p' }], body: { text: 'p' } },
  ],
  ['list', `<list><description/>${createLiteralXml('1')}<list/></list>`, { items: [{ text: '1' }, { items: [] }] }],
  [
    'relation',
    `<relation><column name="c"/><row>${createLiteralXml('1')}</row></relation>`,
    { columns: [{ name: 'c' }], rows: [{ items: [{ text: '1' }] }] },
  ],
  [
    'conditional',
    `<conditional><if>${createLiteralXml('a')}</if><then>${createLiteralXml('b')}</then><else/></conditional>`,
    { condition: { text: 'a' }, consequent: { text: 'b' }, alternative: undefined },
  ],
  [
    'filter',
    `<filter><in>${createLiteralXml('a')}</in><match>${createLiteralXml('b')}</match></filter>`,
    { collection: { text: 'a' }, match: { text: 'b' } },
  ],
  [
    'for',
    `<for iteratorVariable="x"><in>${createLiteralXml('a')}</in><return>${createLiteralXml('x')}</return></for>`,
    { variableName: 'x', collection: { text: 'a' }, body: { text: 'x' } },
  ],
  ['every', `<every><satisfies>${createLiteralXml('x')}</satisfies></every>`, { body: { text: 'x' } }],
  ['some', `<some><satisfies>${createLiteralXml('x')}</satisfies></some>`, { body: { text: 'x' } }],
  ['unknown', '<matrix size="2"/>', { xml: '<matrix size="2"/>' }],
])('projects the %s kind', (kind, logic, expectedFields) => {
  expect(projectLogic(logic)).toMatchObject({ kind, ...expectedFields });
});

it('projects the iterator that Trisotech writes into DMN 1.3', () => {
  const logic = `<t:iterator xmlns:t="https://www.trisotech.com/spec/DMN/20191111/EXT/" iteratorType="some"><t:return>${createLiteralXml('x')}</t:return></t:iterator>`;

  expect(projectLogic(logic)).toMatchObject({ kind: 'some', body: { text: 'x' } });
});

it('projects the parameters and the editable body of a BKM', () => {
  const document = parseModelBody(
    `<businessKnowledgeModel id="b"><encapsulatedLogic><formalParameter name="p" typeRef="number"/>${createLiteralXml('p')}</encapsulatedLogic></businessKnowledgeModel>`,
  );

  expect(getLogic(document, getKeyById(document, 'b'))).toMatchObject({
    parameters: [{ name: 'p', typeRef: 'number' }],
    expression: { isEditable: true },
  });
});

it('has no logic for input data', () => {
  const document = parseModelBody('<inputData id="i"/>');

  expect(getLogic(document, getKeyById(document, 'i'))).toBeUndefined();
});

it('lists a nested table as read-only, with the names of its entries', () => {
  const document = parseModelBody(
    '<decision name="D"><context><contextEntry><variable name="Rate"/><list><decisionTable/></list></contextEntry></context></decision>',
  );

  expect(listDecisionTables(document)).toMatchObject([{ isEditable: false, elementName: 'D', entryNames: ['Rate'] }]);
});

it('marks the table of a newer version as read-only', () => {
  expect(getFirstTable(createTableDocument({ version: '1.6' }).document).isEditable).toBe(false);
});

it('always has a description column in DMN 1.1', () => {
  expect(getFirstTable(createTableDocument({ version: '1.1' }).document).hasDescriptionColumn).toBe(true);
});

it('keeps the columns and the other rules identical through a cell edit', () => {
  const { document, tableKey } = createTableDocument();

  const table = getFirstTable(
    setCellText(document, { tableKey, ruleIndex: 0, kind: 'input', columnIndex: 0, text: '21' }),
  );

  expect(table.rules[1]).toBe(getFirstTable(document).rules[1]);
  expect(table.inputs).toBe(getFirstTable(document).inputs);
});

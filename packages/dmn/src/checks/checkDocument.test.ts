import { createTableDocument, getKeyById, parseModelBody } from '../../../../test/fixtures/logicDocuments';
import { renameElement, setCellText } from '..';
import { checkDocument } from './checkDocument';

const LOGIC = '<literalExpression/>';

const createRequirementXml = (href: string) =>
  `<informationRequirement><requiredDecision href="${href}"/></informationRequirement>`;
const createDecisionXml = (id: string, ...hrefs: string[]) =>
  `<decision id="${id}" name="${id}">${hrefs.map(createRequirementXml).join('')}${LOGIC}</decision>`;
const checkBody = (body: string) => checkDocument(parseModelBody(body));

it.each([
  ['a bare ID', createDecisionXml('A') + createDecisionXml('B', 'A')],
  ['a reference in the own namespace', createDecisionXml('A') + createDecisionXml('B', 'urn:model#A')],
  [
    'a reference into a declared import',
    `<import name="i" namespace="urn:other"/>${createDecisionXml('B', 'urn:other#A')}`,
  ],
  [
    'an imported source of unknown kind',
    `<import name="i" namespace="urn:other"/>${createDecisionXml('B', 'urn:other#A')}
    <businessKnowledgeModel name="C"><knowledgeRequirement><requiredKnowledge href="urn:other#A"/></knowledgeRequirement></businessKnowledgeModel>`,
  ],
  [
    'an association that ends on an item definition',
    '<itemDefinition id="t"/><textAnnotation id="n"/><association><sourceRef href="#n"/><targetRef href="#t"/></association>',
  ],
  ['an unnamed annotation and group', '<textAnnotation/><group/>'],
  ['a boxed expression of DMN 1.4', '<decision name="A"><conditional/></decision>'],
  [
    'logic in a Signavio extension',
    '<decision name="A"><extensionElements><s:MultiInstanceDecisionLogic xmlns:s="urn:s"/></extensionElements></decision>',
  ],
  [
    'an input of an authority requirement',
    '<inputData id="i" name="I"/><knowledgeSource name="K"><authorityRequirement><requiredInput href="#i"/></authorityRequirement></knowledgeSource>',
  ],
  [
    'an input of a decision service',
    '<inputData id="i" name="I"/><decisionService name="S"><inputData href="#i"/></decisionService>',
  ],
  ['absent and empty IDs', '<group/><group/><group id=""/><group id=""/>'],
  [
    'an ID that a vendor element repeats',
    `<extensionElements><v:style xmlns:v="urn:v" id="A"/></extensionElements>${createDecisionXml('A')}`,
  ],
  [
    'a diamond',
    createDecisionXml('A') +
      createDecisionXml('B', '#A') +
      createDecisionXml('C', '#A') +
      createDecisionXml('D', '#B', '#C'),
  ],
  [
    'a cycle of authority requirements',
    '<knowledgeSource id="k" name="K"><authorityRequirement><requiredAuthority href="#k"/></authorityRequirement></knowledgeSource>',
  ],
  [
    'missing annotation entries',
    '<decision name="A"><decisionTable><output/><annotation/><rule><outputEntry/></rule></decisionTable></decision>',
  ],
])('does not report %s', (_name, body) => {
  expect(checkBody(body)).toEqual([]);
});

it.each([
  [
    'a dangling requirement',
    createDecisionXml('A', '#gone'),
    { code: 'missingReference', elementName: 'A', referenceKind: 'information', href: '#gone' },
  ],
  ['an undeclared import', createDecisionXml('A', 'urn:other#A'), { code: 'missingReference', href: 'urn:other#A' }],
  [
    'a dangling association',
    `${createDecisionXml('A')}<association><sourceRef href="#A"/><targetRef href="#gone"/></association>`,
    { code: 'missingReference', elementName: 'A', referenceKind: 'association' },
  ],
  [
    'a dangling service member',
    '<decisionService name="S"><outputDecision href="#gone"/></decisionService>',
    { code: 'missingReference', elementName: 'S', referenceKind: 'serviceMember' },
  ],
  [
    'information from a BKM',
    `<businessKnowledgeModel id="b" name="B"/>${createDecisionXml('A', '#b')}`,
    {
      code: 'forbiddenRequirement',
      elementName: 'A',
      requirementKind: 'information',
      sourceKind: 'bkm',
      sourceName: 'B',
    },
  ],
  ['a decision that requires itself', createDecisionXml('A', '#A'), { code: 'cycle', memberNames: ['A'] }],
  [
    'a cycle once, at its first member',
    createDecisionXml('X', '#C') +
      createDecisionXml('A', '#C') +
      createDecisionXml('B', '#A') +
      createDecisionXml('C', '#B', '#A'),
    { code: 'cycle', elementName: 'A', memberNames: ['A', 'B', 'C'] },
  ],
  ['an ID with three uses once', createDecisionXml('A').repeat(3), { code: 'duplicateId', duplicateId: 'A' }],
  [
    'a repeated ID outside the elements',
    '<itemDefinition id="t"/><itemDefinition id="t"/>',
    { code: 'duplicateId', elementKey: undefined },
  ],
  [
    'a repeated ID at its second cell',
    '<decision name="A"><decisionTable><output/><rule><outputEntry id="e"/></rule><rule><outputEntry id="e"/></rule></decisionTable></decision>',
    { code: 'duplicateId', elementName: 'A', cell: { ruleIndex: 1, kind: 'output', columnIndex: 0 } },
  ],
  [
    'a short rule in a nested table',
    '<decision name="A"><list><decisionTable><output/><output/><rule><outputEntry/></rule></decisionTable></list></decision>',
    {
      code: 'ruleColumnMismatch',
      columnKind: 'output',
      entryCount: 1,
      columnCount: 2,
      cell: { ruleIndex: 0, kind: 'output', columnIndex: 1 },
    },
  ],
  [
    'an extra annotation entry',
    '<decision name="A"><decisionTable><output/><rule><outputEntry/><annotationEntry/></rule></decisionTable></decision>',
    { code: 'ruleColumnMismatch', columnKind: 'annotation', entryCount: 1, columnCount: 0 },
  ],
])('reports %s as an error', (_name, body, expectedProblem) => {
  expect(checkBody(body)).toMatchObject([{ severity: 'error', ...expectedProblem }]);
});

it.each([
  ['unnamedElement', '<knowledgeSource name=" "/>'],
  ['decisionWithoutLogic', '<decision name="A"/>'],
  [
    'unusedInput',
    '<inputData id="i" name="I"/><textAnnotation id="n"/><association><sourceRef href="#i"/><targetRef href="#n"/></association>',
  ],
])('reports %s as a warning', (code, body) => {
  expect(checkBody(body)).toMatchObject([{ code, severity: 'warning' }]);
});

it('lists errors before warnings', () => {
  expect(checkBody(`<inputData name="I"/>${createDecisionXml('A', '#A')}`).map(({ code }) => code)).toEqual([
    'cycle',
    'unusedInput',
  ]);
});

it('reports two separate cycles', () => {
  expect(
    checkBody(
      createDecisionXml('A', '#B') +
        createDecisionXml('B', '#A') +
        createDecisionXml('C', '#D', '#B') +
        createDecisionXml('D', '#C'),
    ),
  ).toMatchObject([{ memberNames: ['A', 'B'] }, { memberNames: ['C', 'D'] }]);
});

it('finds a cycle that is longer than the call stack is deep', () => {
  const body = Array.from({ length: 12_000 }, (_, index) =>
    createDecisionXml(`d${index}`, `#d${(index + 1) % 12_000}`),
  ).join('');

  expect(checkBody(body).map(({ code }) => code)).toEqual(['cycle']);
});

it('returns the same list after an edit that changes no problem', () => {
  const { document, tableKey } = createTableDocument({ rules: [[[], ['1']]] });
  const problems = checkDocument(document);

  expect(
    checkDocument(setCellText(document, { tableKey, ruleIndex: 0, kind: 'output', columnIndex: 0, text: '2' })),
  ).toBe(problems);
});

it('names a renamed element in its problem', () => {
  const document = parseModelBody('<decision id="d" name="Old"/>');
  checkDocument(document);

  expect(checkDocument(renameElement(document, { elementKey: getKeyById(document, 'd'), name: 'New' }))).toMatchObject([
    { elementName: 'New' },
  ]);
});

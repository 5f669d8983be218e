import {
  IMPORT_XML,
  createElementXml,
  createInformationXml,
  describeConnections,
  describeService,
  getKey,
  parseModel,
  parseServiceModel,
} from '../../../../test/fixtures/diagramModels';
import {
  ELEMENT_KINDS,
  createUniqueName,
  isElementKindSupported,
  listConnections,
  listElementConnections,
  listElements,
  listImportedElements,
  renameElement,
  type DmnDocument,
} from '..';

function parseRequirement(href: string, importXml = ''): DmnDocument {
  return parseModel(
    importXml +
      createElementXml('inputData', 'age') +
      createElementXml('decision', 'risk', createInformationXml('requiredInput', href)),
  );
}

it('reads the properties of a decision', () => {
  const document = parseModel(
    createElementXml(
      'decision',
      'risk',
      '<description>About</description><question>How?</question><allowedAnswers>Low</allowedAnswers><variable name="risk" typeRef="feel:string"/><context/>',
    ),
  );

  expect(listElements(document)).toMatchObject([
    {
      id: 'risk',
      kind: 'decision',
      name: 'risk',
      description: 'About',
      question: 'How?',
      allowedAnswers: 'Low',
      typeRef: 'feel:string',
      logicKind: 'context',
      isImported: false,
    },
  ]);
});

it('uses the text of an annotation as its name', () => {
  expect(listElements(parseModel('<textAnnotation><text>A &amp; B</text></textAnnotation>'))).toMatchObject([
    { kind: 'textAnnotation', name: 'A & B', id: undefined },
  ]);
});

it('ignores a vendor element that has the name of a DMN element', () => {
  expect(listElements(parseModel('<v:decision xmlns:v="urn:vendor" name="x"/>'))).toEqual([]);
});

it.each(['#age', 'urn:model#age', 'age', 'model.dmn#age', ' #age '])(
  'resolves the href "%s" to an own element',
  (href) => {
    expect(describeConnections(parseRequirement(href))).toEqual(['age -information-> risk']);
  },
);

it.each(['#gone', 'urn:undeclared#age', ''])('marks a requirement with the href "%s" as dangling', (href) => {
  expect(listConnections(parseRequirement(href))).toMatchObject([{ sourceKey: undefined, danglingHref: href }]);
});

it('resolves an href into an import to a placeholder of the referenced kind', () => {
  const document = parseRequirement('urn:other#score', IMPORT_XML);

  expect(listImportedElements(document)).toMatchObject([
    { id: 'score', kind: 'inputData', isImported: true, importName: 'Other' },
  ]);
  expect(describeConnections(document)).toEqual(['score -information-> risk']);
});

it('resolves an unknown local href into an import without a name', () => {
  const document = parseRequirement('#score', '<import name="" namespace="urn:other" importType="urn:dmn"/>');

  expect(listImportedElements(document)).toMatchObject([{ id: 'score' }]);
});

it('shows a required DMN 1.1 decision service from an extension as a placeholder', () => {
  const document = parseModel(
    '<extensionElements><decisionService id="s" name="Scoring"/></extensionElements>' +
      createElementXml(
        'decision',
        'risk',
        '<knowledgeRequirement><requiredKnowledge href="#s"/></knowledgeRequirement>',
      ),
    { version: '1.1' },
  );

  expect(describeConnections(document)).toEqual(['Scoring -knowledge-> risk']);
});

it('resolves a duplicated ID to its first element', () => {
  const document = parseModel(
    '<inputData id="a" name="first"/><inputData id="a" name="second"/>' +
      createElementXml('decision', 'risk', createInformationXml('requiredInput', '#a')),
  );

  expect(describeConnections(document)).toEqual(['first -information-> risk']);
});

it('reads the members and inputs of a decision service', () => {
  expect(describeService(parseServiceModel())).toEqual({
    outputs: ['offer'],
    encapsulated: ['risk'],
    inputDecisions: [],
    inputData: ['age'],
  });
});

it('lists the connections of an element', () => {
  const document = parseServiceModel();

  expect(listElementConnections(document, getKey(document, 'risk')).map(({ id }) => id)).toEqual(['r1', 'r2']);
});

it('keeps the identity of other elements and of the connections across a rename', () => {
  const document = parseServiceModel();
  const elements = listElements(document);
  const connections = listConnections(document);

  const renamedDocument = renameElement(document, { elementKey: getKey(document, 'risk'), name: 'Risk' });

  expect(listElements(renamedDocument).filter((element) => !elements.includes(element))).toMatchObject([
    { name: 'Risk' },
  ]);
  expect(listConnections(renamedDocument)).toBe(connections);
});

it('numbers a name that is in use', () => {
  const document = parseModel('<decision name="Decision"/><decision name="Decision 2"/>');

  expect([createUniqueName(document, 'Decision'), createUniqueName(document, 'Input')]).toEqual([
    'Decision 3',
    'Input',
  ]);
});

it.each([
  ['1.1', ['inputData', 'decision', 'bkm', 'knowledgeSource', 'textAnnotation']],
  ['1.2', ['inputData', 'decision', 'bkm', 'decisionService', 'knowledgeSource', 'textAnnotation']],
  ['1.3', ['inputData', 'decision', 'bkm', 'decisionService', 'knowledgeSource', 'textAnnotation', 'group']],
] as const)('supports the element kinds of DMN %s', (version, kinds) => {
  expect(ELEMENT_KINDS.filter((kind) => isElementKindSupported(parseModel('', { version }), kind))).toEqual(kinds);
});

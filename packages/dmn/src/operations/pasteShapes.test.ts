import {
  createElementXml,
  describeConnections,
  findShape,
  getKey,
  listKeys,
  parseBasicModel,
  parseBiodiModel,
  parseModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import {
  copyShapes,
  createDocument,
  getDiagram,
  listElements,
  listTypeChoices,
  pasteShapes,
  serializeToText,
  setElementType,
  type DmnDocument,
  type DmnVersion,
} from '..';

function copyAll(document: DmnDocument): string {
  return copyShapes(document, { diagramIndex: 0, shapeKeys: getDiagram(document, 0).shapes.map(({ key }) => key) });
}

function pasteIntoEmptyModel(text: string, version: DmnVersion): DmnDocument {
  return reopenDocument(pasteShapes(parseModel('', { version }), { diagramIndex: 0, text }).document);
}

it('puts only the selected elements on the clipboard', () => {
  const document = parseBasicModel('<!-- confidential --><itemDefinition name="tSecret"/>');

  expect(copyShapes(document, { diagramIndex: 0, shapeKeys: listKeys(document, 'age') })).not.toMatch(
    /risk|price|confidential|tSecret/,
  );
});

it('centers the pasted shapes on the given point', () => {
  const { document } = pasteShapes(createDocument({ name: 'Target' }), {
    diagramIndex: 0,
    text: copyAll(parseBasicModel()),
    center: { x: 1200, y: 1120 },
  });

  expect(findShape(document, 'age')?.bounds).toMatchObject({ x: 1000, y: 1000 });
});

it.each(['1.1', '1.2', '1.3', '1.4', '1.5'] as const)(
  'pastes elements, connections and geometry into DMN %s',
  (version) => {
    const document = pasteIntoEmptyModel(copyAll(parseBasicModel()), version);

    expect(describeConnections(document)).toEqual(['age -information-> risk']);
    expect(findShape(document, 'price')?.bounds).toEqual({ x: 300, y: 200, width: 100, height: 40 });
  },
);

it('converts the geometry and the types of DMN 1.1', () => {
  const document = parseBiodiModel();
  const typedDocument = setElementType(document, { elementKey: getKey(document, 'age'), typeName: 'date and time' });

  const pastedDocument = pasteIntoEmptyModel(copyAll(typedDocument), '1.3');

  expect(listElements(pastedDocument)[0]?.typeRef).toBe('date and time');
  expect(serializeToText(pastedDocument)).not.toMatch(/biodi|extensionElements/);
});

describe('with item definitions', () => {
  const text = copyAll(
    parseModel(
      '<itemDefinition name="tAge"><typeRef>number</typeRef></itemDefinition><itemDefinition name="tUnused"/>' +
        '<itemDefinition name="tPerson"><itemComponent name="age"><typeRef>tAge</typeRef></itemComponent></itemDefinition>' +
        createElementXml('inputData', 'person', '<variable name="person" typeRef="tPerson"/>'),
    ),
  );

  it('adds those that the pasted elements use, at any depth', () => {
    expect(listTypeChoices(pasteIntoEmptyModel(text, '1.3')).slice(11)).toMatchObject([
      { name: 'tAge' },
      { name: 'tPerson' },
    ]);
  });

  it('uses the definition that the target already has', () => {
    const { document } = pasteShapes(parseModel('<itemDefinition name="tPerson"/>'), { diagramIndex: 0, text });

    expect(serializeToText(document).match(/<itemDefinition[^>]*>/g)).toEqual(['<itemDefinition name="tPerson"/>']);
  });

  it('qualifies their types in DMN 1.1', () => {
    expect(serializeToText(pasteIntoEmptyModel(text, '1.1'))).toContain(
      '<typeRef xmlns:tns="urn:model">tns:tAge</typeRef>',
    );
  });
});

it('declares the namespace of a vendor extension and keeps its content', () => {
  const content = createElementXml(
    'decision',
    'risk',
    '<extensionElements><v:note id="n">Text</v:note></extensionElements>',
  );

  const document = pasteIntoEmptyModel(copyAll(parseModel(content, { rootAttributes: 'xmlns:v="urn:vendor"' })), '1.5');

  expect(serializeToText(document)).toContain('<v:note id="n" xmlns:v="urn:vendor">Text</v:note>');
});

it('drops a reference to something that only the source model has', () => {
  const content =
    createElementXml('decision', 'risk', '<decisionOwner href="#team"/>') + '<organizationUnit id="team" name="Team"/>';

  expect(serializeToText(pasteIntoEmptyModel(copyAll(parseModel(content)), '1.3'))).not.toContain('decisionOwner');
});

it.each([
  ['a decision service', '1.1', createElementXml('decisionService', 'service')],
  [
    'an annotation column',
    '1.1',
    createElementXml('decision', 'risk', '<decisionTable><output/><annotation/></decisionTable>'),
  ],
  ['a group', '1.2', '<group id="g"/>'],
  ['a conditional', '1.3', createElementXml('decision', 'risk', '<conditional/>')],
] as const)('refuses %s in DMN %s', (_description, version, content) => {
  const text = copyAll(parseModel(content, { version: '1.5' }));

  expect(() => pasteIntoEmptyModel(text, version)).toThrow(expect.objectContaining({ reason: 'unsupportedByVersion' }));
});

it.each(['', 'Dear colleague', '<html/>', serializeToText(parseModel(''))])('refuses the text "%s"', (text) => {
  expect(() => pasteIntoEmptyModel(text, '1.3')).toThrow(expect.objectContaining({ reason: 'notDiagramContent' }));
});

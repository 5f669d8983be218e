import {
  IMPORT_XML,
  createElementXml,
  createInformationXml,
  createShapeXml,
  findShape,
  getKey,
  listKeys,
  parseBiodiModel,
  parseModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import {
  connectShapes,
  deleteElements,
  getDiagram,
  moveShapes,
  reconnectEdge,
  serializeToText,
  setElementId,
  type DmnDocument,
} from '..';

function connectAgeToPrice(document: DmnDocument): DmnDocument {
  return connectShapes(document, {
    diagramIndex: 0,
    sourceShapeKey: getKey(document, 'age'),
    targetShapeKey: getKey(document, 'price'),
  }).document;
}

function moveElement(document: DmnDocument, label: string): DmnDocument {
  return moveShapes(document, { diagramIndex: 0, shapeKeys: listKeys(document, label), delta: { x: 0, y: 500 } });
}

it('reads the bounds and edges of a DMN 1.1 file', () => {
  const document = parseBiodiModel();

  expect(findShape(document, 'price')?.bounds).toEqual({ x: 300, y: 200, width: 100, height: 40 });
  expect(getDiagram(document, 0).edges).toMatchObject([
    {
      waypoints: [
        { x: 100, y: 25 },
        { x: 300, y: 25 },
      ],
    },
  ]);
});

it.each([
  ['waypoints', 'http://bpmn.io/schema/dmn/biodi/1.0'],
  ['waypoint', 'http://bpmn.io/ns/di'],
])('keeps the spelling %s and the namespace %s in a new edge', (waypointName, namespace) => {
  const text = serializeToText(connectAgeToPrice(parseBiodiModel(waypointName, namespace)));

  expect(text).toMatch(new RegExp(`id="price".*<b:edge source="age"><b:${waypointName} x=`));
});

it('gives a new DMN 1.1 requirement no ID', () => {
  expect(serializeToText(connectAgeToPrice(parseBiodiModel()))).not.toContain('<informationRequirement id');
});

it('stores a generated layout of a DMN 1.1 file as biodi', () => {
  const text = serializeToText(
    moveElement(parseModel(createElementXml('decision', 'risk'), { version: '1.1' }), 'risk'),
  );

  expect(text).toMatch(
    /xmlns:biodi="http:\/\/bpmn.io\/schema\/dmn\/biodi\/1.0"><decision id="risk" name="risk"><extensionElements><biodi:bounds x=/,
  );
});

it('saves the position of a moved placeholder', () => {
  const content =
    IMPORT_XML + createElementXml('decision', 'risk', createInformationXml('requiredInput', 'urn:other#score'));
  const document = parseModel(content, { version: '1.1' });

  const savedDocument = reopenDocument(moveElement(document, 'score'));

  expect(findShape(savedDocument, 'score')?.bounds.y).toBe((findShape(document, 'score')?.bounds.y ?? NaN) + 500);
});

it('removes the edge of a deleted source from the element that required it', () => {
  const document = parseBiodiModel();

  expect(serializeToText(deleteElements(document, { elementKeys: listKeys(document, 'age') }))).not.toContain('b:edge');
});

it('updates the source of an edge when its ID changes', () => {
  const document = parseBiodiModel();

  expect(serializeToText(setElementId(document, { elementKey: getKey(document, 'age'), id: 'years' }))).toContain(
    '<b:edge source="years">',
  );
});

it('moves the edge to the new owner of a reconnected requirement', () => {
  const document = parseBiodiModel();
  const edgeKey = getDiagram(document, 0).edges[0]?.key ?? NaN;

  const text = serializeToText(
    reconnectEdge(document, { diagramIndex: 0, edgeKey, end: 'target', shapeKey: getKey(document, 'price') }),
  );

  expect(text.match(/id="\w+"|<b:edge/g)).toEqual(['id="age"', 'id="risk"', 'id="price"', '<b:edge']);
});

describe('a diagram in an extension', () => {
  const diagramXml = `<dmndi:DMNDiagram xmlns:dmndi="urn:vendor:di" xmlns:dc="urn:vendor:dc">${createShapeXml('risk', [300, 400, 100, 50])}</dmndi:DMNDiagram>`;
  const document = parseModel(
    `<extensionElements>${diagramXml}</extensionElements>${createElementXml('decision', 'risk')}`,
    { version: '1.1' },
  );

  it('is read', () => {
    expect(findShape(document, 'risk')?.bounds).toEqual({ x: 300, y: 400, width: 100, height: 50 });
  });

  it('stays unchanged when a move is stored', () => {
    const savedDocument = reopenDocument(moveElement(document, 'risk'));

    expect(findShape(savedDocument, 'risk')?.bounds.y).toBe(900);
    expect(serializeToText(savedDocument)).toContain(diagramXml);
  });
});

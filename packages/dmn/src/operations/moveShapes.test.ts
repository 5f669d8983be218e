import {
  BASIC_CONTENT,
  BASIC_DIAGRAM,
  createAssociationXml,
  createShapeXml,
  describeService,
  findEdge,
  findShape,
  listKeys,
  parseBasicModel,
  parseModel,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { createMovePreview, getDiagram, moveShapes, serializeToText, type DmnDocument } from '..';

function moveElements(document: DmnDocument, labels: string[], x: number, y: number): DmnDocument {
  return moveShapes(document, { diagramIndex: 0, shapeKeys: listKeys(document, ...labels), delta: { x, y } });
}

it('changes only the coordinates that move', () => {
  const document = parseBasicModel();

  const text = serializeToText(moveElements(document, ['risk'], 50, 0));

  expect(text).toBe(
    serializeToText(document).replace('x="300" y="0"', 'x="350" y="0"').replace('x="300" y="20"', 'x="350" y="20"'),
  );
});

it('moves the bends of an edge whose ends both move', () => {
  const diagram = BASIC_DIAGRAM.replace('<di:waypoint x="300"', '<di:waypoint x="200" y="30"/><di:waypoint x="300"');

  const document = moveElements(parseModel(BASIC_CONTENT, { diagrams: [diagram] }), ['age', 'risk'], 5, 7);

  expect(findEdge(document, 'r1')?.waypoints).toEqual([
    { x: 105, y: 27 },
    { x: 205, y: 37 },
    { x: 305, y: 27 },
  ]);
});

it('moves an edge to the facing sides when a shape passes the other', () => {
  expect(findEdge(moveElements(parseBasicModel(), ['risk'], -600, 0), 'r1')?.waypoints).toEqual([
    { x: 0, y: 20 },
    { x: -200, y: 20 },
  ]);
});

it('moves the label bounds and keeps the style', () => {
  const createShape = (x: number): string =>
    `<dmndi:DMNShape dmnElementRef="risk"><dmndi:DMNStyle fontBold="true"/><dc:Bounds x="${x}" y="0.0" width="100" height="40"/><dmndi:DMNLabel><dc:Bounds x="${x + 10}" y="5" width="80" height="12"/></dmndi:DMNLabel></dmndi:DMNShape>`;

  expect(
    serializeToText(moveElements(parseModel(BASIC_CONTENT, { diagrams: [createShape(0.5)] }), ['risk'], 20, 0)),
  ).toContain(createShape(20.5));
});

it('affects only the given diagram', () => {
  const document = moveElements(
    parseModel(BASIC_CONTENT, { diagrams: [BASIC_DIAGRAM, BASIC_DIAGRAM] }),
    ['risk'],
    50,
    0,
  );

  expect([findShape(document, 'risk', 0)?.bounds.x, findShape(document, 'risk', 1)?.bounds.x]).toEqual([350, 300]);
});

it('returns the same document for a move of less than half a point, without storing a generated layout', () => {
  const document = parseModel(BASIC_CONTENT);

  expect(moveElements(document, ['risk'], 0.4, 0)).toBe(document);
});

it('moves what a group encloses, and nothing else', () => {
  const document = moveElements(
    parseBasicModel('<group id="g"/>', createShapeXml('g', [-20, -20, 440, 240])),
    ['g'],
    10,
    0,
  );

  expect(['age', 'risk', 'price'].map((label) => findShape(document, label)?.bounds.x)).toEqual([10, 310, 300]);
});

it('keeps an association on the edge that it ends on', () => {
  const document = parseBasicModel(
    '<textAnnotation id="note"/>' + createAssociationXml('a1', 'note', 'r1'),
    createShapeXml('note', [150, 100, 100, 40]),
  );

  expect(findEdge(moveElements(document, ['risk'], 100, 0), 'a1')?.waypoints.at(-1)).toEqual({ x: 250, y: 20 });
});

it('previews the shapes and edges that the move then stores', () => {
  const document = parseServiceModel();
  const selection = { diagramIndex: 0, shapeKeys: listKeys(document, 'service') };

  const preview = createMovePreview(document, selection)({ x: 30, y: 70 });

  const { shapesByKey, edgesByKey } = getDiagram(moveShapes(document, { ...selection, delta: { x: 30, y: 70 } }), 0);
  expect(preview.shapes).toEqual(listKeys(document, 'service', 'risk', 'offer').map((key) => shapesByKey.get(key)));
  expect(preview.edges).toEqual(listKeys(document, 'r1', 'r2').map((key) => edgesByKey.get(key)));
});

describe('with a decision service', () => {
  it('makes a decision dropped above the divider an output, and its source an input', () => {
    expect(describeService(moveElements(parseServiceModel(), ['price'], 0, -520))).toEqual({
      outputs: ['offer', 'price'],
      encapsulated: ['risk'],
      inputDecisions: [],
      inputData: ['age', 'income'],
    });
  });

  it('makes a decision dropped below the divider an encapsulated one', () => {
    expect(describeService(moveElements(parseServiceModel(), ['offer'], 150, 200))).toMatchObject({
      outputs: [],
      encapsulated: ['risk', 'offer'],
    });
  });

  it('turns a decision that is dragged out into an input decision', () => {
    expect(describeService(moveElements(parseServiceModel(), ['risk'], 0, 200))).toEqual({
      outputs: ['offer'],
      encapsulated: [],
      inputDecisions: ['risk'],
      inputData: [],
    });
  });

  it('keeps the order of the inputs, and one that no member requires', () => {
    const document = parseServiceModel('<inputData href="#income"/><inputData href="#age"/>');

    expect(describeService(moveElements(document, ['offer'], 0, 400))).toMatchObject({ inputData: ['income', 'age'] });
  });

  it('moves the members and the divider with the service', () => {
    const document = reopenDocument(moveElements(parseServiceModel(), ['service'], 0, 50));

    expect([findShape(document, 'offer')?.bounds.y, findShape(document, 'service')?.dividerY]).toEqual([130, 250]);
  });

  it('captures no decision that the service is moved over', () => {
    expect(describeService(moveElements(parseServiceModel(), ['service'], 0, 500))).toMatchObject({
      outputs: ['offer'],
      encapsulated: ['risk'],
    });
  });
});

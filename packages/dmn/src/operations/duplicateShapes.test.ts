import {
  IMPORT_XML,
  createElementXml,
  createShapeXml,
  describeConnections,
  describeService,
  findShape,
  getKey,
  listKeys,
  listShapeNames,
  parseBasicModel,
  parseModel,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import {
  duplicateShapes,
  getDiagram,
  moveShapes,
  resolveSelection,
  serializeToText,
  setServiceCollapsed,
  type DmnDocument,
} from '..';

function duplicateElements(document: DmnDocument, ...labels: string[]): ReturnType<typeof duplicateShapes> {
  return duplicateShapes(document, { diagramIndex: 0, shapeKeys: listKeys(document, ...labels) });
}

it('copies the connections between the copied elements only', () => {
  const { document } = duplicateElements(parseServiceModel(), 'risk', 'offer');

  expect(describeConnections(reopenDocument(document)).slice(3)).toEqual(['risk 2 -information-> offer 2']);
});

it('places the copy in the first free position below the original', () => {
  expect(findShape(duplicateElements(parseBasicModel(), 'risk').document, 'risk 2')?.bounds).toEqual({
    x: 300,
    y: 60,
    width: 100,
    height: 40,
  });
});

it('places the copy of a group outside the original', () => {
  const document = parseBasicModel('<group id="g"/>', createShapeXml('g', [500, 0, 200, 200]));

  const { document: extendedDocument, shapeKeys } = duplicateElements(document, 'g');

  expect(resolveSelection(extendedDocument, { diagramIndex: 0, keys: shapeKeys }).shapes).toMatchObject([
    { bounds: { x: 500, y: 220 } },
  ]);
});

it.each([
  ['below a group whose border it would cross', 100, 100],
  ['inside a group that has space for it', 125, 60],
])('places the copy %s', (_description, groupHeight, expectedY) => {
  const document = parseBasicModel('<group id="g"/>', createShapeXml('g', [280, -20, 140, groupHeight]));

  expect(findShape(duplicateElements(document, 'risk').document, 'risk 2')?.bounds.y).toBe(expectedY);
});

it('gives every copied node a new ID', () => {
  const content = createElementXml(
    'decision',
    'risk',
    '<variable id="v" name="risk"/><decisionTable id="t"><output id="o"/><rule id="r"><outputEntry id="e"/></rule></decisionTable>',
  );

  const ids = serializeToText(duplicateElements(parseModel(content), 'risk').document).match(
    /(?<=<(?!dmndi)\w+ id=")\w+/g,
  );

  expect(new Set(ids).size).toBe(12);
});

it('has each shape and edge once per copy after a copied service is moved', () => {
  const { document, shapeKeys } = duplicateElements(parseServiceModel(), 'service', 'age');

  const savedDocument = reopenDocument(moveShapes(document, { diagramIndex: 0, shapeKeys, delta: { x: 900, y: 0 } }));

  expect(listShapeNames(savedDocument).sort()).toEqual([
    'age',
    'age 2',
    'income',
    'offer',
    'offer 2',
    'price',
    'risk',
    'risk 2',
    'service',
    'service 2',
  ]);
  expect(getDiagram(savedDocument, 0).edges).toHaveLength(5);
  expect(describeService(savedDocument, 'service 2')).toEqual({
    outputs: ['offer 2'],
    encapsulated: ['risk 2'],
    inputDecisions: [],
    inputData: ['age 2'],
  });
});

it('copies the hidden members of a collapsed service', () => {
  const document = parseServiceModel();
  const collapsedDocument = setServiceCollapsed(document, {
    diagramIndex: 0,
    shapeKey: getKey(document, 'service'),
    isCollapsed: true,
  });

  expect(describeService(duplicateElements(collapsedDocument, 'service').document, 'service 2')).toMatchObject({
    outputs: ['offer 2'],
    encapsulated: ['risk 2'],
  });
});

it('returns the same document for a placeholder', () => {
  const document = parseModel(IMPORT_XML, { diagrams: [createShapeXml('Other:score', [0, 0, 100, 40])] });

  expect(duplicateElements(document, 'score').document).toBe(document);
});

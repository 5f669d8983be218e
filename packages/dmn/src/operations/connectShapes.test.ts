import {
  BASIC_CONTENT,
  describeConnections,
  describeService,
  getKey,
  parseBasicModel,
  parseModel,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { connectShapes, serializeToText, type ConnectionKind, type DmnDocument } from '..';

function connectElements(document: DmnDocument, source: string, target: string, kind?: ConnectionKind): DmnDocument {
  return connectShapes(document, {
    diagramIndex: 0,
    sourceShapeKey: getKey(document, source),
    targetShapeKey: getKey(document, target),
    kind,
  }).document;
}

it('saves the requirement and an edge between the outlines', () => {
  const document = reopenDocument(connectElements(parseBasicModel(), 'risk', 'price'));

  expect(describeConnections(document)).toEqual(['age -information-> risk', 'risk -information-> price']);
  expect(serializeToText(document)).toContain('<di:waypoint x="350" y="40"/><di:waypoint x="350" y="200"/>');
});

it('creates an edge that closes a cycle', () => {
  const document = connectElements(connectElements(parseBasicModel(), 'risk', 'price'), 'price', 'risk');

  expect(describeConnections(document)).toContain('price -information-> risk');
});

it('throws for a knowledge requirement from input data', () => {
  expect(() => connectElements(parseBasicModel(), 'age', 'price', 'knowledge')).toThrow('forbiddenSource');
});

it.each([
  ['has no ID', '<inputData name="second"/>'],
  ['shares its ID with an earlier element', '<inputData id="age" name="second"/>'],
])('refers to the right source when it %s', (_description, sourceXml) => {
  const document = connectElements(parseModel(BASIC_CONTENT + sourceXml), 'second', 'price');

  expect(describeConnections(reopenDocument(document))).toEqual([
    'age -information-> risk',
    'second -information-> price',
  ]);
});

it('appends a new source to the inputs of the decision service of its target', () => {
  expect(describeService(connectElements(parseServiceModel(), 'income', 'offer'))).toMatchObject({
    inputData: ['age', 'income'],
  });
});

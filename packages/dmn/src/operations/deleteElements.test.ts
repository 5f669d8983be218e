import {
  BASIC_CONTENT,
  BASIC_DIAGRAM,
  createAssociationXml,
  createElementXml,
  createInformationXml,
  createShapeXml,
  describeConnections,
  describeService,
  findShape,
  listKeys,
  listShapeNames,
  parseBasicModel,
  parseModel,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { deleteElements, listConnections, serializeToText, type DmnDocument } from '..';

function deleteByLabel(document: DmnDocument, ...labels: string[]): DmnDocument {
  return deleteElements(document, { elementKeys: listKeys(document, ...labels) });
}

it('removes an element with its requirements, shapes and edges from every diagram', () => {
  const document = parseModel(BASIC_CONTENT, { diagrams: [BASIC_DIAGRAM, BASIC_DIAGRAM] });

  expect(serializeToText(deleteByLabel(document, 'age'))).not.toMatch(/"#?age"|"r1"/);
});

it('removes an association that ends on a requirement of the element', () => {
  const document = parseBasicModel(
    '<textAnnotation id="note"/>' + createAssociationXml('a1', 'note', 'r1'),
    createShapeXml('note', [150, 100, 100, 40]),
  );

  expect(listConnections(deleteByLabel(document, 'risk'))).toEqual([]);
});

it('removes references from element collections', () => {
  const document = parseBasicModel(
    '<elementCollection name="all"><drgElement href="#risk"/><drgElement href="#price"/></elementCollection>',
  );

  expect(serializeToText(deleteByLabel(document, 'risk'))).toContain(
    '<elementCollection name="all"><drgElement href="#price"/></elementCollection>',
  );
});

it('updates the members and inputs of a decision service', () => {
  expect(describeService(deleteByLabel(parseServiceModel(), 'risk'))).toEqual({
    outputs: ['offer'],
    encapsulated: [],
    inputDecisions: [],
    inputData: [],
  });
});

it('keeps the members of a deleted decision service', () => {
  expect(listShapeNames(deleteByLabel(parseServiceModel(), 'service'))).toEqual([
    'age',
    'income',
    'risk',
    'offer',
    'price',
  ]);
});

it('removes a dangling requirement', () => {
  const document = parseBasicModel(
    createElementXml('decision', 'offer', createInformationXml('requiredInput', '#gone', 'r2')),
  );

  expect(describeConnections(deleteByLabel(document, 'r2'))).toEqual(['age -information-> risk']);
});

it('removes a requirement that refers to the variable of the element', () => {
  const document = parseModel(
    createElementXml('inputData', 'age', '<variable id="v" name="age"/>') +
      createElementXml('decision', 'risk', createInformationXml('requiredInput', '#v')),
  );

  expect(listConnections(deleteByLabel(document, 'age'))).toEqual([]);
});

it('leaves the references to a duplicated ID alone when its later element is deleted', () => {
  const document = parseBasicModel('<inputData id="age" name="second"/>');

  const savedDocument = reopenDocument(deleteByLabel(document, 'second'));

  expect(describeConnections(savedDocument)).toEqual(['age -information-> risk']);
  expect(listShapeNames(savedDocument)).toEqual(['age', 'risk', 'price']);
});

it('stores a generated layout, so that the other shapes stay in place', () => {
  const document = parseModel(BASIC_CONTENT);

  expect(findShape(reopenDocument(deleteByLabel(document, 'age')), 'risk')?.bounds).toEqual(
    findShape(document, 'risk')?.bounds,
  );
});

it('returns the same document for keys that the model lacks', () => {
  const document = parseModel(BASIC_CONTENT);

  expect(deleteElements(document, { elementKeys: [-1] })).toBe(document);
});

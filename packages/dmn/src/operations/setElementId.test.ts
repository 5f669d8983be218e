import {
  createElementXml,
  createInformationXml,
  describeService,
  findEdge,
  getKey,
  parseBasicModel,
  parseModel,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { serializeToText, setElementId, validateElementId } from '..';

it('keeps the edge of a required element through a save', () => {
  const document = parseServiceModel();

  const savedDocument = reopenDocument(setElementId(document, { elementKey: getKey(document, 'risk'), id: 'score' }));

  expect(findEdge(savedDocument, 'r2')?.sourceShapeKey).toBe(getKey(savedDocument, 'score'));
  expect(describeService(savedDocument)).toMatchObject({ encapsulated: ['risk'] });
});

it.each([
  ['urn:model#age', 'urn:model#years'],
  ['age', 'years'],
])('keeps the form of the href %s', (href, expectedHref) => {
  const document = parseModel(
    createElementXml('inputData', 'age') +
      createElementXml('decision', 'risk', createInformationXml('requiredInput', href)),
  );

  expect(serializeToText(setElementId(document, { elementKey: getKey(document, 'age'), id: 'years' }))).toContain(
    `href="${expectedHref}"`,
  );
});

it('leaves the references to a duplicated ID alone when its later element changes', () => {
  const document = parseBasicModel('<inputData id="age" name="second"/>');

  const text = serializeToText(setElementId(document, { elementKey: getKey(document, 'second'), id: 'years' }));

  expect(text.match(/\w+="#?years"/g)).toEqual(['id="years"']);
});

it.each([
  ['', 'empty'],
  ['1st', 'invalid'],
  ['a b', 'invalid'],
  ['a:b', 'invalid'],
  ['risk', 'duplicate'],
  ['r1', 'duplicate'],
  ['age', undefined],
  ['вік_1.a-b', undefined],
])('finds for the ID "%s" the problem %s', (id, problem) => {
  const document = parseBasicModel();

  expect(validateElementId(document, { elementKey: getKey(document, 'age'), id })).toBe(problem);
});

it('throws for an ID that is in use', () => {
  const document = parseBasicModel();

  expect(() => setElementId(document, { elementKey: getKey(document, 'age'), id: 'risk' })).toThrow(
    'id "risk" is duplicate',
  );
});

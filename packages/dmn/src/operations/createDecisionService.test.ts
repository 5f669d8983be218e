import { findServiceRole } from '../diagram/containment';

import {
  createElementXml,
  createInformationXml,
  createShapeXml,
  describeService,
  findShape,
  listKeys,
  parseModel,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { createDecisionService, type DmnDocument } from '..';

const CHAIN_CONTENT =
  createElementXml('inputData', 'age') +
  createElementXml('decision', 'score', createInformationXml('requiredInput', '#age')) +
  createElementXml('decision', 'risk', createInformationXml('requiredDecision', '#score')) +
  createElementXml('decision', 'offer', createInformationXml('requiredDecision', '#risk'));

function createService(document: DmnDocument, ...labels: string[]): DmnDocument {
  const shapeKeys = listKeys(document, ...labels);
  return reopenDocument(createDecisionService(document, { diagramIndex: 0, shapeKeys, name: 'created' }).document);
}

it('outputs the final decision, encapsulates what that requires and lists the inputs', () => {
  const document = createService(parseModel(CHAIN_CONTENT), 'age', 'risk', 'offer');

  expect(describeService(document, 'created')).toEqual({
    outputs: ['offer'],
    encapsulated: ['risk'],
    inputDecisions: ['score'],
    inputData: [],
  });
});

it('draws each member in its compartment, and other decisions outside', () => {
  const document = createService(parseModel(CHAIN_CONTENT), 'score', 'offer');

  const service = findShape(document, 'created');
  const roles = ['score', 'risk', 'offer']
    .map((label) => findShape(document, label))
    .map((shape) => service && shape && findServiceRole(service, shape));

  expect(roles).toEqual(['outputDecision', undefined, 'outputDecision']);
});

it('encloses the decisions where they are when the output lies above the rest', () => {
  const diagram = createShapeXml('offer', [0, 0, 100, 40]) + createShapeXml('risk', [50, 100, 100, 40]);

  const document = createService(parseModel(CHAIN_CONTENT, { diagrams: [diagram] }), 'risk', 'offer');

  expect(findShape(document, 'created')).toMatchObject({
    bounds: { x: -16, y: -34, width: 182, height: 190 },
    dividerY: 70,
  });
  expect(findShape(document, 'risk')?.bounds).toMatchObject({ x: 50, y: 100 });
});

it('outputs every decision of a cycle', () => {
  const content =
    createElementXml('decision', 'first', createInformationXml('requiredDecision', '#second')) +
    createElementXml('decision', 'second', createInformationXml('requiredDecision', '#first'));

  const document = createService(parseModel(content), 'first', 'second');

  expect(describeService(document, 'created')).toMatchObject({ outputs: ['first', 'second'], encapsulated: [] });
});

it('leaves a decision in the service that already shows it', () => {
  const document = createService(parseServiceModel(), 'offer', 'price');

  expect(describeService(document, 'created')).toMatchObject({ outputs: ['price'], inputData: ['income'] });
  expect(describeService(document)).toMatchObject({ outputs: ['offer'] });
});

it('refuses a selection without a free decision', () => {
  expect(() => createService(parseServiceModel(), 'age', 'offer')).toThrow(RangeError);
});

import {
  BASIC_CONTENT,
  BASIC_DIAGRAM,
  createAssociationXml,
  createElementXml,
  createShapeXml,
  parseModel,
} from '../../../../test/fixtures/diagramModels';
import { getDiagram } from '..';

const OTHER_INPUTS = Array.from({ length: 30 }, (_, index) => createElementXml('inputData', `other${index}`)).join('');

it('draws a requirement, and an association that ends on it, on a diagram of a small part of the model', () => {
  const content = `${BASIC_CONTENT}${OTHER_INPUTS}<textAnnotation id="note"/>${createAssociationXml('a1', 'note', 'r1')}`;

  const document = parseModel(content, { diagrams: [BASIC_DIAGRAM + createShapeXml('note', [150, 100, 100, 40])] });

  expect(getDiagram(document, 0).edges.map(({ kind }) => kind)).toEqual(['information', 'association']);
});

import {
  createElementXml,
  createShapeXml,
  findShape,
  listKeys,
  parseBasicModel,
  parseServiceModel,
} from '../../../../test/fixtures/diagramModels';
import { alignShapes, distributeShapes } from '..';

it('aligns the top sides', () => {
  const document = parseBasicModel();

  const alignedDocument = alignShapes(document, {
    diagramIndex: 0,
    shapeKeys: listKeys(document, 'age', 'price'),
    alignment: 'top',
  });

  expect(findShape(alignedDocument, 'price')?.bounds.y).toBe(0);
});

it('returns the same document for shapes that are aligned', () => {
  const document = parseBasicModel();

  expect(
    alignShapes(document, { diagramIndex: 0, shapeKeys: listKeys(document, 'risk', 'price'), alignment: 'left' }),
  ).toBe(document);
});

it('moves a selected member with its service instead of aligning it', () => {
  const document = parseServiceModel();

  const alignedDocument = alignShapes(document, {
    diagramIndex: 0,
    shapeKeys: listKeys(document, 'income', 'service', 'offer'),
    alignment: 'left',
  });

  expect(['service', 'offer', 'risk'].map((label) => findShape(alignedDocument, label)?.bounds.x)).toEqual([0, 20, 20]);
});

it('makes the vertical gaps equal', () => {
  const document = parseBasicModel(createElementXml('decision', 'offer'), createShapeXml('offer', [300, 600, 100, 40]));

  const distributedDocument = distributeShapes(document, {
    diagramIndex: 0,
    shapeKeys: listKeys(document, 'risk', 'price', 'offer'),
    axis: 'vertical',
  });

  expect(findShape(distributedDocument, 'price')?.bounds.y).toBe(300);
});

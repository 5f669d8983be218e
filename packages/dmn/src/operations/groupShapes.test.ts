import { findShape, listKeys, parseBasicModel, reopenDocument } from '../../../../test/fixtures/diagramModels';
import { groupShapes, moveShapes, type DmnDocument } from '..';

function createGroup(...labels: string[]): DmnDocument {
  const document = parseBasicModel();
  const shapeKeys = listKeys(document, ...labels);
  return reopenDocument(groupShapes(document, { diagramIndex: 0, shapeKeys, name: 'group' }).document);
}

it('surrounds the shapes, with space for the title', () => {
  expect(findShape(createGroup('age', 'risk'), 'group')?.bounds).toEqual({ x: -16, y: -34, width: 432, height: 90 });
});

it('makes the shapes move with the group', () => {
  const document = createGroup('age', 'risk');

  const shapeKeys = listKeys(document, 'group');
  const movedDocument = moveShapes(document, { diagramIndex: 0, shapeKeys, delta: { x: 0, y: 50 } });

  expect(['age', 'risk', 'price'].map((label) => findShape(movedDocument, label)?.bounds.y)).toEqual([50, 50, 200]);
});

it('refuses a selection without a shape', () => {
  expect(() => createGroup('r1')).toThrow(RangeError);
});

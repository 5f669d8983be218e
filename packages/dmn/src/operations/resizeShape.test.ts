import {
  describeService,
  findEdge,
  findShape,
  getKey,
  parseBasicModel,
  parseServiceModel,
} from '../../../../test/fixtures/diagramModels';
import { resizeShape, type DmnDocument } from '..';

function resizeElement(
  document: DmnDocument,
  label: string,
  [x = 0, y = 0, width = 0, height = 0]: number[],
): DmnDocument {
  return resizeShape(document, { diagramIndex: 0, shapeKey: getKey(document, label), bounds: { x, y, width, height } });
}

it('keeps an edge on the resized outline', () => {
  expect(findEdge(resizeElement(parseBasicModel(), 'risk', [250, 0, 150, 40]), 'r1')?.waypoints.at(-1)).toEqual({
    x: 250,
    y: 20,
  });
});

it.each([
  ['right', [300, 0, -50, 40], 300],
  ['left', [450, 0, -50, 40], 320],
])('stops a dragged %s side at the minimum width', (_side, bounds, expectedX) => {
  expect(findShape(resizeElement(parseBasicModel(), 'risk', bounds), 'risk')?.bounds).toEqual({
    x: expectedX,
    y: 0,
    width: 80,
    height: 40,
  });
});

it('returns the same document for the same bounds', () => {
  const document = parseServiceModel();

  expect(resizeElement(document, 'service', [200, 0, 300, 400])).toBe(document);
});

it('adds a decision that a growing service encloses', () => {
  expect(describeService(resizeElement(parseServiceModel(), 'service', [200, 0, 300, 700]))).toMatchObject({
    encapsulated: ['risk', 'price'],
  });
});

it('removes a decision that a shrinking service leaves out, and keeps the divider inside', () => {
  const document = resizeElement(parseServiceModel(), 'service', [200, 0, 300, 160]);

  expect(describeService(document)).toMatchObject({ outputs: ['offer'], encapsulated: [] });
  expect(findShape(document, 'service')?.dividerY).toBe(140);
});

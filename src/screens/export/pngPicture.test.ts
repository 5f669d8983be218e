import { parseDocumentText } from '@terrace/dmn';
import {
  createDecisionXml,
  createDiagramsXml,
  createModelXml,
  createShapeXml,
} from '../../../test/fixtures/reviewModels';
import { createPngPicture } from './pngPicture';

function createPicture(shapesByDiagramName: Record<string, string>, diagramIndex = 0) {
  const modelXml = createModelXml(createDecisionXml('A', 'Risk') + createDiagramsXml(shapesByDiagramName));
  return createPngPicture(parseDocumentText(modelXml), diagramIndex, 'Loans');
}

it.each([
  [152, { widthPx: 600, heightPx: 300, isLegible: true, hasLabels: true }],
  [4048, { widthPx: 4096, heightPx: 100, isLegible: true, hasLabels: true }],
  [10192, { widthPx: 4096, heightPx: 40, isLegible: false, hasLabels: true }],
  [40912, { widthPx: 4096, heightPx: 10, isLegible: false, hasLabels: false }],
])('sizes a diagram that is %d pt wide', (width, expectedPicture) => {
  expect(createPicture({ Main: createShapeXml('A', [0, 0, width, 52]) })).toMatchObject(expectedPicture);
});

it("adds the diagram's name to the file name when the model has several", () => {
  const shape = createShapeXml('A', [0, 0, 160, 80]);

  expect(createPicture({ Overview: shape, Detail: shape }, 1).fileName).toBe('Loans - Detail.png');
});

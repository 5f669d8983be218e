import { getDiagram } from '@terrace/dmn';
import { getItem, type Point } from '@terrace/layout';
import { createElementXml, createShapeXml, parseModel } from '../../../../../test/fixtures/diagramModels';
import { positionConnectHandle } from './positionConnectHandle';

/** Positions the handle of a shape at 0,0 in a column with shapes at `neighborYs`, at 50%. */
function positionInColumn(...neighborYs: number[]): Point {
  const rows = [0, ...neighborYs].map((y, index) => ({ y, id: `input${index}` }));
  const content = rows.map(({ id }) => createElementXml('inputData', id)).join('');
  const diagram = rows.map(({ id, y }) => createShapeXml(id, [0, y, 160, 60])).join('');
  const { shapes } = getDiagram(parseModel(content, { diagrams: [diagram] }), 0);
  return positionConnectHandle(shapes, getItem(shapes, 0), 0.5);
}

it('lies below a shape with free space there', () => {
  expect(positionInColumn(-80)).toEqual({ x: 80, y: 124 });
});

it('lies above a shape with a neighbor below', () => {
  expect(positionInColumn(80)).toEqual({ x: 80, y: -64 });
});

it('lies at the end of a shape between two neighbors', () => {
  expect(positionInColumn(-80, 80)).toEqual({ x: 160, y: 124 });
});

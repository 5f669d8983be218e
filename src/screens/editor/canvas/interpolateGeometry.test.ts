import { CanvasDriver } from '../../../../test/support/CanvasDriver';
import { interpolateGeometry } from './interpolateGeometry';

it('gives only what moves, halfway there', () => {
  const canvas = new CanvasDriver();
  const start = canvas.openDiagram.diagram;
  const end = canvas.drag([60, 240], [60, 340]).openDiagram.diagram;

  const { shapes, edges } = interpolateGeometry(start, end, 0.5);

  expect(shapes.map(({ bounds }) => bounds)).toEqual([{ x: 0, y: 250, width: 120, height: 80 }]);
  expect(edges.map(({ waypoints }) => waypoints.at(-1))).toEqual([{ x: 60, y: 250 }]);
});

it('grows a new bend out of the straight edge', () => {
  const canvas = new CanvasDriver();
  const start = canvas.openDiagram.diagram;
  const end = canvas.tap([60, 130]).drag([60, 130], [160, 130]).openDiagram.diagram;

  expect(interpolateGeometry(start, end, 0.5).edges[0]?.waypoints[1]).toEqual({ x: 110, y: 130 });
});

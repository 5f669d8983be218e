import { CanvasDriver } from '../../../../../test/support/CanvasDriver';

function createBentEdge(): CanvasDriver {
  return new CanvasDriver().tap([60, 130]).drag([60, 130], [152, 131]);
}

it('pulls a bend out of the midpoint', () => {
  expect(createBentEdge().firstEdge.waypoints.slice(1, -1)).toEqual([{ x: 150, y: 130 }]);
});

it('moves a bend', () => {
  const canvas = createBentEdge().drag([150, 130], [180, 150]);

  expect(canvas.firstEdge.waypoints.slice(1, -1)).toEqual([{ x: 180, y: 150 }]);
});

it('removes a bend that is dragged onto the straight line', () => {
  const canvas = createBentEdge();
  const [start] = canvas.firstEdge.waypoints;

  canvas.drag([150, 130], [start?.x ?? 0, 130]);

  expect(canvas.firstEdge.waypoints).toHaveLength(2);
});

it('removes a bend on a double tap', () => {
  expect(createBentEdge().doubleTap([150, 130]).firstEdge.waypoints).toHaveLength(2);
});

it('pans from an edge that is not selected', () => {
  expect(new CanvasDriver().press([60, 130]).mode).toBe('pan');
});

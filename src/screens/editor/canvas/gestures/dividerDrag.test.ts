import { CONTAINER_MODEL_XML } from '../../../../../test/fixtures/canvasModel';
import { CanvasDriver } from '../../../../../test/support/CanvasDriver';

it('moves the divider to the grid and leaves the service in position', () => {
  const canvas = new CanvasDriver({ modelText: CONTAINER_MODEL_XML }).drag([60, 144], [90, 207]);

  expect(canvas.getShape('Pricing')).toMatchObject({ dividerY: 200, bounds: { x: 0, y: 0 } });
});

it('takes a finger 20 pt from the handle of a selected service', () => {
  const canvas = new CanvasDriver({ modelText: CONTAINER_MODEL_XML }).select('Pricing').drag([100, 160], [100, 200]);

  expect(canvas.getShape('Pricing').dividerY).toBe(180);
});

it('selects the service on a tap', () => {
  const canvas = new CanvasDriver({ modelText: CONTAINER_MODEL_XML }).tap([60, 140]);

  expect(canvas.listSelectedNames()).toEqual(['Pricing']);
});

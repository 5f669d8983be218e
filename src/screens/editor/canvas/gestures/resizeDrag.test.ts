import { CanvasDriver } from '../../../../../test/support/CanvasDriver';

it.each([
  ['bottom right', [324, 384], [364, 424], { x: 200, y: 300, width: 160, height: 120 }],
  ['top left', [196, 296], [166, 316], { x: 170, y: 320, width: 150, height: 60 }],
  ['top right', [324, 296], [354, 316], { x: 200, y: 320, width: 150, height: 60 }],
  ['bottom left', [196, 384], [166, 404], { x: 170, y: 300, width: 150, height: 100 }],
] as const)('resizes from the %s corner', (_corner, origin, target, expectedBounds) => {
  const canvas = new CanvasDriver().select('Offer').drag(origin, target);

  expect(canvas.getShape('Offer').bounds).toEqual(expectedBounds);
});

it('stops at the minimum size when dragged past the opposite corner', () => {
  const canvas = new CanvasDriver().select('Offer').drag([196, 296], [500, 500]);

  expect(canvas.getShape('Offer').bounds).toEqual({ x: 240, y: 340, width: 80, height: 40 });
});

it('takes a finger 20 pt from the corner at any zoom, without a jump', () => {
  const canvas = new CanvasDriver({ zoom: 0.5 }).select('Offer').drag([368, 388], [408, 388]);

  expect(canvas.getShape('Offer').bounds).toEqual({ x: 200, y: 300, width: 160, height: 80 });
});

it('leaves the middle of a small shape for moving it', () => {
  const canvas = new CanvasDriver({ zoom: 0.3 }).select('Offer').drag([250, 330], [250, 430]);

  expect(canvas.getShape('Offer').bounds).toEqual({ x: 200, y: 400, width: 120, height: 80 });
});

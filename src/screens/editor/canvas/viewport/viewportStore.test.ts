import { CanvasDriver } from '../../../../../test/support/CanvasDriver';
import {
  convertWindowPoint,
  fitToView,
  focusKey,
  jumpToViewport,
  revealBesideOrigin,
  revealKeys,
  useViewportStore,
  zoomIn,
  zoomOut,
} from './viewportStore';

let canvas: CanvasDriver;

function getViewport() {
  return useViewportStore.getState().viewport;
}

beforeEach(() => {
  canvas = new CanvasDriver();
  useViewportStore.setState({
    frame: { x: 0, y: 50, width: 400, height: 800 },
    insets: { top: 0, right: 0, bottom: 200, left: 0 },
  });
});

it('fits the diagram into the area that nothing covers', () => {
  fitToView();

  expect(getViewport()).toEqual({ x: 40, y: 110, zoom: 1 });
});

it('reveals a covered shape with space for its handles', () => {
  jumpToViewport({ x: 0, y: 300, zoom: 1 });

  revealKeys([canvas.getShape('Offer').key]);

  expect(getViewport()).toEqual({ x: 0, y: 164, zoom: 1 });
});

it('does not move for a shape that is in view', () => {
  revealKeys([canvas.getShape('Offer').key]);

  expect(useViewportStore.getState().motion).toBe('none');
});

it('zooms out to keep the origin in view beside a revealed shape', () => {
  canvas.drag([260, 340], [540, 240]);

  revealBesideOrigin(canvas.getShape('Offer').key, canvas.getShape('Risk').key);

  expect(getViewport()).toEqual({ x: -36, y: 98, zoom: 320 / 540 });
});

it('zooms in on a new shape that would be too small to read', () => {
  jumpToViewport({ x: 0, y: 0, zoom: 0.2 });

  revealBesideOrigin(canvas.getShape('Offer').key, canvas.getShape('Risk').key);

  expect(getViewport().zoom).toBe(0.75);
});

it('focuses a shape at a readable zoom', () => {
  jumpToViewport({ x: 0, y: 0, zoom: 0.2 });

  focusKey(canvas.getShape('Offer').key);

  expect(getViewport()).toEqual({ x: -60, y: -40, zoom: 1 });
});

it('zooms in around the selection', () => {
  canvas.select('Risk');

  zoomIn();

  expect(getViewport()).toEqual({ x: -15, y: -60, zoom: 1.25 });
});

it('stops zooming out at 20% for a small diagram', () => {
  jumpToViewport({ x: 0, y: 0, zoom: 0.21 });

  zoomOut();

  expect(getViewport().zoom).toBe(0.2);
});

it.each([
  [
    { x: 100, y: 150 },
    { x: 40, y: 50 },
  ],
  [{ x: 100, y: 40 }, undefined],
])('converts the window point %j to %j', (windowPoint, expectedPoint) => {
  jumpToViewport({ x: 20, y: 0, zoom: 2 });

  expect(convertWindowPoint(windowPoint)).toEqual(expectedPoint);
});

import { coversView, fitViewport, scrollIntoArea, zoomViewport } from './viewport';

const VIEWPORT = { x: 0, y: 0, zoom: 1 };
const AREA = { x: 0, y: 100, width: 400, height: 400 };

it('keeps the point under the pointer while zooming', () => {
  expect(zoomViewport(VIEWPORT, { x: 100, y: 50 }, 2)).toEqual({ x: -100, y: -50, zoom: 2 });
});

it.each([
  ['reduces large content', { x: 0, y: 0, width: 800, height: 400 }, { x: 0, y: 200, zoom: 0.5 }],
  ['does not enlarge small content', { x: 0, y: 0, width: 100, height: 100 }, { x: 150, y: 250, zoom: 1 }],
  ['centers content without a size', { x: 10, y: 10, width: 0, height: 0 }, { x: 190, y: 290, zoom: 1 }],
])('fitViewport %s', (_behavior, content, expectedViewport) => {
  expect(fitViewport(content, AREA, 1)).toEqual(expectedViewport);
});

it.each([
  ['leaves visible bounds', { x: 10, y: 110, width: 100, height: 100 }, VIEWPORT],
  ['scrolls by the shortest distance', { x: 350, y: 50, width: 100, height: 100 }, { x: -50, y: 50, zoom: 1 }],
  ['centers bounds that are too wide', { x: 0, y: 110, width: 600, height: 100 }, { x: -100, y: 0, zoom: 1 }],
])('scrollIntoArea %s', (_behavior, bounds, expectedViewport) => {
  expect(scrollIntoArea(VIEWPORT, bounds, AREA)).toEqual(expectedViewport);
});

it.each([
  ['a pan within the overscan', { x: 128, y: -128, zoom: 1 }, true],
  ['a pan beyond the overscan', { x: 0, y: -129, zoom: 1 }, false],
  ['zooming in', { x: -200, y: -400, zoom: 2 }, true],
  ['zooming far out', { x: 100, y: 200, zoom: 0.5 }, false],
])('coversView after %s', (_gesture, live, isCovered) => {
  expect(coversView(VIEWPORT, live, 400, 800)).toBe(isCovered);
});

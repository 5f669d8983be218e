import { followTouches, getAutoScrollVelocity, type Touch } from './panZoom';

const VIEWPORT = { x: 0, y: 0, zoom: 1 };

function createTouches(...xs: number[]): Touch[] {
  return xs.map((x, id) => ({ id, x, y: 100 }));
}

describe('followTouches', () => {
  it('pans with one touch', () => {
    expect(followTouches(VIEWPORT, createTouches(100), createTouches(130), 0.2)).toEqual({ x: 30, y: 0, zoom: 1 });
  });

  it('keeps the diagram under both touches of a pinch', () => {
    const viewport = followTouches(VIEWPORT, createTouches(100, 200), createTouches(100, 300), 0.2);

    expect(viewport).toEqual({ x: -100, y: -100, zoom: 2 });
  });

  it('does not jump when a touch joins', () => {
    expect(followTouches(VIEWPORT, createTouches(100), createTouches(100, 300), 0.2)).toEqual(VIEWPORT);
  });

  it.each([
    [1000, 4],
    [1, 0.2],
  ])('limits a pinch to a spread of %d to the zoom %d', (spread, expectedZoom) => {
    expect(followTouches(VIEWPORT, createTouches(0, 100), createTouches(0, spread), 0.2).zoom).toBe(expectedZoom);
  });
});

describe('getAutoScrollVelocity', () => {
  const area = { x: 0, y: 50, width: 400, height: 600 };

  it.each([
    ['in the middle', { x: 250, y: 350 }, { x: 0, y: 0 }],
    ['halfway into the right strip', { x: 382, y: 300 }, { x: -0.3, y: 0 }],
    ['beyond the top', { x: 200, y: 0 }, { x: 0, y: 0.6 }],
  ])('for a drag %s', (_position, point, expectedVelocity) => {
    expect(getAutoScrollVelocity({ x: 200, y: 300 }, point, area)).toEqual(expectedVelocity);
  });

  it('does not scroll for a drag along the border at which it began', () => {
    expect(getAutoScrollVelocity({ x: 390, y: 300 }, { x: 392, y: 400 }, area)).toEqual({ x: 0, y: 0 });
  });
});

import { findPolylineHit, hitsBorder, hitsShape } from './hitTesting';
import type { Outline } from './outline';

const stadium: Outline = { kind: 'stadium', bounds: { x: 0, y: 0, width: 160, height: 60 } };

describe('hitsShape', () => {
  it.each([
    ['the center', { x: 80, y: 30 }, true],
    ['a corner of the bounds that the outline leaves out', { x: 1, y: 1 }, false],
    ['a point within the tolerance', { x: 80, y: 63 }, true],
    ['a point beyond the tolerance', { x: 80, y: 65 }, false],
  ])('tests %s', (_description, point, isHit) => {
    expect(hitsShape(stadium, point, 4)).toBe(isHit);
  });
});

describe('hitsBorder', () => {
  it.each([
    ['the center', { x: 80, y: 30 }, false],
    ['a point just inside', { x: 80, y: 3 }, true],
    ['a point just outside', { x: 80, y: -3 }, true],
  ])('tests %s', (_description, point, isHit) => {
    expect(hitsBorder(stadium, point, 4)).toBe(isHit);
  });
});

describe('findPolylineHit', () => {
  // prettier-ignore
  const polyline = [{ x: 0, y: 0 }, { x: 100, y: 0 }, { x: 100, y: 100 }];

  it('returns the nearest segment', () => {
    expect(findPolylineHit(polyline, { x: 98, y: 6 }, 10)).toEqual({ segmentIndex: 1, distance: 2 });
  });

  it('does not extend a segment beyond its end', () => {
    expect(findPolylineHit(polyline, { x: -20, y: 0 }, 10)).toBeUndefined();
  });
});

import { getPolylineMidpoint, intersectsSegment } from './segment';

describe('intersectsSegment', () => {
  it.each([
    ['passes through', { x: -10, y: 50 }, { x: 110, y: 60 }, true],
    ['cuts a corner', { x: -10, y: 20 }, { x: 20, y: -10 }, true],
    ['passes a corner', { x: -30, y: 20 }, { x: 20, y: -30 }, false],
    ['runs along a side', { x: 0, y: -10 }, { x: 0, y: 110 }, false],
    ['ends on a side', { x: -10, y: 50 }, { x: 0, y: 50 }, false],
  ])('tests a segment that %s', (_description, start, end, isIntersecting) => {
    expect(intersectsSegment({ x: 0, y: 0, width: 100, height: 100 }, { start, end })).toBe(isIntersecting);
  });
});

describe('getPolylineMidpoint', () => {
  it('measures along the segments', () => {
    // prettier-ignore
    expect(getPolylineMidpoint([{ x: 0, y: 0 }, { x: 20, y: 0 }, { x: 20, y: 80 }])).toEqual({ x: 20, y: 30 });
  });
});

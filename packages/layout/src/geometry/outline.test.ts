import { getBoundingBox } from './bounds';
import { createOutlinePathData, findOutlineIntersection, listOutlineSegments, type OutlineKind } from './outline';
import { roundPoint } from './point';

const bounds = { x: 100, y: 100, width: 160, height: 60 };

describe('createOutlinePathData', () => {
  it('draws a rectangle clockwise from its top-left corner', () => {
    expect(createOutlinePathData({ kind: 'rectangle', bounds })).toBe('M100 100L260 100L260 160L100 160Z');
  });

  it('clips the top-left and the bottom-right corner', () => {
    expect(createOutlinePathData({ kind: 'clippedRectangle', bounds })).toBe(
      'M114 100L260 100L260 146L246 160L100 160L100 114Z',
    );
  });
});

describe('listOutlineSegments', () => {
  it.each<OutlineKind>(['rectangle', 'roundedRectangle', 'stadium', 'clippedRectangle', 'document'])(
    'fills the bounds with a %s',
    (kind) => {
      const points = listOutlineSegments({ kind, bounds }).map(({ start }) => roundPoint(start));

      expect(getBoundingBox(points)).toEqual(bounds);
    },
  );
});

describe('findOutlineIntersection', () => {
  it('returns the nearer of two intersections', () => {
    const ray = { start: { x: 0, y: 130 }, end: { x: 400, y: 130 } };

    expect(findOutlineIntersection({ kind: 'rectangle', bounds }, ray)).toEqual({ x: 100, y: 130 });
  });

  it('meets the curved end of a stadium inside the bounds', () => {
    const ray = { start: { x: 0, y: 112 }, end: { x: 1, y: 112 } };

    expect(findOutlineIntersection({ kind: 'stadium', bounds }, ray)?.x).toBeCloseTo(106, 0);
  });

  it('ignores an outline behind the start of the ray', () => {
    const ray = { start: { x: 300, y: 130 }, end: { x: 400, y: 130 } };

    expect(findOutlineIntersection({ kind: 'rectangle', bounds }, ray)).toBeUndefined();
  });
});

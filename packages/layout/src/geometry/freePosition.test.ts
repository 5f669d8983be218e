import { findFreeBounds } from './freePosition';

const size = { width: 100, height: 60 };

describe('findFreeBounds', () => {
  it('keeps a position that is free', () => {
    expect(findFreeBounds({ x: 0, y: 0, ...size }, [{ x: 120, y: 0, ...size }], 20).y).toBe(0);
  });

  it('skips a gap that is too small and takes the first that fits', () => {
    const obstacles = [400, 120, 0].map((y) => ({ x: 0, y, ...size }));

    expect(findFreeBounds({ x: 0, y: 0, ...size }, obstacles, 20)).toEqual({ x: 0, y: 200, ...size });
  });
});

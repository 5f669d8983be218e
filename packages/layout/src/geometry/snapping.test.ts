import { createSnapIndex, snapBounds, snapPoint } from './snapping';

const index = createSnapIndex([
  { x: 103, y: 103, width: 100, height: 60 },
  { x: 503, y: 703, width: 100, height: 60 },
]);

describe('snapBounds', () => {
  it('snaps to the grid, without guides, away from all neighbors', () => {
    expect(snapBounds(index, { x: 302, y: 407, width: 100, height: 60 }, 6)).toEqual({
      offset: { x: -2, y: 3 },
      guides: [],
    });
  });

  it('snaps to the center of a neighbor, with a guide across both shapes', () => {
    expect(snapBounds(index, { x: 300, y: 117, width: 80, height: 40 }, 6)).toEqual({
      offset: { x: 0, y: -4 },
      guides: [{ start: { x: 103, y: 133 }, end: { x: 380, y: 133 } }],
    });
  });

  it('snaps each axis to its own neighbor', () => {
    expect(snapBounds(index, { x: 105, y: 700, width: 200, height: 100 }, 6).offset).toEqual({ x: -2, y: 3 });
  });
});

describe('snapPoint', () => {
  it('snaps to any side of a neighbor', () => {
    expect(snapPoint(index, { x: 207, y: 400 }, 6).offset).toEqual({ x: -4, y: 0 });
  });
});
